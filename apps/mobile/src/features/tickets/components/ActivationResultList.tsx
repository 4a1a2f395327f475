import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '@/api/errors';
import { RowGroup } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { serverNow } from '@/storage/serverClock';
import { space } from '@/theme/scales';
import { useIsNarrow } from '@/theme/typography';
import type { ActivationBatchView, ActivationStepView } from '../hooks/useActivationBatches';
import { ticketAppearanceOf } from '../model/ticketAppearance';
import { alreadyActivatedText, ticketEndText } from '../model/ticketText';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';
import { WalletActions } from './WalletActions';

interface StepResultProps extends ActivationStepView {
  isCurrent: boolean;
  /** The batch's summary is then about this ticket. */
  isOnly: boolean;
}

function StepResult({ view, attempt, isCurrent, isOnly }: StepResultProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, displayStatus } = view;
  if (!attempt) {
    const label = t(isCurrent ? 'activate.sending' : 'activate.waiting');
    return <TicketHeading ticket={ticket} badge={<Pill label={label} />} />;
  }

  const { kind } = attempt;
  if (kind !== 'decided' && kind !== 'alreadyActivated' && displayStatus === 'Ready') {
    const reason = kind === 'failed' ? errorText(attempt.error) : '';
    return (
      <>
        <TicketHeading ticket={ticket} badge={<Pill label={t('activate.notSent')} />} />
        <Notice
          tone={kind === 'stopped' ? 'neutral' : 'danger'}
          icon="alert-circle"
          text={t(`activate.${kind}`, { reason })}
        />
      </>
    );
  }

  const unstarted = displayStatus === 'Ready' || displayStatus === 'Checking';
  return (
    <>
      <TicketHeading
        ticket={ticket}
        badge={<Pill {...ticketAppearanceOf(view)} />}
        caption={unstarted ? undefined : ticketEndText(view, serverNow())}
      />
      {kind === 'alreadyActivated' && (
        <Notice
          tone="warning"
          icon="warning"
          title={isOnly ? undefined : alreadyActivatedText(ticket, serverNow())}
          text={t('activate.alreadyText')}
        />
      )}
      <TicketNotes view={view} />
      {ticket.walletAdded && !unstarted && <WalletActions view={view} />}
    </>
  );
}

/** Each ticket's result. It follows the store, so one that is being checked changes in place. */
export function ActivationResultList({ batch }: { batch: ActivationBatchView }): ReactElement {
  const narrow = useIsNarrow();
  const { steps, summary, current } = batch;
  return (
    <>
      <View style={styles.summary}>
        {!narrow && <IconTile name={summary.icon} tone={summary.tone} />}
        <Text preset={narrow ? 'subheading' : 'heading'} role="status" aria-live="polite">
          {summary.label}
        </Text>
      </View>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step.ticketId} style={styles.step}>
            <StepResult {...step} isCurrent={index === current} isOnly={steps.length === 1} />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  step: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
