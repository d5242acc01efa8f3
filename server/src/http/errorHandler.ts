import type { ErrorRequestHandler } from 'express';
import { getSqlState } from '../db/errors';
import type { Logger } from '../logger';
import { ApiError } from './apiError';
import { getRoutePattern } from './requestLogger';

/** The SQLSTATEs with which PostgreSQL rejects U+0000 in `text` and in `jsonb`. */
const INVALID_CHARACTER_STATES = new Set<string | undefined>(['22021', '22P05']);

/** Headers that a handler may have set for the response that it then failed to send. */
const CONTENT_HEADERS = ['Content-Type', 'Content-Disposition', 'Content-Encoding', 'ETag'];

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express throws this, with a `status`, for a path parameter with invalid percent-encoding.
  if (error instanceof URIError && 'status' in error) {
    return new ApiError('forbidden');
  }
  // Express's middleware sets `expose` on client errors, such as an unsatisfiable Range.
  if (error instanceof Error && 'expose' in error && error.expose) {
    return new ApiError('invalid_request');
  }
  if (INVALID_CHARACTER_STATES.has(getSqlState(error))) {
    return new ApiError('invalid_request', {
      message: "This text has a character that can't be saved.",
    });
  }
  return new ApiError('internal_error');
}

export function rejectUnknownRoute(): never {
  throw new ApiError('route_not_found');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const apiError = convertToApiError(error);
    const isClientDisconnect =
      response.destroyed && ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'].includes(error?.code);
    if (apiError.code === 'internal_error' && !isClientDisconnect) {
      const route = getRoutePattern(request);
      logger.error({ err: error, method: request.method, route }, 'Request failed');
    }
    if (response.headersSent) {
      // Closing the socket tells the client that the body is incomplete.
      response.destroy();
      return;
    }
    CONTENT_HEADERS.forEach((headerName) => response.removeHeader(headerName));
    response.status(apiError.status).set('Cache-Control', 'no-store').json(apiError.body);
  };
}
