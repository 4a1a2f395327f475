import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('notFound.title')}>
      <EmptyState icon="trail-sign-outline" title={t('notFound.text')}>
        <Button label={t('notFound.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
