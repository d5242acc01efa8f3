import { WorkerOperationError } from '../pages/decoder/workerPool';

/** A reader process can also exit for reasons other than its page, such as a shutdown signal. */
const MAX_WORKER_ATTEMPTS = 3;
/** With the job queue's backoff, these span a storage outage of more than a day. */
const MAX_STORAGE_ATTEMPTS = 15;

/** True if a job that failed to read its pages with `error` should run again. */
export function shouldRetry(error: unknown, attemptNumber: number): boolean {
  const isWorkerError = error instanceof WorkerOperationError;
  return attemptNumber < (isWorkerError ? MAX_WORKER_ATTEMPTS : MAX_STORAGE_ATTEMPTS);
}
