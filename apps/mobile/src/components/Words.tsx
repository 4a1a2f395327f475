import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { presets, type Preset } from '@/theme/presets';
import { useRoles } from '@/theme/roles';

interface WordsProps extends TextProps {
  preset?: Preset;
  /** Secondary text. */
  soft?: boolean;
  color?: string;
  centered?: boolean;
  /** Digits of one width, for times that change or line up. */
  figures?: boolean;
}

/** All text goes through here, so that it has the theme's typeface and colours. */
export function Words({
  preset = 'body',
  soft,
  color,
  centered,
  figures,
  style,
  ...rest
}: WordsProps): ReactElement {
  const roles = useRoles();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        presets[preset],
        styles.wrapping,
        { color: color ?? (soft ? roles.inkSoft : roles.ink) },
        centered && styles.centered,
        figures && styles.figures,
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
