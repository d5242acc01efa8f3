import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/types';
import { defineTask, type Task } from '../jobs/task';
import { ocrTask } from './ocrTask';
import { READING_TIMEOUT_MS } from './pageReader';
import { textLayerTask } from './textLayerTask';

/** No live server holds a reading job this long. */
const ABANDONED_LOCK_AGE_MS = 5 * READING_TIMEOUT_MS;

/**
 * Frees the reading jobs of a killed server, which would otherwise stay locked for four hours.
 * Reading has job workers of its own, so no other job is affected. If a freed job was still running
 * on another server, its page is read twice and stored once.
 */
export async function unlockReadingJobs(executor: QueryExecutor, minLockAgeMs = 0): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select distinct locked_by from graphile_worker.jobs
      where task_identifier in (${textLayerTask.name}, ${ocrTask.name})
        and locked_at <= now() - ${minLockAgeMs} * interval '1 millisecond'
    ))
  `);
}

const unlockAbandonedJobsTask = defineTask({
  name: 'unlock_abandoned_reading_jobs',
  cron: '*/10 * * * *',
  run: ({ database }) => unlockReadingJobs(database, ABANDONED_LOCK_AGE_MS),
});

export const readingTasks: Task[] = [textLayerTask, ocrTask, unlockAbandonedJobsTask];
