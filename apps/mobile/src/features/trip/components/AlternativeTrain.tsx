import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StationIndex } from '@/api/stations';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openBoardRow, viaText } from '@/features/departures';
import { joinWithCommas, joinWithDots } from '@/lib/labels';
import { expectedAt } from '@/lib/staleness';
import { durationLabel, formatDayUnlessToday, formatTime } from '@/lib/times';
import { space } from '@/theme/scales';
import { useAlternativeDeparture, type AtRiskRide } from '../hooks/useAlternativeDeparture';

interface AlternativeTrainProps {
  ride: AtRiskRide;
  stationIndex: StationIndex;
  nowMs: number;
}

/** Names the next train that serves both of the rider's stations, and what taking it costs. */
export function AlternativeTrain({
  ride,
  stationIndex,
  nowMs,
}: AlternativeTrainProps): ReactElement | null {
  const { t } = useTranslation('hints');
  const alternative = useAlternativeDeparture(ride);
  if (!alternative) return null;
  const { departure, extraMinutes } = alternative;
  const leavesAt = expectedAt(departure);
  // An offline copy of the board can name a train that has gone.
  if (Date.parse(leavesAt) < nowMs) return null;

  const day = formatDayUnlessToday(leavesAt, Date.parse(ride.scheduledAt));
  const time = day ? `${formatTime(leavesAt)} (${day})` : formatTime(leavesAt);
  const isConfirmed = ride.status === 'Cancelled' || ride.skipped || ride.arrivalSkipped;
  const title = t(isConfirmed ? 'alternative.instead' : 'alternative.maySkip', { time });
  const cost = (duration: string): string => {
    if (extraMinutes === 0) return t('alternative.noLater');
    return ride.toId
      ? t('alternative.arrives', { station: stationIndex.stationName(ride.toId), duration })
      : t('alternative.leaves', { duration });
  };
  const via = departure.connection && viaText(departure.connection, stationIndex);
  const { text, spoken } = durationLabel(extraMinutes);
  return (
    <PressableScale
      spokenLabel={joinWithCommas(title, via, cost(spoken))}
      accessibilityHint={t('alternative.open')}
      onPress={() => openBoardRow(departure, ride.toId)}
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
