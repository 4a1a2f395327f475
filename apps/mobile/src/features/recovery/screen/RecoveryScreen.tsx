import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Spinner } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';
import { TicketingNotConnected, useAccountRemountKey } from '@/features/account';
import { useIsFeatureUnlocked } from '@/features/paywall';
import { useSignedIn } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import { useRecoveryAttempt } from '../hooks/useRecoveryAttempt';
import { NO_RECOVERY_ATTEMPT, type RecoveryAttempt } from '../recoveryAttempt';
import { RecoveryView } from '../components/RecoveryView';
import { useReceiptForm } from '../hooks/useReceiptForm';
import { useRecovery } from '../hooks/useRecovery';

export function RecoveryScreen(): ReactElement {
  return <AccountRecovery key={useAccountRemountKey()} />;
}

function AccountRecovery(): ReactElement {
  const { t } = useTranslation('recovery');
  const { data = NO_RECOVERY_ATTEMPT, isFetching } = useRecoveryAttempt();
  // Taken once, so that signing in midway does not replace what the rider has typed.
  const [stored, setStored] = useState<RecoveryAttempt>();
  if (!stored && !isFetching) setStored(data);
  const connected = useTicketing()?.connected !== false;
  if (connected && stored) return <RecoverySteps title={t('title')} stored={stored} />;
  return (
    <Page title={t('title')}>
      {connected ? <Spinner label={t('opening')} /> : <TicketingNotConnected />}
    </Page>
  );
}

function RecoverySteps({
  title,
  stored,
}: {
  title: string;
  stored: RecoveryAttempt;
}): ReactElement {
  const recovery = useRecovery(stored);
  const form = useReceiptForm(recovery.receiptNumber, recovery.lookUp);
  const { step } = recovery;
  const anyReady = step.kind === 'imported' && step.tickets.some((t) => t.status === 'Ready');
  return (
    // Each step is a new page, so that it starts at the top.
    <Page key={step.kind} title={title}>
      <RecoveryView
        {...recovery}
        form={form}
        signedIn={useSignedIn()}
        subscriber={useIsFeatureUnlocked('purchaseRecovery')}
        startOver={() => {
          if (step.kind === 'imported') form.clearNumber();
          recovery.startOver();
        }}
        showTickets={() => router.dismissTo(`/tickets?show=${anyReady ? 'Ready' : 'All'}`)}
      />
    </Page>
  );
}
