import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces one screen that threw, so that the others, and above all the tickets, still open. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('screenError.title')}>
      <EmptyState icon="construct-outline" tone="warning" title={t('screenError.text')}>
        <Button label={t('tryAgain')} onPress={retry} />
        <Button
          kind="plain"
          label={t('screenError.tickets')}
          onPress={() => router.navigate('/tickets')}
        />
      </EmptyState>
    </Page>
  );
}
