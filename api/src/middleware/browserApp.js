import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

const root = fileURLToPath(new URL('../../../dist', import.meta.url));

/** Serves the built app. Any address that is not a file is one of its screens. */
export const browserApp = () => {
  const files = expressStaticGzip(root, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      // The page itself is never stored, so that Back cannot bring a signed-in screen out of the browser's page cache.
      setHeaders: (response, file) => response.set('Cache-Control', file.includes('index.html') ? 'no-store' : 'public, max-age=31536000, immutable'),
    },
  });
  return Router()
    .use(files)
    .get(/^\/(?!assets\/)/, (request, response, next) => {
      request.url = '/index.html';
      files(request, response, next);
    });
};
