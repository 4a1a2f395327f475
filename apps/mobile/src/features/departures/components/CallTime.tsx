import type { StationCall } from '@rail/shared/calls/departures';
import { LATE_FROM_MIN } from '@rail/shared/rules/status';
import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { movedTime } from '../model/trainWords';

interface CallTimeProps {
  call: StationCall;
  /** The train has been and gone. */
  faded?: boolean;
}

/** The planned time, struck out when it no longer holds, over the expected one. */
export function CallTime({ call, faded }: CallTimeProps): ReactElement {
  const { tones } = useRoles();
  const moved = movedTime(call);
  const late = moved !== undefined && call.delayMin >= LATE_FROM_MIN;
  const struck = late || call.status === 'Cancelled';
  return (
    <View style={useCramped() ? styles.beside : styles.column}>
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
          preset={late ? 'bodyStrong' : 'body'}
          soft
          color={late ? tones.warning.ink : undefined}
          figures
        >
          {moved}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: 48, alignItems: 'flex-end' },
  beside: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  struck: { textDecorationLine: 'line-through' },
});
