import type { RequestHandler } from 'express';

/**
 * Closes a connection that transfers no byte for `timeoutMs` during a request. Node's
 * `requestTimeout` does not cover the response, so a stalled download would keep its file open.
 */
export function createIdleTimeout(timeoutMs: number): RequestHandler {
  return (_request, response, next) => {
    response.setTimeout(timeoutMs, () => response.destroy());
    next();
  };
}
