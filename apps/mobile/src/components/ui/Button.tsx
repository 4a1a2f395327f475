import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useIsNarrow } from '@/theme/typography';
import { useThemeColors } from '@/theme/colors';
import { radii, space } from '@/theme/scales';
import { Icon, type IconName } from './Icon';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Text } from './Text';

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  kind?: 'filled' | 'tinted' | 'outline' | 'plain' | 'danger';
  /** Gives way to the label when text is large. */
  icon?: IconName;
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
  const { tones, accent, onButton, button } = useThemeColors();
  const narrow = useIsNarrow();
  const variants = {
    filled: { ink: onButton, fill: button[0] },
    tinted: tones.accent,
    outline: { ink: accent, fill: undefined },
    plain: { ink: accent, fill: undefined },
    danger: tones.danger,
  };
  const { ink, fill } = disabled ? tones.neutral : variants[kind];
  return (
    <PressableScale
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
        icon && !narrow && <Icon name={icon} size={20} color={ink} />
      )}
      <Text preset={compact ? 'captionStrong' : 'bodyStrong'} color={ink} centered>
        {label}
      </Text>
    </PressableScale>
  );
}

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  /** Sits on a card-coloured circle, for use on the canvas or over a map. */
  raised?: boolean;
}

export function IconButton({ icon, label, raised, style, ...rest }: IconButtonProps): ReactElement {
  const { accent, outline, card, shadow } = useThemeColors();
  return (
    <PressableScale
      aria-label={label}
      {...rest}
      style={[styles.round, raised && { backgroundColor: card, boxShadow: shadow }, style]}
    >
      <Icon name={icon} color={rest.disabled ? outline : accent} />
    </PressableScale>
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
  tall: { minHeight: 56, borderRadius: radii.button, paddingHorizontal: space.xl },
  compact: { borderRadius: radii.md, paddingHorizontal: space.lg },
  round: { alignItems: 'center', borderRadius: radii.pill },
});
