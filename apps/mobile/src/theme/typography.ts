import { useWindowDimensions, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE, FONT_FAMILIES } from './fonts';

function preset(size: number, line: number, weight: keyof typeof FONT_FAMILIES): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: line * BROWSER_TEXT_SCALE,
  };
}

export const textPresets = {
  display: preset(34, 42, 'bold'),
  title: preset(26, 34, 'bold'),
  heading: preset(20, 28, 'bold'),
  subheading: preset(18, 26, 'bold'),
  body: preset(16, 24, 'regular'),
  bodyStrong: preset(16, 24, 'bold'),
  caption: preset(14, 20, 'regular'),
  captionStrong: preset(14, 20, 'bold'),
  small: preset(12, 18, 'bold'),
};

export type TextPreset = keyof typeof textPresets;

/** True when text is too large for the screen's width to keep things side by side. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_TEXT_SCALE) < 300;
}
