import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GlyphTile } from '@/components/Glyph';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Words } from '@/components/Words';
import { failureText } from '@/services/failure';
import { serverNow } from '@/services/serverClock';
import { useCramped } from '@/theme/presets';
import { space } from '@/theme/scales';
import type { ActivationStep } from '../hooks/useActivation';
import { lookOf } from '../model/look';
import { outcomeOf } from '../model/outcome';
import { endText } from '../model/wording';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

function StepResult({ judged, attempt }: Required<ActivationStep>): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, standing } = judged;
  const notSent = attempt.kind !== 'decided' && standing === 'Ready';
  const unstarted = standing === 'Ready' || standing === 'Checking';
  return (
    <>
      <TicketHeading
        ticket={ticket}
        badge={notSent ? <Pill label={t('activate.notSent')} /> : <Pill {...lookOf(judged)} />}
        caption={unstarted ? undefined : endText(judged, serverNow())}
      />
      {notSent ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          text={
            attempt.kind === 'failed'
              ? t('activate.failed', { reason: failureText(attempt.error) })
              : t(`activate.${attempt.kind}`)
          }
        />
      ) : (
        <TicketNotes judged={judged} />
      )}
    </>
  );
}

/** Each ticket's result. It follows the store, so one that is being checked settles in place. */
export function ActivationResults({ steps }: { steps: ActivationStep[] }): ReactElement {
  const { t } = useTranslation('tickets');
  const cramped = useCramped();
  const current = steps.findIndex(({ attempt }) => !attempt);
  const { icon, tone, label } = outcomeOf(
    steps.map(({ judged }) => judged.standing),
    current,
  );
  return (
    <>
      <View style={styles.outcome}>
        {!cramped && <GlyphTile name={icon} tone={tone} />}
        <Words preset={cramped ? 'subheading' : 'heading'} role="status" aria-live="polite">
          {label}
        </Words>
      </View>
      <RowGroup>
        {steps.map(({ judged, attempt }, index) => (
          <View key={judged.ticket.id} style={styles.step}>
            {attempt ? (
              <StepResult judged={judged} attempt={attempt} />
            ) : (
              <TicketHeading
                ticket={judged.ticket}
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
