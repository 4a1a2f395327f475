import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { failureText } from '@/services/failure';
import { refreshInView } from '@/services/replies';
import { Button } from './Button';
import { Vacancy, Waiting } from './Vacancy';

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

interface AwaitedProps {
  error: Error | null;
  /** The title over an error. */
  failed: string;
  loading: string;
}

/** Stands where a reply from the backend is on its way, or has failed to come. */
export function Awaited({ error, failed, loading }: AwaitedProps): ReactElement {
  if (error) return <LoadFailure title={failed} error={error} onRetry={refreshInView} />;
  return <Waiting label={loading} />;
}
