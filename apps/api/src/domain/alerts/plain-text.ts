import { compile } from 'html-to-text';

const MAX_MARKUP_CHARS = 20_000;

const withoutMarkup = compile({
  wordwrap: false,
  preserveNewlines: true,
  limits: { maxDepth: 30 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...['img', 'script', 'style'].map((selector) => ({ selector, format: 'skip' })),
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'tr'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** An operator's text with its tags removed and its entities decoded. Line breaks stay. */
export function htmlToPlainText(markup: string): string {
  return withoutMarkup(markup.slice(0, MAX_MARKUP_CHARS))
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
