import type { StationCall } from '@rail/shared/calls/departures';
import { clockText } from '@rail/shared/rules/wall-clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Words } from '@/components/Words';
import { useRoles } from '@/theme/roles';
import { space } from '@/theme/scales';
import { expectedAt } from '../model/standing';
import { movedTime } from '../model/trainWords';

interface BigTimeProps {
  call: StationCall;
  /** Shown in place of the departure, at the station where the rider gets off. */
  arrivesAt?: string;
  countdown: string | undefined;
}

/** A screen's focus: when the train is expected, and how long that is from now. */
export function BigTime({ call, arrivesAt, countdown }: BigTimeProps): ReactElement {
  const { accent } = useRoles();
  const off = call.status === 'Cancelled';
  return (
    <View style={styles.times}>
      <Words preset="display" figures soft={off} style={off && styles.struck}>
        {clockText(arrivesAt ?? expectedAt(call))}
      </Words>
      {!arrivesAt && movedTime(call) && (
        <Words soft figures style={styles.struck}>
          {clockText(call.scheduledAt)}
        </Words>
      )}
      <View style={styles.gap} />
      {countdown && (
        <Words preset="title" figures color={accent}>
          {countdown}
        </Words>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  gap: { flexGrow: 1 },
  struck: { textDecorationLine: 'line-through' },
});
