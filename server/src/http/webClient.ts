import path from 'node:path';
import express, { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { rejectUnknownRoute } from './errorHandler';

/** Has no capture group, so Express decodes nothing and any path under /app matches. */
const SCREEN_PATH_PATTERN = /^\/app(?:\/|$)/;

/** Serves the browser client that is built in `webRoot` under /app. */
export function createWebClientRouter(webRoot: string): Router {
  const router = Router();
  router.get('/', (_request, response) => response.redirect('/app/'));
  // Asset names contain a content hash. A missing asset is a 404, never index.html.
  router.use(
    '/app/assets',
    expressStaticGzip(path.join(webRoot, 'assets'), {
      enableBrotli: true,
      orderPreference: ['br'],
      index: false,
      serveStatic: { immutable: true, maxAge: '1y' },
    }),
    rejectUnknownRoute,
  );
  // The worker's scope is the whole origin, so that it can answer `/` without a connection.
  router.get('/app/serviceWorker.js', (_request, response, next) => {
    response.set('Service-Worker-Allowed', '/');
    next();
  });
  router.use('/app', express.static(webRoot, { index: false, redirect: false }));
  router.get(SCREEN_PATH_PATTERN, (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webRoot });
  });
  return router;
}
