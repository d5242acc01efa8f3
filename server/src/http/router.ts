import { Router, type RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { authorizeRequest } from './authorization';
import { readJsonBody } from './jsonBody';
import { getRequestId } from './requestId';
import type { Route } from './route';
import { parseInput, parsePathParams } from './validation';

function createRequestHandler(dependencies: Dependencies, route: Route): RequestHandler {
  const { endpoint } = route;
  return async (request, response) => {
    response.set('Cache-Control', 'no-store');
    const caller = await authorizeRequest(dependencies, endpoint.access, request, response);
    const logger = dependencies.logger.child({ requestId: getRequestId(response) });
    const context = {
      dependencies: { ...dependencies, logger },
      session: caller.session,
      actor: caller.actor,
      params: endpoint.params && parsePathParams(endpoint.params, request.params),
      query: endpoint.query && parseInput(endpoint.query, request.query),
      headers: endpoint.headers && parseInput(endpoint.headers, request.headers),
      body: endpoint.body && parseInput(endpoint.body, await readJsonBody(request, response)),
      request,
      response,
    };
    response.status(endpoint.status ?? 200);
    // `defineRoute` has checked the handler against the schemas that produced `context`.
    const responseBody = await route.handler(context as never);

    if (endpoint.responseMediaType) {
      return;
    }
    if (responseBody === undefined) {
      response.end();
    } else {
      response.json(responseBody);
    }
  };
}

/** Mounts `routes`. Each request is authorized first, then validated, then handled. */
export function createApiRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    router[route.endpoint.method](route.endpoint.path, createRequestHandler(dependencies, route));
  }
  return router;
}
