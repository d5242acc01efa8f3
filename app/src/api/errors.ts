import { ERROR_DEFINITIONS } from '@drawerful/contract';
import type { ErrorCode, ErrorResponse } from '@drawerful/contract';

/** The server answered with an error status. `message` is user-facing. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly nextIndex: number | undefined;
  readonly gainingMembers: ErrorResponse['gainingMembers'];

  constructor(status: number, response: ErrorResponse) {
    super(response.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = response.code;
    this.nextIndex = response.nextIndex;
    this.gainingMembers = response.gainingMembers;
  }
}

/** No response arrived: the device is offline, the server is down or the request timed out. */
export class NetworkError extends Error {
  constructor() {
    super("Can't reach Drawerful. Check your connection and try again.");
    this.name = 'NetworkError';
  }
}

const FALLBACK_CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  413: 'request_too_large',
  429: 'rate_limited',
};

function isErrorResponse(body: unknown): body is ErrorResponse {
  const { code, message } = (body ?? {}) as Partial<ErrorResponse>;
  return typeof message === 'string' && Object.keys(ERROR_DEFINITIONS).includes(String(code));
}

/** Builds an `ApiError` from a parsed `body`, or from `status` alone if a proxy wrote the body. */
export function createApiError(status: number, body: unknown): ApiError {
  if (isErrorResponse(body)) return new ApiError(status, body);
  const code = FALLBACK_CODES_BY_STATUS[status] ?? 'service_unavailable';
  return new ApiError(status, { code, message: ERROR_DEFINITIONS[code].message });
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Returns user-facing text for any thrown value. */
export function getErrorMessage(error: unknown): string {
  const isUserFacing = error instanceof ApiError || error instanceof NetworkError;
  return isUserFacing ? error.message : 'Something went wrong. Try again.';
}
