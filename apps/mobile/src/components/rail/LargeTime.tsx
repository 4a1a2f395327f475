import { isLate } from '@rail/shared/rules/status';
import type { StopTimeReply } from '@rail/shared/schemas/departures';
import { formatTime } from '@/lib/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { expectedAt } from '@/lib/staleness';
import { ClockTime } from './ClockTime';

interface LargeTimeProps {
  stopTime: StopTimeReply;
  /** Shown in place of the departure, at the station where the rider gets off. */
  arrivesAt?: string;
  countdown: string | undefined;
}

/** A screen's focus: when the train is expected, and how long that is from now. */
export function LargeTime({ stopTime, arrivesAt, countdown }: LargeTimeProps): ReactElement {
  const { accent } = useThemeColors();
  const cancelled = stopTime.status === 'Cancelled';
  return (
    <View style={styles.times}>
      <ClockTime at={arrivesAt ?? expectedAt(stopTime)} preset="display" struck={cancelled} />
      {!arrivesAt && isLate(stopTime) && (
        <Text secondary tabular style={styles.struck}>
          {formatTime(stopTime.scheduledAt)}
        </Text>
      )}
      <View style={styles.gap} />
      {countdown && (
        <Text preset="title" tabular color={accent}>
          {countdown}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  gap: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
});
