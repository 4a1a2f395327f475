import { Router } from 'express';
import { OFFICE_PANEL } from '../office/panel';
import { AGENCY } from '../railway/network';
import { RAILWAY_PANEL, RAILWAY_SCRIPT, RAILWAY_SCRIPT_PATH } from './railway-panel';

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 52rem; margin: auto; padding: 1.25rem; }
  section { margin-block: 1.25rem; padding: 0 1.25rem 1.25rem; border: 1px solid #8886; border-radius: 16px; }
  form { display: flex; flex-wrap: wrap; align-items: end; gap: .75rem; margin-block: .75rem; }
  label { display: grid; max-width: 100%; font-size: .875rem; }
  input, select, button { min-height: 44px; max-width: 100%; box-sizing: border-box; padding: 0 .75rem; font: inherit; }
  label:has([type='checkbox']) { display: flex; align-items: center; gap: .5rem; }
  button { border: 0; border-radius: 12px; background: #0f766e; color: #fff; cursor: pointer; }
  output, pre { display: block; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Stand-in controls</title>
<style>${STYLE}</style>
<h1>Stand-in controls</h1>
<p>${AGENCY} and its ticket office are made up. <a href="/">Open the app</a>.</p>
${OFFICE_PANEL}
${RAILWAY_PANEL}
</html>`;

/** The page that drives the stand-in's controls by hand. */
export function controlPage(): Router {
  return Router()
    .get('/stand-in', (_request, response) => response.type('html').send(PAGE))
    .get(RAILWAY_SCRIPT_PATH, (_request, response) => response.type('js').send(RAILWAY_SCRIPT));
}
