import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONT_FILES = {
  ...Ionicons.font,
  'Pretendard-Regular': require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  'Pretendard-Bold': require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
};

/** Loads the fonts. False until text can be drawn, since a phone would keep the system's font. */
export function useAppFonts(): boolean {
  return useFonts(FONT_FILES).some(Boolean);
}

export const FONT_FAMILIES = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };

/** A phone scales text by itself, so sizes are given to it unscaled. */
export const BROWSER_TEXT_SCALE = 1;
