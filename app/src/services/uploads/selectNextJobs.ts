import { listRunnableJobs } from './retryPolicy';
import type { UploadJob } from './uploadJob';

/** Leaves two of a browser's six connections per host to the screens. */
const MAX_CONCURRENT_JOB_COUNT = 4;
/** Bandwidth limits larger files, so sending them together would only delay a new scan. */
export const MAX_CONCURRENT_BYTES = 8_000_000;

function limitConcurrentJobs(jobs: UploadJob[]): UploadJob[] {
  const selectedJobs: UploadJob[] = [];
  let byteCount = 0;
  for (const job of jobs.slice(0, MAX_CONCURRENT_JOB_COUNT)) {
    byteCount += job.files.reduce((total, file) => total + file.bytes, 0);
    if (selectedJobs.length > 0 && byteCount > MAX_CONCURRENT_BYTES) break;
    selectedJobs.push(job);
  }
  return selectedJobs;
}

/**
 * Returns the due jobs to run next, concurrently. `jobs` must be in `sequence` order. A job without
 * an `importId`, such as a scan, runs first and alone, which keeps the order of a stack. The newest
 * import is next, so that a dropped file does not wait for a tree.
 */
export function selectNextJobs(jobs: readonly UploadJob[], now: number): UploadJob[] {
  const dueJobs = listRunnableJobs(jobs).filter((job) => job.nextAttemptAt <= now);
  const priorityJob = dueJobs.find((job) => job.importId === undefined);
  if (priorityJob) return [priorityJob];

  const newestImportId = dueJobs[dueJobs.length - 1]?.importId;
  return limitConcurrentJobs(dueJobs.filter((job) => job.importId === newestImportId));
}
