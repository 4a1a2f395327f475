import { fixedColors, useThemeColors } from './colors';

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((at) => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG's contrast ratio between two `#RRGGBB` colours. */
export function contrastRatio(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** For an icon on an operator's colour: white where it reaches WCAG's 3:1, and otherwise black. */
export function readableColorOn(fill: string): string {
  return contrastRatio(fill, fixedColors.white) >= 3 ? fixedColors.white : fixedColors.black;
}

/** An operator's colour, or grey where it would vanish into a card, as GTFS's default white does. */
export function useLineColor(color: string | undefined): string {
  const { card, outline } = useThemeColors();
  return color && contrastRatio(color, card) >= 1.2 ? color : outline;
}
