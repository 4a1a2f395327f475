import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/storage/serverClock';
import { useTicketing } from '@/api/ticketing';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import {
  groupForActivation,
  activationPlanOf,
  type ActivationGroup,
} from '../model/activationPlan';
import type { TicketView } from '../model/ticketView';
import { durationText, ticketRouteText, ticketTimeText } from '../model/ticketText';
import { Perforation } from './Perforation';
import { TicketHeading } from './TicketHeading';

interface ActivationPreviewProps {
  ready: TicketView[];
  all: TicketView[];
}

/** What would start, when it would end, and any reason to think twice. */
export function ActivationPreview({ ready, all }: ActivationPreviewProps): ReactElement {
  const { t } = useTranslation('tickets');
  const { accent } = useThemeColors();
  const narrow = useIsNarrow();
  const nowMs = useServerNow(1000);
  const tickets = ready.map(({ ticket }) => ticket);
  const { riders, mixedRoutes, alreadyActive } = activationPlanOf(tickets, all);
  const groups = groupForActivation(tickets, nowMs, useTicketing());
  const soonest = groups[0]!;
  const endTogether = groups.every(({ endsMs }) => endsMs === soonest.endsMs);
  const lengthOf = ({ ticket }: ActivationGroup): string =>
    durationText(ticket.activeMinutes * 60_000);
  const endOf = (group: ActivationGroup): string =>
    group.endsAt
      ? t('duration.until', { time: ticketTimeText(group.endsAt, nowMs) })
      : t('activate.for', { duration: lengthOf(group) });
  const headingKey = soonest.endsAt ? (endTogether ? 'until' : 'firstEnds') : 'lasts';

  return (
    <>
      {alreadyActive && (
        <Notice
          tone="warning"
          icon="warning"
          text={t(
            `activate.${alreadyActive.displayStatus === 'Active' ? 'alreadyActive' : 'maybeActive'}`,
            {
              route: ticketRouteText(alreadyActive.ticket),
            },
          )}
        />
      )}
      {tickets.some((ticket) => ticket.barcodeUnavailable) && (
        <Notice tone="warning" icon="warning" text={t('barcode.unavailable')} />
      )}
      {mixedRoutes && <Notice tone="warning" icon="warning" text={t('activate.mixedRoutes')} />}
      <Card flush>
        <View style={styles.part}>
          <Text preset={narrow ? 'bodyStrong' : 'heading'} role="heading" aria-level={2}>
            {t('activate.summary', {
              tickets: t('count', { count: tickets.length }),
              riders: t('riders', { count: riders }),
            })}
          </Text>
          <View accessible>
            <Text preset="captionStrong" secondary>
              {t(`activate.${headingKey}`)}
            </Text>
            <Text preset={narrow ? 'heading' : 'display'} color={accent} tabular>
              {soonest.endsAt ? ticketTimeText(soonest.endsAt, nowMs) : lengthOf(soonest)}
            </Text>
            <Text preset="caption" secondary>
              {soonest.cutShort
                ? t(soonest.ticket.validFrom ? 'activate.calendarEnd' : 'activate.cutShort')
                : t(`activate.${soonest.endsAt ? 'window' : 'startsNow'}`, {
                    duration: lengthOf(soonest),
                  })}
            </Text>
          </View>
        </View>
        <Perforation />
        <View style={styles.part}>
          {groups.map((group) => (
            <TicketHeading
              key={group.ticket.id}
              ticket={group.ticket}
              badge={
                tickets.length > 1 && (
                  <Pill tone="accent" label={t('count', { count: group.count })} />
                )
              }
              caption={endTogether ? undefined : endOf(group)}
            />
          ))}
        </View>
      </Card>
      <Notice icon="time" text={t('activate.advice')} />
    </>
  );
}

const styles = StyleSheet.create({ part: { gap: space.md, padding: space.xl } });
