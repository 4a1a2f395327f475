import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** Stands where something needs an account. Sign-in comes back here. */
export function SignInRequired({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <EmptyState icon="person-outline" title={t('signInFirst')} text={reason}>
      <Button label={t('signIn')} onPress={() => router.push('/sign-in')} />
    </EmptyState>
  );
}
