import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/services/failure';
import { Button } from './Button';
import { Vacancy } from './Vacancy';

interface LoadFailureProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Says why there is nothing to show, and offers another try. */
export function LoadFailure({ title, error, onRetry }: LoadFailureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Vacancy icon="cloud-offline-outline" tone="warning" title={title} text={failureText(error)}>
      <Button kind="tinted" icon="refresh" label={t('tryAgain')} onPress={onRetry} />
    </Vacancy>
  );
}
