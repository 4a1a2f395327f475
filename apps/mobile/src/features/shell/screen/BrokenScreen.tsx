import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Vacancy } from '@/components/Vacancy';

/** Stands in for one screen that threw, so that the others, and above all the tickets, still open. */
export function BrokenScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('broken.title')}>
      <Vacancy icon="construct-outline" tone="warning" title={t('broken.text')}>
        <Button label={t('tryAgain')} onPress={retry} />
        <Button
          kind="plain"
          label={t('broken.tickets')}
          onPress={() => router.navigate('/tickets')}
        />
      </Vacancy>
    </Page>
  );
}
