import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Vacancy } from '@/components/Vacancy';

/** Stands where a screen needs a ticket office, and the deployment has none. */
export function NotConnected(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Vacancy icon="unlink-outline" title={t('notConnected.title')} text={t('notConnected.text')} />
  );
}
