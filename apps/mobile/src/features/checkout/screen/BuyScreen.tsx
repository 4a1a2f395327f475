import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { NotConnected } from '@/features/account/components/NotConnected';
import { SignInFirst } from '@/features/account/components/SignInFirst';
import { Gate } from '@/features/paywall/components/Gate';
import { useSignedIn } from '@/services/session';
import { useTicketing } from '@/services/ticketing';
import { BuyView } from '../components/BuyView';
import { useBuy } from '../hooks/useBuy';

export function BuyScreen(): ReactElement {
  const { t } = useTranslation('checkout');
  const buy = useBuy();
  const signedIn = useSignedIn();
  if (useTicketing()?.connected === false)
    return (
      <Page title={t('title')}>
        <NotConnected />
      </Page>
    );

  const begun = buy.step.kind !== 'start';
  const page = signedIn ? (
    <BuyView {...buy} showTickets={() => router.dismissTo('/tickets?show=Ready')} />
  ) : (
    <Page title={t('title')}>
      <SignInFirst reason={t(begun ? 'signInToFinish' : 'whySignIn')} />
    </Page>
  );
  // An order that has begun may have been paid, so a lapse must not hide it.
  return begun ? (
    page
  ) : (
    <Gate feature="buy" title={t('title')}>
      {page}
    </Gate>
  );
}
