import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Page } from '@/components/ui/Page';
import { EmptyState } from '@/components/ui/EmptyState';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('lost.title')}>
      <EmptyState icon="trail-sign-outline" title={t('lost.text')}>
        <Button label={t('lost.home')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Page>
  );
}
