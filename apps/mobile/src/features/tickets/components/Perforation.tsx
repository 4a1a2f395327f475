import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { space } from '@/theme/scales';

const NOTCH = 18;

/** The tear line across a ticket, with a notch at each edge. */
export function Perforation(): ReactElement {
  const { canvas, hairline } = useThemeColors();
  const notch = (
    <View style={[styles.notch, { backgroundColor: canvas[0], borderColor: hairline }]} />
  );
  return (
    <View aria-hidden style={styles.strip}>
      {notch}
      <View style={styles.slit}>
        <View style={[styles.dashes, { borderColor: hairline }]} />
      </View>
      {notch}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginVertical: -space.xs,
    overflow: 'hidden',
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderRadius: NOTCH / 2,
    borderWidth: 1,
  },
  // A phone dashes only a border that goes all round, so this shows the top of one.
  slit: { flex: 1, height: 2, overflow: 'hidden' },
  dashes: { height: NOTCH, borderWidth: 2, borderStyle: 'dashed' },
});
