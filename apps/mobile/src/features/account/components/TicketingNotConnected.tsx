import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands where a screen needs a ticket office, and the deployment has none. */
export function TicketingNotConnected(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <EmptyState
      icon="unlink-outline"
      title={t('notConnected.title')}
      text={t('notConnected.text')}
    />
  );
}
