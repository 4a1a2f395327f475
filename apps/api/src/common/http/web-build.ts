import { resolve } from 'node:path';
import express, { Router } from 'express';

const API_PATH = /^\/(v1|health|ready)(\/|$)/;

/** Serves the app's web build. Any page address gets the one HTML file, which routes by itself. */
export function serveWebBuild(folder: string): Router {
  const root = resolve(folder);
  return Router()
    .use(
      express.static(root, {
        dotfiles: 'allow',
        setHeaders: (response, path): void => {
          const hashed = /[.-][0-9a-f]{32}\b/.test(path);
          response.setHeader('cache-control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
        },
      }),
    )
    .use((request, response, next) => {
      const wantsPage = request.method === 'GET' && request.get('accept')?.includes('text/html');
      if (!wantsPage || API_PATH.test(request.path)) return next();
      response.set('cache-control', 'no-cache').sendFile('index.html', { root });
    });
}
