import type { Line } from '@rail/shared/schemas/stations';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useLineColor } from '@/theme/contrast';
import { radii, space } from '@/theme/scales';
import type { BadgeLabel } from '@/lib/labels';

export function Badge({ label }: { label: BadgeLabel | null }): ReactElement | null {
  return label && <Pill label={label.text} tone={label.tone} bare={label.routine} />;
}

/** The name stays in ink on a wash of the colour, since neither black nor white suits every line's. */
export function LineBadge({ line }: { line: Line | undefined }): ReactElement | null {
  const color = useLineColor(line?.color);
  if (!line) return null;
  return (
    <View style={[styles.line, { backgroundColor: `${color}24` }]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text preset="captionStrong">{line.name}</Text>
    </View>
  );
}

/** Lays badges side by side, on as many lines as they need. */
export function BadgeRow({
  labels = [],
  children,
  style,
}: ViewProps & { labels?: BadgeLabel[] }): ReactElement {
  return (
    <View style={[styles.badges, style]}>
      {labels.map((label) => (
        <Badge key={label.text} label={label} />
      ))}
      {children}
    </View>
  );
}

/** Two things at either end of a line, or one over the other where they do not fit. */
export function SpaceBetween({ children }: ViewProps): ReactElement {
  return <BadgeRow style={styles.apart}>{children}</BadgeRow>;
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  apart: { justifyContent: 'space-between' },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
