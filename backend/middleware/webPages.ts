import { resolve } from 'node:path';
import express, { Router } from 'express';

/** Serves a built single-page site: its files, and its index for any page that a browser opens. */
export function webPages(directory: string): Router {
  const root = resolve(directory);
  return Router()
    .use(
      express.static(root, {
        setHeaders: (res, path) => {
          const namedByContent = /[\\/](assets|_expo)[\\/]/.test(path.slice(root.length));
          res.setHeader('Cache-Control', namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache');
        },
      }),
    )
    .get('/{*page}', (req, res, next) => {
      if (req.headers.accept?.includes('text/html')) res.sendFile('index.html', { root });
      else next();
    });
}
