import { useColorScheme } from 'react-native';
import brand from '../../brand.json';

const { light, dark } = brand.colors;

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'hint';

export interface ThemeColors {
  canvas: readonly [string, string];
  card: string;
  hairline: string;
  /** The border of a field, and marks that must be seen but are not text. */
  outline: string;
  ink: string;
  inkSoft: string;
  accent: string;
  button: readonly [string, string];
  onButton: string;
  scrim: string;
  shadow: string;
  shadowOverMap: string;
  /** Text on a tinted fill. `hint` marks what is predicted or unconfirmed, and nothing else. */
  tones: Record<Tone, { ink: string; fill: string }>;
}

export const lightColors: ThemeColors = {
  canvas: [light.canvas, light.canvasEnd],
  card: '#FFFFFF',
  hairline: '#E2E8F0',
  outline: '#7C8BA1',
  ink: '#0F172A',
  inkSoft: '#475569',
  accent: light.accent,
  button: [light.accent, light.accentEnd],
  onButton: light.onAccent,
  scrim: 'rgba(15, 23, 42, 0.45)',
  shadow: '0 10px 20px rgba(15, 23, 42, 0.07)',
  shadowOverMap: '0 8px 18px rgba(15, 23, 42, 0.14)',
  tones: {
    neutral: { ink: '#475569', fill: '#F1F5F9' },
    accent: { ink: light.onTint, fill: light.tint },
    warning: { ink: '#92400E', fill: '#FEF3C7' },
    danger: { ink: '#B91C1C', fill: '#FEE2E2' },
    hint: { ink: '#5B21B6', fill: '#EDE9FE' },
  },
};

export const darkColors: ThemeColors = {
  canvas: [dark.canvas, dark.canvasEnd],
  card: '#161F33',
  hairline: '#2A3650',
  outline: '#71819B',
  ink: '#F1F5F9',
  inkSoft: '#B3C0D3',
  accent: dark.accent,
  button: [dark.accent, dark.accentEnd],
  onButton: dark.onAccent,
  scrim: 'rgba(2, 6, 15, 0.7)',
  shadow: '0 10px 20px rgba(0, 0, 0, 0.25)',
  shadowOverMap: '0 8px 18px rgba(0, 0, 0, 0.45)',
  tones: {
    neutral: { ink: '#CBD5E1', fill: '#253049' },
    accent: { ink: dark.onTint, fill: dark.tint },
    warning: { ink: '#FCD34D', fill: '#43310F' },
    danger: { ink: '#FCA5A5', fill: '#4A1A22' },
    hint: { ink: '#D4C8FF', fill: '#33275F' },
  },
};

/** The same in both themes: a scanner needs black on white, and a line's colour never changes. */
export const fixedColors = { black: '#000000', white: '#FFFFFF' } as const;

export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}
