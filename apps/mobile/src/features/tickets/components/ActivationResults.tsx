import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { errorText } from '@/api/errors';
import { serverNow } from '@/storage/serverClock';
import { useIsNarrow } from '@/theme/typography';
import { space } from '@/theme/scales';
import type { ActivationStep } from '../hooks/useActivation';
import { appearanceOf } from '../model/ticketAppearance';
import { activationSummaryOf } from '../model/activationSummary';
import { endText } from '../model/ticketText';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

function StepResult({ view, attempt }: Required<ActivationStep>): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, displayStatus } = view;
  const notSent = attempt.kind !== 'decided' && displayStatus === 'Ready';
  const unstarted = displayStatus === 'Ready' || displayStatus === 'Checking';
  return (
    <>
      <TicketHeading
        ticket={ticket}
        badge={notSent ? <Pill label={t('activate.notSent')} /> : <Pill {...appearanceOf(view)} />}
        caption={unstarted ? undefined : endText(view, serverNow())}
      />
      {notSent ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={
            attempt.kind === 'failed'
              ? t('activate.failed', { reason: errorText(attempt.error) })
              : t(`activate.${attempt.kind}`)
          }
        />
      ) : (
        <TicketNotes view={view} />
      )}
    </>
  );
}

/** Each ticket's result. It follows the store, so one that is being checked settles in place. */
export function ActivationResults({ steps }: { steps: ActivationStep[] }): ReactElement {
  const { t } = useTranslation('tickets');
  const largeText = useIsNarrow();
  const current = steps.findIndex(({ attempt }) => !attempt);
  const { icon, tone, label } = activationSummaryOf(
    steps.map(({ view }) => view.displayStatus),
    current,
  );
  return (
    <>
      <View style={styles.outcome}>
        {!largeText && <IconTile name={icon} tone={tone} />}
        <Text preset={largeText ? 'subheading' : 'heading'} role="status" aria-live="polite">
          {label}
        </Text>
      </View>
      <RowGroup>
        {steps.map(({ view, attempt }, index) => (
          <View key={view.ticket.id} style={styles.step}>
            {attempt ? (
              <StepResult view={view} attempt={attempt} />
            ) : (
              <TicketHeading
                ticket={view.ticket}
                badge={
                  <Pill label={t(index === current ? 'activate.sending' : 'activate.waiting')} />
                }
              />
            )}
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  step: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});
