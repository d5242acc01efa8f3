import { ApiError, getErrorMessage } from '../../api/errors';
import { FileRefusedError } from '../fileIntake';
import type { UploadFailure, UploadJob } from './uploadJob';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000] as const;

const PERMANENT_STATUSES = [400, 409, 413, 415, 422];

function classifyError(error: unknown): UploadFailure {
  if (error instanceof FileRefusedError) return { kind: 'refused', message: error.message };
  if (error instanceof ApiError) {
    if (error.code === 'forbidden') {
      const message = "Where this was going isn't available anymore. Choose a new place for it.";
      return { kind: 'destination', message };
    }
    if (PERMANENT_STATUSES.includes(error.status))
      return { kind: 'refused', message: error.message };
  }
  return { kind: 'transient', message: getErrorMessage(error) };
}

/** Returns `job` after an attempt that threw `error`: queued with a backoff, or failed. */
export function applyFailure(job: UploadJob, error: unknown, fileKey?: string): UploadJob {
  const failure = { ...classifyError(error), fileKey };
  const delayMs = failure.kind === 'transient' ? RETRY_DELAYS_MS[job.attempts] : undefined;
  const attemptedJob = { ...job, failure, attempts: job.attempts + 1 };
  if (delayMs !== undefined) {
    return { ...attemptedJob, state: 'queued', nextAttemptAt: Date.now() + delayMs };
  }
  // A cancellation holds no pages, so there is nothing to keep for the user to retry.
  return { ...attemptedJob, state: job.operation === 'cancel' ? 'done' : 'failed' };
}

/** Returns the first unfailed job of each document, so that added pages keep their order. */
export function listRunnableJobs(jobs: readonly UploadJob[]): UploadJob[] {
  const jobsByDocumentId = new Map<string, UploadJob>();
  for (const job of jobs) {
    if (job.state !== 'failed' && !jobsByDocumentId.has(job.documentId)) {
      jobsByDocumentId.set(job.documentId, job);
    }
  }
  return [...jobsByDocumentId.values()];
}
