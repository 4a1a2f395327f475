import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect } from 'react';

const FONT_FILES = {
  ...Ionicons.font,
  'Pretendard-Regular': require('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2'),
  'Pretendard-Bold': require('pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2'),
};

/** A browser swaps a font in when it arrives, so nothing waits and nothing is drawn again. */
export function useAppFonts(): boolean {
  useEffect(() => {
    for (const [family, url] of Object.entries(FONT_FILES)) {
      const display = family in Ionicons.font ? 'block' : 'swap';
      document.fonts.add(new FontFace(family, `url("${url}")`, { display }));
    }
  }, []);
  return true;
}

export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  bold: 'Pretendard-Bold, system-ui, sans-serif',
};

/** Pixel sizes ignore the browser's text size setting, so the presets apply it themselves. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
