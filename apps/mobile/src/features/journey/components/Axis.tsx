import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useRoles } from '@/theme/roles';
import { corner } from '@/theme/scales';
import type { Progress } from '../model/journey';

interface AxisProps {
  /** The rail's colour above and below the mark. None at an end of the line. */
  above: string | undefined;
  below: string | undefined;
  mark: Progress | 'skipped' | 'none';
  lineColor: string;
}

/** One row's stretch of the timeline's rail. The words beside it say all that it shows. */
export function Axis({ above, below, mark, lineColor }: AxisProps): ReactElement {
  const { card, outline } = useRoles();
  const looks: Record<AxisProps['mark'], ViewStyle> = {
    passed: { width: 11, height: 11, backgroundColor: outline },
    next: { width: 23, height: 23, borderWidth: 7, borderColor: lineColor, backgroundColor: card },
    upcoming: {
      width: 15,
      height: 15,
      borderWidth: 3,
      borderColor: lineColor,
      backgroundColor: card,
    },
    skipped: { width: 15, height: 3, backgroundColor: outline },
    none: {},
  };
  return (
    <View style={styles.axis}>
      <View style={[styles.rail, styles.upper, { backgroundColor: above }]} />
      <View style={[styles.rail, styles.lower, { backgroundColor: below }]} />
      <View style={styles.seat}>
        <View style={[styles.mark, looks[mark]]} />
      </View>
    </View>
  );
}

/** Level with the middle of a row's first line of text. */
const MARK_DEPTH = 22;

const styles = StyleSheet.create({
  axis: { width: 34, alignItems: 'center' },
  rail: { width: 3 },
  upper: { height: MARK_DEPTH },
  lower: { flex: 1 },
  seat: { position: 'absolute', top: 0, height: MARK_DEPTH * 2, justifyContent: 'center' },
  mark: { borderRadius: corner.pill },
});
