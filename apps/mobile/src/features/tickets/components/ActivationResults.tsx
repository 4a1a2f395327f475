import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Words } from '@/components/Words';
import { failureText } from '@/services/failure';
import { serverNow } from '@/services/serverClock';
import type { ActivationStep } from '../hooks/useActivation';
import { endText } from '../model/wording';
import { StandingPill } from './StandingPill';
import { TicketHeading } from './TicketHeading';
import { TicketNotes } from './TicketNotes';

function StepResult({ judged, attempt }: Required<ActivationStep>): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticket, standing } = judged;
  const notSent = attempt.kind !== 'decided' && standing === 'Ready';
  return (
    <Panel>
      <TicketHeading
        ticket={ticket}
        badge={
          notSent ? <Pill label={t('activate.notSent')} /> : <StandingPill standing={standing} />
        }
        caption={endText(judged, serverNow())}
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
    </Panel>
  );
}

/** Each ticket's result. It follows the store, so one that is being checked settles in place. */
export function ActivationResults({ steps }: { steps: ActivationStep[] }): ReactElement {
  const { t } = useTranslation('tickets');
  const count = steps.length;
  const current = steps.findIndex(({ attempt }) => !attempt);
  const standings = steps.map(({ judged }) => judged.standing);
  const active = standings.filter((standing) => standing === 'Active').length;
  const checking = standings.filter((standing) => standing === 'Checking').length;
  return (
    <>
      <Words preset="heading" role="status" aria-live="polite">
        {current >= 0
          ? t('activate.working', { place: current + 1, count })
          : t(checking > 0 ? 'activate.unsettled' : 'activate.outcome', {
              active,
              checking,
              count,
            })}
      </Words>
      {steps.map(({ judged, attempt }, index) =>
        attempt ? (
          <StepResult key={judged.ticket.id} judged={judged} attempt={attempt} />
        ) : (
          <Panel key={judged.ticket.id}>
            <TicketHeading
              ticket={judged.ticket}
              badge={
                <Pill label={t(index === current ? 'activate.sending' : 'activate.waiting')} />
              }
            />
          </Panel>
        ),
      )}
    </>
  );
}
