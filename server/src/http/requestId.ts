import { randomUUID } from 'node:crypto';
import type { RequestHandler, Response } from 'express';

const HEADER_NAME = 'X-Request-Id';

/** Ignores an id in the request's headers, so that a client cannot write text to the log. */
export const assignRequestId: RequestHandler = (_request, response, next) => {
  response.set(HEADER_NAME, randomUUID());
  next();
};

export function getRequestId(response: Response): string | undefined {
  return response.get(HEADER_NAME);
}
