import { join } from 'node:path';
import escapeHtml from 'escape-html';
import express, { Router } from 'express';
import { DEFAULT_WEB_PAGES } from './page-content';

const LINKS = Object.entries(DEFAULT_WEB_PAGES).map(
  ([path, { title }]) => `<a href="${path}">${title}</a>`,
);

/** Serves the privacy, terms, support and account-deletion pages that the app stores ask for. */
export function servePages(supportEmail: string | undefined): Router {
  const address = supportEmail && escapeHtml(supportEmail);
  const contact = address
    ? `For questions, write to <a href="mailto:${address}">${address}</a>.`
    : 'For questions, use the contact on the app’s page in your app store.';
  const router = Router().use('/page-assets', express.static(join(__dirname, 'page-assets')));
  for (const [path, { title, body }] of Object.entries(DEFAULT_WEB_PAGES)) {
    const html = `<!doctype html>
      <html lang="en">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${title}</title>
      <link rel="stylesheet" href="/page-assets/page.css">
      <main><h1>${title}</h1>${body(contact)}</main>
      <nav>${LINKS.join('')}</nav>`;
    router.get(path, (_request, response) => response.send(html));
  }
  return router;
}
