import os from 'node:os';
import { isDatabaseOutage } from '../db/errors';
import { WorkerOperationError, WorkerTimeoutError } from '../pages/decoder/workerProcesses';
import { StoreUnavailableError } from '../storage/objectStore';

/** A reader process can also exit for reasons other than its page, such as a shutdown signal. */
const MAX_WORKER_ATTEMPTS = 3;
/** With the job queue's backoff, these leave over a day to restore an original or free the CPU. */
const MAX_ATTEMPTS = 15;

/** A reader has the lowest priority, so it gets almost no CPU time while every core is busy. */
function isCpuStarvation(error: unknown): boolean {
  const [loadAverage = 0] = os.loadavg();
  return error instanceof WorkerTimeoutError && loadAverage > os.availableParallelism();
}

/** True if a job that failed to read its pages with `error` should run again. */
export function shouldRetry(error: unknown, attemptNumber: number): boolean {
  if (isDatabaseOutage(error) || error instanceof StoreUnavailableError) return true;
  const isWorkerFailure = error instanceof WorkerOperationError && !isCpuStarvation(error);
  return attemptNumber < (isWorkerFailure ? MAX_WORKER_ATTEMPTS : MAX_ATTEMPTS);
}
