import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationIndex } from '@/api/stations';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openRow, viaText } from '@/features/departures';
import { joinWithCommas, joinWithDots } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { durationLabel, formatOtherDay, formatTime } from '@/lib/times';
import { space } from '@/theme/scales';
import { useAlternative, type DoubtfulRide } from '../hooks/useAlternative';

interface AlternativeTrainProps {
  ride: DoubtfulRide;
  railway: StationIndex;
  nowMs: number;
}

/** Names the next train that serves both of the rider's stations, and what taking it costs. */
export function AlternativeTrain({
  ride,
  railway,
  nowMs,
}: AlternativeTrainProps): ReactElement | null {
  const { t } = useTranslation('hints');
  const alternative = useAlternative(ride);
  if (!alternative) return null;
  const { departure, extraMinutes } = alternative;
  const leavesAt = expectedAt(departure);
  // An offline copy of the board can name a train that has gone.
  if (Date.parse(leavesAt) < nowMs) return null;

  const day = formatOtherDay(leavesAt, Date.parse(ride.scheduledAt));
  const time = day ? `${formatTime(leavesAt)} (${day})` : formatTime(leavesAt);
  const isConfirmed = ride.status === 'Cancelled' || ride.skipped || ride.arrivalSkipped;
  const title = t(isConfirmed ? 'alternative.instead' : 'alternative.maySkip', { time });
  const cost = (duration: string): string => {
    if (extraMinutes === 0) return t('alternative.noLater');
    return ride.toId
      ? t('alternative.arrives', { station: railway.stationName(ride.toId), duration })
      : t('alternative.leaves', { duration });
  };
  const via = departure.connection && viaText(departure.connection, railway);
  const { text, spoken } = durationLabel(extraMinutes);
  return (
    <PressableScale
      spokenLabel={joinWithCommas(title, via, cost(spoken))}
      accessibilityHint={t('alternative.open')}
      onPress={() => openRow(departure, ride.toId)}
      style={styles.row}
    >
      <View style={styles.text}>
        <Text preset="captionStrong">{title}</Text>
        <Text preset="caption" secondary>
          {joinWithDots(via, cost(text))}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  text: { flex: 1 },
});
