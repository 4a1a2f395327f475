import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Vacancy } from '@/components/Vacancy';

/** Stands where something needs an account. Sign-in comes back here. */
export function SignInFirst({ reason }: { reason: string }): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Vacancy icon="person-outline" title={t('signInFirst')} text={reason}>
      <Button label={t('signIn')} onPress={() => router.push('/sign-in')} />
    </Vacancy>
  );
}
