import { formatClockTime } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SpaceBetween, BadgeRow, LineBadge } from '@/components/rail/Badges';
import { LargeTime } from '@/components/rail/LargeTime';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import { joinWithDots, plainLabel, joinWithCommas, statusLabel, trackLabel } from '@/lib/labels';
import { expectedAt, minutesUntil } from '@/lib/staleness';
import { countdownLabel, formatOtherDay } from '@/lib/times';
import { arrivalSkippedLabel, trainName } from '@/components/rail/trainLabels';
import type { StationIndex } from '@/api/stations';
import { space } from '@/theme/scales';
import { trainProgressOf, type TripDetail } from '../model/tripDetail';
import { HintBanner } from './HintBanner';

interface StatusCardProps {
  detail: TripDetail;
  railway: StationIndex;
  freshness: DataFreshness;
}

/** The time, status and track at the one stop that matters most, and where the train is. */
export function StatusCard({ detail, railway, freshness }: StatusCardProps): ReactElement {
  const { t } = useTranslation('journey');
  const { trip, focus, alighting } = detail;
  const line = railway.line(trip.lineId);
  const arriving = focus === alighting || !focus.pickUp;
  const at = arriving ? focus.arrivesAt : expectedAt(focus);
  const runs = focus.status !== 'Cancelled';
  const coming = runs && !focus.passed;
  const countdown = coming ? countdownLabel(minutesUntil(at, freshness, freshness.nowMs)) : null;
  const station = railway.stationName(focus.stationId);
  const place = t(arriving ? 'card.to' : 'card.from', { station });
  const day = formatOtherDay(at, freshness.nowMs);

  const onward = alighting !== focus && runs ? alighting : undefined;
  const destination = onward ? railway.stationName(onward.stationId) : '';
  const arrival =
    onward?.status !== 'Cancelled' &&
    onward &&
    t('card.arrives', { station: destination, time: formatClockTime(onward.arrivesAt) });
  const labels = [
    arriving && focus.status === 'Departed' && focus.estimatedAt
      ? plainLabel(t('card.arrived'), 'neutral')
      : statusLabel(focus),
    trackLabel(focus),
    trip.extra ? plainLabel(t('stop.added'), 'neutral') : null,
    onward?.skipped ? arrivalSkippedLabel(destination) : null,
  ].filter((label) => label !== null);

  const where = trainProgressOf(detail, freshness);
  const progress = t(`where.${where.kind}`, {
    station: 'stationId' in where ? railway.stationName(where.stationId) : '',
  });
  const spoken = labels.map((label) => label.spoken);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="summary"
        aria-label={joinWithCommas(
          place,
          day,
          formatClockTime(at),
          countdown?.spoken,
          ...spoken,
          arrival,
          progress,
          line?.name,
          trainName(trip),
        )}
        style={styles.facts}
      >
        <SpaceBetween>
          <Text preset="captionStrong" secondary>
            {joinWithDots(place, day)}
          </Text>
          <LineBadge line={line} />
        </SpaceBetween>
        <LargeTime
          stopTime={focus}
          arrivesAt={focus === alighting ? at : undefined}
          countdown={countdown?.text}
        />
        <BadgeRow labels={labels.map((label) => ({ ...label, routine: false }))} />
        <Text preset="caption" secondary tabular>
          {[arrival, joinWithDots(trainName(trip), progress)].filter(Boolean).join('\n')}
        </Text>
      </View>
      <HintBanner hints={detail.hints} railway={railway} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  facts: { gap: space.xs, paddingHorizontal: space.xs },
});
