import type { Request, RequestHandler } from 'express';
import type { Logger } from '../logger';
import { getRequestId } from './requestId';

/** Returns the matched pattern, such as `/documents/:id`, or undefined if no route matched. */
export function getRoutePattern(request: Request): string | undefined {
  return request.route?.path.toString();
}

/** Logs each request by its route pattern. URLs can hold sign-in codes and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('close', () => {
      logger.info(
        {
          requestId: getRequestId(response),
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'Request completed' : 'Request aborted',
      );
    });
    next();
  };
}
