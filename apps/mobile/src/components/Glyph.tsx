import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useRoles, type Tone } from '@/theme/roles';

export type GlyphName = keyof typeof codePoints;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** An icon. It is decoration: the words beside it, or its button's label, carry the meaning. */
export function Glyph({ name, size = 22, color }: GlyphProps): ReactElement {
  const roles = useRoles();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Text
        allowFontScaling={false}
        style={[styles.icon, { fontSize: size, color: color ?? roles.inkSoft }]}
      >
        {String.fromCodePoint(codePoints[name])}
      </Text>
    </View>
  );
}

interface GlyphTileProps extends Omit<GlyphProps, 'color'> {
  tone?: Tone;
}

/** An icon in a tinted circle. */
export function GlyphTile({ name, size = 48, tone = 'accent' }: GlyphTileProps): ReactElement {
  const { ink, fill } = useRoles().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: fill },
      ]}
    >
      <Glyph name={name} size={Math.round(size * 0.48)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
