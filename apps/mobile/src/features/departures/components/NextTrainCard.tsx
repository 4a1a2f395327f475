import type { Departure } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import type { DataFreshness } from '@/components/rail/useDataFreshness';
import { joinWithDots, joinWithCommas, statusLabel } from '@/lib/labels';
import { expectedAt, minutesUntil } from '@/lib/staleness';
import { countdownLabel, formatOtherDay } from '@/lib/times';
import {
  arrivalSkippedLabel,
  trainName,
  trainLabels,
  type BoardTrain,
} from '@/components/rail/trainLabels';
import { openTrip } from '@/lib/navigation';
import { SpaceBetween, BadgeRow, LineBadge } from '@/components/rail/Badges';
import { LargeTime } from '@/components/rail/LargeTime';
import { TrainSummary } from '@/components/rail/TrainSummary';

interface NextTrainProps extends BoardTrain {
  freshness: DataFreshness;
  /** Earlier trains that a rider may have come for, and that are of no use today. */
  unusableBefore: Departure[];
}

export function NextTrainCard({
  freshness,
  unusableBefore,
  ...facts
}: NextTrainProps): ReactElement {
  const { t } = useTranslation('departures');
  const { tones } = useThemeColors();
  const { train, railway, toId } = facts;
  const day = formatOtherDay(expectedAt(train), freshness.nowMs);
  const { arrival, spoken, notes, ...labels } = trainLabels({ ...facts, day });
  const countdown = countdownLabel(minutesUntil(expectedAt(train), freshness, freshness.nowMs));
  const title = t(freshness.refreshProblem ? 'board.nextKept' : 'board.next');
  const warnings = unusableBefore.map((other) => {
    const stopsHere = other.status !== 'Cancelled';
    const reason =
      stopsHere && toId ? arrivalSkippedLabel(railway.stationName(toId)) : statusLabel(other);
    const time = formatTime(other.scheduledAt);
    return t('board.passedOver', { time, destination: other.destination, reason: reason.text });
  });
  return (
    <PressableScale
      spokenLabel={joinWithCommas(title, countdown?.spoken, spoken, ...warnings)}
      onPress={() => openTrip(train, toId)}
    >
      <Card style={styles.card}>
        <SpaceBetween>
          <Text preset="captionStrong" secondary>
            {joinWithDots(title, day)}
          </Text>
          <LineBadge line={railway.line(train.lineId)} />
        </SpaceBetween>
        <LargeTime stopTime={train} countdown={countdown?.text} />
        <TrainSummary
          {...labels}
          large
          title={train.destination}
          facts={[arrival, trainName(train)]}
        />
        {notes.length > 0 && <BadgeRow labels={notes} style={styles.notes} />}
        {warnings.length > 0 && (
          <Text preset="caption" color={tones.danger.ink}>
            {warnings.join('\n')}
          </Text>
        )}
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.lg },
  notes: { marginTop: space.xs },
});
