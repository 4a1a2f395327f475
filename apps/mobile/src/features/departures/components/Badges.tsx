import type { Line } from '@rail/shared/calls/stations';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Pill } from '@/components/Pill';
import { space } from '@/theme/scales';
import { useLineColor } from '../hooks/useLineColor';
import type { Label } from '../model/labels';

export function Badge({ label }: { label: Label | null }): ReactElement | null {
  return label && <Pill label={label.text} tone={label.tone} />;
}

export function LineBadge({ line }: { line: Line | undefined }): ReactElement | null {
  const color = useLineColor(line);
  return line ? <Pill label={line.name} lineColor={color} /> : null;
}

/** Lays badges side by side, on as many lines as they need. */
export function Badges({
  labels = [],
  children,
  style,
}: ViewProps & { labels?: Label[] }): ReactElement {
  return (
    <View style={[styles.badges, style]}>
      {labels.map((label) => (
        <Badge key={label.text} label={label} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
});
