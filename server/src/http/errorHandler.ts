import type { ErrorRequestHandler } from 'express';
import { getSqlState } from '../db/errors';
import type { Logger } from '../logger';
import { DamagedFileError } from '../storage/fileCipher';
import { ObjectNotFoundError } from '../storage/objectStore';
import { ApiError } from './apiError';
import { convertOutageError } from './outageErrors';
import { getRequestId } from './requestId';
import { getRoutePattern } from './requestLogger';

/** The SQLSTATEs with which PostgreSQL rejects U+0000 in `text` and in `jsonb`. */
const INVALID_CHARACTER_STATES = new Set<string | undefined>(['22021', '22P05']);

/** Headers that a handler may have set for the response that it then failed to send. */
const CONTENT_HEADERS = ['Content-Type', 'Content-Disposition', 'Content-Encoding', 'ETag'];

const RETRY_AFTER_SECONDS = 5;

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
  if (error instanceof DamagedFileError || error instanceof ObjectNotFoundError) {
    return new ApiError('stored_file_damaged');
  }
  return convertOutageError(error) ?? new ApiError('internal_error');
}

export function rejectUnknownRoute(): never {
  throw new ApiError('route_not_found');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const apiError = convertToApiError(error);
    const isClientDisconnect =
      response.destroyed && ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE'].includes(error?.code);
    const isServerFailure = apiError.status >= 500 && !(error instanceof ApiError);
    if (isServerFailure && !isClientDisconnect) {
      const requestId = getRequestId(response);
      const route = getRoutePattern(request);
      logger.error({ err: error, requestId, method: request.method, route }, 'Request failed');
    }
    if (response.headersSent) {
      // Closing the socket tells the client that the body is incomplete.
      response.destroy();
      return;
    }
    CONTENT_HEADERS.forEach((headerName) => response.removeHeader(headerName));
    if (apiError.status === 503) response.set('Retry-After', String(RETRY_AFTER_SECONDS));
    response.status(apiError.status).set('Cache-Control', 'no-store').json(apiError.body);
  };
}
