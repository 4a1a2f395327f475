export const FONT_FILES = {
  'Pretendard-Regular': require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
  'Pretendard-Bold': require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
};

export const FAMILIES = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' };

/** A phone scales text by itself, so sizes are given to it unscaled. */
export const BROWSER_TEXT_SCALE = 1;
