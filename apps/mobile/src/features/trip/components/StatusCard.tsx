import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SpaceBetween, BadgeRow, LineBadge } from '@/components/rail/Badges';
import { LargeTime } from '@/components/rail/LargeTime';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import { joinWithDots, joinWithCommas } from '@/lib/labels';
import { minutesUntil } from '@/lib/staleness';
import { countdownLabel, formatDayUnlessToday, formatTime } from '@/lib/times';
import { trainProgressText } from '@/components/rail/trainProgress';
import { trainName } from '@/components/rail/trainLabels';
import type { StationIndex } from '@/api/stations';
import { space } from '@/theme/scales';
import { atRiskRideOf } from '../hooks/useAlternativeDeparture';
import { statusSummary } from '../model/statusSummary';
import type { TripDetail } from '../model/tripDetail';
import { AlternativeTrain } from './AlternativeTrain';
import { HintBanner } from './HintBanner';

interface StatusCardProps {
  detail: TripDetail;
  stationIndex: StationIndex;
  freshness: DataFreshness;
}

/** The time, status and track at the one stop that matters most, and where the train is. */
export function StatusCard({ detail, stationIndex, freshness }: StatusCardProps): ReactElement {
  const { trip, focus } = detail;
  const line = stationIndex.line(trip.lineId);
  const { place, at, departure, countsDown, labels, arrival } = statusSummary(
    detail,
    stationIndex,
    freshness,
  );
  const countdown = countsDown
    ? countdownLabel(minutesUntil(at, freshness, freshness.nowMs))
    : null;
  const day = formatDayUnlessToday(at, freshness.nowMs);
  const progress = trainProgressText(trip, freshness, stationIndex);
  const ride = atRiskRideOf(detail);
  const spoken = labels.map((label) => label.spoken);
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="summary"
        aria-label={joinWithCommas(
          place,
          day,
          formatTime(at),
          countdown?.spoken,
          ...spoken,
          focus.reason,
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
          arrivesAt={departure ? undefined : at}
          countdown={countdown?.text}
        />
        <BadgeRow labels={labels.map((label) => ({ ...label, routine: false }))} />
        <Text preset="caption" secondary tabular>
          {[focus.reason, arrival, joinWithDots(trainName(trip), progress)]
            .filter(Boolean)
            .join('\n')}
        </Text>
      </View>
      <HintBanner
        hints={detail.hints}
        outdated={detail.hintsOutdated}
        stationIndex={stationIndex}
      />
      {ride && <AlternativeTrain ride={ride} stationIndex={stationIndex} nowMs={freshness.nowMs} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.lg },
  facts: { gap: space.xs, paddingHorizontal: space.xs },
});
