import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { inkOn } from '@/theme/contrast';
import { useRoles, type Tone } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  /** An operator's line colour, in place of a tone. */
  lineColor?: string;
}

/** A badge. A hint's border is dashed, so that colour is not its only signal. */
export function Pill({ label, tone = 'neutral', icon, lineColor }: PillProps): ReactElement {
  const { tones } = useRoles();
  const { ink, fill } = lineColor ? { ink: inkOn(lineColor), fill: lineColor } : tones[tone];
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: fill, borderColor: ink },
        tone === 'hint' && styles.dashed,
      ]}
    >
      {icon && <Glyph name={icon} size={14} color={ink} />}
      <Words preset="captionStrong" color={ink} figures>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    minHeight: 28,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: corner.md,
  },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
