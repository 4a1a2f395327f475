export const FONT_FILES = {
  'Pretendard-Regular': require('pretendard-std/dist/web/static/woff2/PretendardStd-Regular.woff2'),
  'Pretendard-Bold': require('pretendard-std/dist/web/static/woff2/PretendardStd-Bold.woff2'),
};

export const FAMILIES = {
  regular: 'Pretendard-Regular, system-ui, sans-serif',
  bold: 'Pretendard-Bold, system-ui, sans-serif',
};

/** Pixel sizes ignore the browser's text size setting, so the presets apply it themselves. */
export const BROWSER_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
