import { isDatabaseOutage } from '../db/errors';
import { StoreUnavailableError } from '../storage/objectStore';
import { ApiError } from './apiError';

const DISK_FULL_CODES = new Set<unknown>(['ENOSPC', 'EDQUOT']);

function getOutageMessage(error: unknown): string | undefined {
  if (error instanceof StoreUnavailableError) {
    return "The server can't reach its file storage. Try again in a moment.";
  }
  if (error instanceof Error && 'code' in error && DISK_FULL_CODES.has(error.code)) {
    return "The server's disk is full. Ask whoever runs it to make room, then try again.";
  }
  if (isDatabaseOutage(error)) {
    return "The server can't use its database right now. Try again in a moment.";
  }
  return undefined;
}

/** Returns the 503 that names the outage behind `error`, or undefined for any other error. */
export function convertOutageError(error: unknown): ApiError | undefined {
  const message = getOutageMessage(error);
  return message === undefined ? undefined : new ApiError('service_unavailable', { message });
}
