import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textPresets, type TextPreset } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';

interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  /** Secondary text. */
  secondary?: boolean;
  color?: string;
  centered?: boolean;
  /** Digits of one width, for times that change or line up. */
  tabular?: boolean;
}

/** All text goes through here, so that it has the theme's typeface and colours. */
export function Text({
  preset = 'body',
  secondary,
  color,
  centered,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        textPresets[preset],
        styles.wrapping,
        { color: color ?? (secondary ? colors.inkSoft : colors.ink) },
        centered && styles.centered,
        tabular && styles.figures,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  wrapping: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  figures: { fontVariant: ['tabular-nums'] },
});
