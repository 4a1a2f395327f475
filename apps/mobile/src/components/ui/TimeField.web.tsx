import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, space } from '@/theme/scales';
import { textPresets } from '@/theme/typography';
import type { TimeFieldProps } from './TimeField';

export function TimeField({ label, value, onChange }: TimeFieldProps): ReactElement {
  const { card, ink, outline } = useThemeColors();
  const { fontFamily, fontSize } = textPresets.captionStrong;
  return (
    <input
      type="time"
      required
      aria-label={label}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        fontFamily,
        fontSize,
        color: ink,
        colorScheme: useColorScheme() ?? undefined,
        background: card,
        border: `1px solid ${outline}`,
        borderRadius: radii.md,
        boxSizing: 'border-box',
        minHeight: MIN_TOUCH_SIZE,
        paddingInline: space.md,
      }}
    />
  );
}
