import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoles, type Tone } from '@/theme/roles';

export type GlyphName = ComponentProps<typeof Ionicons>['name'];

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
      <Ionicons name={name} size={size} color={color ?? roles.inkSoft} />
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

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
