import type { StopTimeReply } from '@rail/shared/schemas/departures';
import { isLate } from '@rail/shared/rules/status';
import { formatTime } from '@/lib/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { expectedAt } from '@/lib/staleness';
import { useRegionalFormats } from '@/lib/region';

interface DepartureTimeProps {
  stopTime: StopTimeReply;
  /** The two times share a line. */
  beside: boolean;
  /** The train has been and gone. */
  faded?: boolean;
}

/** The expected time. Only a late or cancelled train has its scheduled time, struck out. */
export function DepartureTime({ stopTime, beside, faded }: DepartureTimeProps): ReactElement {
  const { tones } = useThemeColors();
  const late = isLate(stopTime);
  const cancelled = stopTime.status === 'Cancelled';
  const minWidth = useRegionalFormats(({ uses24HourClock }) => (uses24HourClock ? 48 : 76));
  return (
    <View style={beside ? styles.beside : [styles.column, { minWidth }]}>
      {(late || cancelled) && (
        <Text secondary tabular style={styles.struck}>
          {formatTime(stopTime.scheduledAt)}
        </Text>
      )}
      {!cancelled && (
        <Text
          preset="bodyStrong"
          secondary={faded}
          color={late ? tones.warning.ink : undefined}
          tabular
        >
          {formatTime(expectedAt(stopTime))}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: space.xs },
  beside: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
