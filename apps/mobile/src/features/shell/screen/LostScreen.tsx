import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Vacancy } from '@/components/Vacancy';

export function LostScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('lost.title')}>
      <Vacancy icon="trail-sign-outline" title={t('lost.text')}>
        <Button label={t('lost.home')} onPress={() => router.replace('/')} />
      </Vacancy>
    </Page>
  );
}
