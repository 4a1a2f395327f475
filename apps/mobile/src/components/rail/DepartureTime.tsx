import type { StopTimeReply } from '@rail/shared/schemas/departures';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import { formatTime } from '@/lib/times';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';
import { changedTime } from './trainLabels';

interface DepartureTimeProps {
  stopTime: StopTimeReply;
  /** The two times share a line. */
  beside: boolean;
  /** The train has been and gone. */
  faded?: boolean;
}

/** The planned time, struck out when it no longer holds, and then the expected one. */
export function DepartureTime({ stopTime, beside, faded }: DepartureTimeProps): ReactElement {
  const { tones } = useThemeColors();
  const changed = changedTime(stopTime);
  const struck = changed !== undefined || stopTime.status === 'Cancelled';
  return (
    <View style={beside ? styles.beside : styles.column}>
      <Text
        preset={struck ? 'body' : 'bodyStrong'}
        secondary={struck || faded}
        tabular
        style={struck && styles.struck}
      >
        {formatTime(stopTime.scheduledAt)}
      </Text>
      {changed && (
        <Text
          preset="bodyStrong"
          secondary={faded}
          color={stopTime.delayMin >= LATE_FROM_MIN ? tones.warning.ink : undefined}
          tabular
        >
          {changed}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 48, alignItems: 'flex-end', gap: space.xs },
  beside: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
