import type { Job } from 'graphile-worker';
import { isDatabaseOutage } from '../db/errors';
import type { Dependencies } from '../dependencies';
import { StoreUnavailableError } from '../storage/objectStore';
import { sleepUnlessAborted } from './sleep';
import { enqueueJob, type Task } from './task';

const DATABASE_RETRY_DELAY_MS = 2_000;
const STORE_RETRY_DELAY_MS = 60_000;

/** Runs one attempt of `job`. An outage of the database or the object store does not fail it. */
export async function runJob(
  dependencies: Dependencies,
  task: Task,
  job: Job,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { database, logger } = dependencies;
  do {
    try {
      return await task.run(dependencies, job.payload, job.attempts, shutdownSignal);
    } catch (err) {
      logger.error({ err, task: task.name, jobId: job.id }, 'Job failed');
      // A cron task needs no replacement, because its schedule adds one.
      if (err instanceof StoreUnavailableError && !task.cron) {
        return enqueueJob(database, task, job.payload, {
          priority: job.priority,
          maxAttempts: job.max_attempts,
          runAt: new Date(Date.now() + STORE_RETRY_DELAY_MS),
        });
      }
      if (!isDatabaseOutage(err)) break;
    }
    await sleepUnlessAborted(DATABASE_RETRY_DELAY_MS, shutdownSignal);
  } while (!shutdownSignal.aborted);
  // graphile-worker logs and stores the message, which in the task's error can hold SQL parameters.
  throw new Error(`See the "Job failed" log entry with jobId=${job.id}`);
}
