import type { shareText as phoneShareText } from './shareText';

/** Many browsers have no share sheet, so the text is saved as a file. */
export const shareText: typeof phoneShareText = async (text, fileName) => {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = fileName;
  link.click();
};
