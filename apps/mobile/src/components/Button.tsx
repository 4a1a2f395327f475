import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCramped } from '@/theme/presets';
import { useRoles } from '@/theme/roles';
import { corner, space } from '@/theme/scales';
import { Glyph, type GlyphName } from './Glyph';
import { Touch, type TouchProps } from './Touch';
import { Words } from './Words';

interface ButtonProps extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: 'filled' | 'tinted' | 'outline' | 'plain' | 'danger';
  /** Gives way to the label when text is large. */
  icon?: GlyphName;
  /** 44 high instead of 56. */
  compact?: boolean;
  /** Shows a spinner, and takes no further taps. */
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  icon,
  compact,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { tones, accent, onButton, button } = useRoles();
  const cramped = useCramped();
  const looks = {
    filled: { ink: onButton, fill: button[0] },
    tinted: tones.accent,
    outline: { ink: accent, fill: undefined },
    plain: { ink: accent, fill: undefined },
    danger: tones.danger,
  };
  const { ink, fill } = disabled ? tones.neutral : looks[kind];
  return (
    <Touch
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        compact ? styles.compact : styles.tall,
        { backgroundColor: fill },
        kind === 'outline' && !disabled && { borderWidth: 1.5, borderColor: accent },
        style,
      ]}
    >
      {kind === 'filled' && !disabled && (
        <LinearGradient colors={button} style={StyleSheet.absoluteFill} />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && !cramped && <Glyph name={icon} size={20} color={ink} />
      )}
      <Words preset={compact ? 'captionStrong' : 'bodyStrong'} color={ink} centered>
        {label}
      </Words>
    </Touch>
  );
}

interface GlyphButtonProps extends Omit<TouchProps, 'children'> {
  icon: GlyphName;
  /** What a screen reader says. */
  label: string;
  /** Sits on a card-coloured circle, for use on the canvas or over a map. */
  raised?: boolean;
}

export function GlyphButton({
  icon,
  label,
  raised,
  style,
  ...rest
}: GlyphButtonProps): ReactElement {
  const { accent, outline, card, shadow } = useRoles();
  return (
    <Touch
      aria-label={label}
      {...rest}
      style={[styles.round, raised && { backgroundColor: card, boxShadow: shadow }, style]}
    >
      <Glyph name={icon} color={rest.disabled ? outline : accent} />
    </Touch>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    maxWidth: '100%',
    overflow: 'hidden',
  },
  tall: { minHeight: 56, borderRadius: corner.button, paddingHorizontal: space.xl },
  compact: { borderRadius: corner.md, paddingHorizontal: space.lg },
  round: { alignItems: 'center', borderRadius: corner.pill },
});
