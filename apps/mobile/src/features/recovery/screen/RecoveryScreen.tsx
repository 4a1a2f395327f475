import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/ui/Page';
import { TicketingNotConnected } from '@/features/account';
import { useUnlocked } from '@/features/paywall';
import { useSignedIn } from '@/storage/session';
import { useTicketing } from '@/api/ticketing';
import { useRecoveryAttempt } from '../recoveryAttempt';
import { RecoveryView } from '../components/RecoveryView';
import { useReceiptForm } from '../hooks/useReceiptForm';
import { useRecovery } from '../hooks/useRecovery';

export function RecoveryScreen(): ReactElement {
  const { t } = useTranslation('recovery');
  const loaded = useRecoveryAttempt((attempt) => attempt.loaded);
  const connected = useTicketing()?.connected !== false;
  if (connected && loaded) return <RecoverySteps title={t('title')} />;
  return <Page title={t('title')}>{!connected && <TicketingNotConnected />}</Page>;
}

function RecoverySteps({ title }: { title: string }): ReactElement {
  const recovery = useRecovery();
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
        subscriber={useUnlocked('purchaseRecovery')}
        startOver={() => {
          if (step.kind === 'imported') form.clearNumber();
          recovery.startOver();
        }}
        showTickets={() => router.dismissTo(`/tickets?show=${anyReady ? 'Ready' : 'All'}`)}
      />
    </Page>
  );
}
