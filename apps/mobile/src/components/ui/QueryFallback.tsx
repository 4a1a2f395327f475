import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/api/errors';
import { refetchActiveResources } from '@/api/resource';
import { Button } from './Button';
import { EmptyState, Spinner } from './EmptyState';

interface LoadErrorProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Says why there is nothing to show, and offers another try. */
export function LoadError({ title, error, onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" tone="warning" title={title} text={errorText(error)}>
      <Button kind="tinted" icon="refresh" label={t('tryAgain')} onPress={onRetry} />
    </EmptyState>
  );
}

interface QueryFallbackProps {
  error: Error | null;
  /** The title over an error. */
  failed: string;
  loading: string;
}

/** Shown while a request is loading, or after it has failed. */
export function QueryFallback({ error, failed, loading }: QueryFallbackProps): ReactElement {
  if (error) return <LoadError title={failed} error={error} onRetry={refetchActiveResources} />;
  return <Spinner label={loading} />;
}
