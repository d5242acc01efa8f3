import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { createAppLinksRouter } from './http/appLinks';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createApiRouter } from './http/router';
import { createSecurityHeaders } from './http/securityHeaders';
import { createWebClientRouter } from './http/webClient';
import { routes } from './routes';

export interface AppOptions {
  /** The directory of the built browser client. Without it, only the API is served. */
  webRoot?: string;
}

export function createApp(dependencies: Dependencies, { webRoot }: AppOptions = {}): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  // JSON responses are never cached, so hashing each body for an ETag is wasted work.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(createSecurityHeaders(settings));
  app.use(createApiRouter(dependencies, routes));
  app.use(createAppLinksRouter(settings));
  if (webRoot) {
    app.use(createWebClientRouter(webRoot));
  }
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
