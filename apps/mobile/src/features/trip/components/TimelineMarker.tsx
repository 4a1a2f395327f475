import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { radii } from '@/theme/scales';
import type { StopProgress } from '../model/tripDetail';

interface TimelineMarkerProps {
  /** The rail's colour above and below the mark. None at an end of the line. */
  above: string | undefined;
  below: string | undefined;
  mark: StopProgress | 'skipped' | 'none';
  lineColor: string;
}

/** One row's stretch of the timeline's rail. The words beside it say all that it shows. */
export function TimelineMarker({
  above,
  below,
  mark,
  lineColor,
}: TimelineMarkerProps): ReactElement {
  const { card, outline } = useThemeColors();
  const markStyles: Record<TimelineMarkerProps['mark'], ViewStyle> = {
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
      <View style={styles.markBox}>
        <View style={[styles.mark, markStyles[mark]]} />
      </View>
    </View>
  );
}

/** Level with the middle of a row's first line of text. */
const MARK_OFFSET = 22;

const styles = StyleSheet.create({
  axis: { width: 34, alignItems: 'center' },
  rail: { width: 3 },
  upper: { height: MARK_OFFSET },
  lower: { flex: 1 },
  markBox: { position: 'absolute', top: 0, height: MARK_OFFSET * 2, justifyContent: 'center' },
  mark: { borderRadius: radii.pill },
});
