import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Panel } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Words } from '@/components/Words';
import { momentText } from '@/features/departures/model/times';
import { useServerNow } from '@/services/serverClock';
import { useTicketing } from '@/services/ticketing';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { batchesOf, planOf, type Batch } from '../model/activationPlan';
import type { JudgedTicket } from '../model/standing';
import { routeText, spanText } from '../model/wording';
import { Perforation } from './Perforation';
import { TicketHeading } from './TicketHeading';

interface ActivationQuestionProps {
  ready: JudgedTicket[];
  all: JudgedTicket[];
}

/** What would start, when it would end, and any reason to think twice. */
export function ActivationQuestion({ ready, all }: ActivationQuestionProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useRoles();
  const cramped = useCramped();
  const nowMs = useServerNow(1000);
  const tickets = ready.map(({ ticket }) => ticket);
  const { riders, mixedRoutes, running } = planOf(tickets, all);
  const batches = batchesOf(tickets, nowMs, useTicketing());
  const soonest = batches[0]!;
  const endTogether = batches.every(({ endsMs }) => endsMs === soonest.endsMs);
  const lengthOf = ({ ticket }: Batch): string => spanText(ticket.activeMinutes * 60_000);
  const endOf = (batch: Batch): string =>
    batch.endsAt
      ? t('span.until', { time: momentText(batch.endsAt, nowMs) })
      : t('activate.for', { span: lengthOf(batch) });
  const lead = soonest.endsAt ? (endTogether ? 'until' : 'firstEnds') : 'lasts';

  return (
    <>
      {running && (
        <Notice
          tone="warning"
          icon="warning"
          text={t(`activate.${running.standing === 'Active' ? 'alreadyActive' : 'maybeActive'}`, {
            route: routeText(running.ticket),
          })}
        />
      )}
      {mixedRoutes && <Notice tone="warning" icon="warning" text={t('activate.mixedRoutes')} />}
      <Panel flush>
        <View style={styles.part}>
          <Words preset={cramped ? 'bodyStrong' : 'heading'} role="heading" aria-level={2}>
            {t('activate.summary', {
              tickets: t('count', { count: tickets.length }),
              riders: t('riders', { count: riders }),
            })}
          </Words>
          <View accessible>
            <Words preset="captionStrong" soft>
              {t(`activate.${lead}`)}
            </Words>
            <Words preset={cramped ? 'heading' : 'display'} color={accent} figures>
              {soonest.endsAt ? momentText(soonest.endsAt, nowMs) : lengthOf(soonest)}
            </Words>
            <Words preset="caption" soft>
              {soonest.cutShort
                ? t('activate.cutShort')
                : t(`activate.${soonest.endsAt ? 'window' : 'startsNow'}`, {
                    span: lengthOf(soonest),
                  })}
            </Words>
          </View>
        </View>
        <Perforation />
        <View style={styles.part}>
          {batches.map((batch) => (
            <TicketHeading
              key={batch.ticket.id}
              ticket={batch.ticket}
              badge={
                tickets.length > 1 && (
                  <Pill tone="accent" label={t('count', { count: batch.count })} />
                )
              }
              caption={endTogether ? undefined : endOf(batch)}
            />
          ))}
        </View>
      </Panel>
      <Notice icon="time" text={t('activate.advice')} />
    </>
  );
}

const styles = StyleSheet.create({ part: { gap: space.md, padding: space.xl } });
