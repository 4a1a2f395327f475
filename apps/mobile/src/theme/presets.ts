import { useWindowDimensions, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE, FAMILIES } from './typeface';

function preset(size: number, line: number, weight: keyof typeof FAMILIES): TextStyle {
  return {
    fontFamily: FAMILIES[weight],
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: line * BROWSER_TEXT_SCALE,
  };
}

export const presets = {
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

export type Preset = keyof typeof presets;

/** True when text is too large for the screen's width to keep things side by side. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * BROWSER_TEXT_SCALE) < 300;
}
