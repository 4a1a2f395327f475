import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoles, type Tone } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Glyph, type GlyphName } from './Glyph';
import { Words } from './Words';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: GlyphName;
  /** The words alone, for what is routine. */
  bare?: boolean;
}

/** A badge. A hint's border is dashed, so that colour is not its only signal. */
export function Pill({ label, tone = 'neutral', icon, bare }: PillProps): ReactElement {
  const { ink, fill } = useRoles().tones[tone];
  return (
    <View
      style={[
        styles.pill,
        bare ? styles.bare : { backgroundColor: fill, borderColor: ink },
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
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.sm,
  },
  bare: { paddingHorizontal: 0 },
  dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
