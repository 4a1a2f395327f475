import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useThemeColors, type Tone } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** An icon. It is decoration: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Text
        allowFontScaling={false}
        style={[styles.icon, { fontSize: size, color: color ?? colors.inkSoft }]}
      >
        {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
      </Text>
    </View>
  );
}

interface IconTileProps extends Omit<IconProps, 'color'> {
  tone?: Tone;
}

/** An icon in a tinted circle. */
export function IconTile({ name, size = 48, tone = 'accent' }: IconTileProps): ReactElement {
  const { ink, fill } = useThemeColors().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 2, backgroundColor: fill },
      ]}
    >
      <Icon name={name} size={Math.round(size * 0.48)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
