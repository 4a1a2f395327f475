import type { StationCall } from '@rail/shared/calls/departures';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { movedTime } from '../model/trainWords';

interface CallTimeProps {
  call: StationCall;
  /** The two times share a line. */
  beside: boolean;
  /** The train has been and gone. */
  faded?: boolean;
}

/** The planned time, struck out when it no longer holds, and then the expected one. */
export function CallTime({ call, beside, faded }: CallTimeProps): ReactElement {
  const { tones } = useRoles();
  const moved = movedTime(call);
  const struck = moved !== undefined || call.status === 'Cancelled';
  return (
    <View style={beside ? styles.beside : styles.column}>
      <Words
        preset={struck ? 'body' : 'bodyStrong'}
        soft={struck || faded}
        figures
        style={struck && styles.struck}
      >
        {clockText(call.scheduledAt)}
      </Words>
      {moved && (
        <Words
          preset="bodyStrong"
          soft={faded}
          color={call.delayMin >= LATE_FROM_MIN ? tones.warning.ink : undefined}
          figures
        >
          {moved}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 48, alignItems: 'flex-end', gap: space.xs },
  beside: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
