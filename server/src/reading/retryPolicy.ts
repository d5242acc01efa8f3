import { isDatabaseOutage } from '../db/errors';
import { WorkerOperationError } from '../pages/decoder/workerPool';
import { StoreUnavailableError } from '../storage/objectStore';

/** A reader process can also exit for reasons other than its page, such as a shutdown signal. */
const MAX_WORKER_ATTEMPTS = 3;
/** With the job queue's backoff, these leave over a day to restore a missing original. */
const MAX_STORAGE_ATTEMPTS = 15;

/** True if a job that failed to read its pages with `error` should run again. */
export function shouldRetry(error: unknown, attemptNumber: number): boolean {
  if (isDatabaseOutage(error) || error instanceof StoreUnavailableError) return true;
  const isWorkerError = error instanceof WorkerOperationError;
  return attemptNumber < (isWorkerError ? MAX_WORKER_ATTEMPTS : MAX_STORAGE_ATTEMPTS);
}
