import { checkoutPrefill } from '@rail/shared/schemas/checkout';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { TicketingNotConnected, SignInRequired, useAccountRemountKey } from '@/features/account';
import { PaywallGate } from '@/features/paywall';
import { useSignedIn } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import { BuyView } from '../components/BuyView';
import { useBuy } from '../hooks/useBuy';

export function BuyScreen(): ReactElement {
  return <AccountOrder key={useAccountRemountKey()} />;
}

function AccountOrder(): ReactElement {
  const { t } = useTranslation('checkout');
  const prefill = checkoutPrefill.safeParse(useLocalSearchParams()).data ?? {};
  const buy = useBuy(prefill);
  const signedIn = useSignedIn();
  if (useTicketing()?.connected === false)
    return (
      <Page title={t('title')}>
        <TicketingNotConnected />
      </Page>
    );

  const begun = buy.step.kind !== 'start';
  const page = signedIn ? (
    <BuyView
      {...buy}
      prefill={prefill}
      showTickets={() => router.dismissTo('/tickets?show=Ready')}
    />
  ) : (
    <Page title={t('title')}>
      <SignInRequired reason={t('whySignIn')} />
    </Page>
  );
  // An order that has begun may have been paid, so a lapse must not hide it.
  return begun ? (
    page
  ) : (
    <PaywallGate feature="buy" title={t('title')}>
      {page}
    </PaywallGate>
  );
}
