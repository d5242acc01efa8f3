import { setTimeout as delay } from 'node:timers/promises';
import { ERROR_DEFINITIONS } from '@drawerful/contract';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { accountRoutes } from './accountRoutes';
import { cabinetRoutes } from './cabinetRoutes';
import { documentRoutes } from './documentRoutes';
import { lockRoutes } from './lockRoutes';
import { reviewRoutes } from './reviewRoutes';
import { FakeApiError } from './route';
import { searchRoutes } from './searchRoutes';
import type { Store } from './store';
import { suggestionRoutes } from './suggestionRoutes';

const ROUTES = [
  ...accountRoutes,
  ...cabinetRoutes,
  ...documentRoutes,
  ...lockRoutes,
  ...reviewRoutes,
  ...searchRoutes,
  ...suggestionRoutes,
];

/** Fault injection. A change applies to the next request. */
export interface Switches {
  delayMs: number;
  /** Treats every token as expired, so a non-public endpoint answers 401. */
  isUnauthenticated: boolean;
  /** An endpoint answers 403, without `delayMs`, when its `id` parameter is one of these. */
  forbiddenIds: string[];
  /** Closes each connection without a response. */
  isOffline: boolean;
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (!(error instanceof FakeApiError)) return next(error);
  const { status, message } = ERROR_DEFINITIONS[error.code];
  response.status(status).json({ code: error.code, message });
};

export function createApp(store: Store, switches: Switches): Express {
  const app = express();
  app.use(express.json(), express.raw());
  app.use((request, _response, next) => {
    if (switches.isOffline) request.socket.destroy();
    else next();
  });

  for (const { endpoint, handleRequest } of ROUTES) {
    app[endpoint.method](endpoint.path, async (request, response) => {
      if (switches.forbiddenIds.some((id) => id === request.params.id)) {
        throw new FakeApiError('forbidden');
      }
      await delay(switches.delayMs, undefined, { ref: false });
      const authorization = switches.isUnauthenticated ? undefined : request.get('Authorization');
      const body = handleRequest(store, authorization?.replace('Bearer ', '') ?? '', request);
      response.status(endpoint.status ?? 200).json(body);
    });
  }

  app.use(sendError);
  return app;
}
