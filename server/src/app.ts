import compression from 'compression';
import express, { type Express } from 'express';
import type { Dependencies } from './dependencies';
import { createAppLinksRouter } from './http/appLinks';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler';
import { createIdleTimeout } from './http/idleTimeout';
import { assignRequestId } from './http/requestId';
import { createRequestLogger } from './http/requestLogger';
import { createApiRouter } from './http/router';
import { createSecurityHeaders } from './http/securityHeaders';
import { createWebClientRouter } from './http/webClient';
import { createOpenApiRouter } from './openapi/router';
import { routes } from './routes';

/** Allows for a request that waits behind others for a decoder worker. */
const IDLE_TIMEOUT_MS = 5 * 60_000;
/** A smaller body fits in a few packets, so compressing it only adds latency. */
const COMPRESSION_THRESHOLD_BYTES = 4096;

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
  app.use(assignRequestId);
  app.use(createRequestLogger(logger));
  app.use(createIdleTimeout(IDLE_TIMEOUT_MS));
  app.use(createSecurityHeaders(settings));
  app.use(compression({ threshold: COMPRESSION_THRESHOLD_BYTES }));
  app.use(createApiRouter(dependencies, routes));
  app.use(createOpenApiRouter(settings));
  app.use(createAppLinksRouter(settings));
  if (webRoot) {
    app.use(createWebClientRouter(webRoot));
  }
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
