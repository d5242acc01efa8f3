import { sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';

/** A kind of background job. `run` must be idempotent, because a failed job is retried. */
export interface Task<Payload = unknown> {
  name: string;
  /** A five-field cron expression, in UTC. */
  cron?: string;
  /** Gives the task this many job slots of its own, so it neither delays nor waits for others. */
  dedicatedConcurrency?: number;
  /** `attemptNumber` starts at 1. A long job should throw once `shutdownSignal` aborts. */
  run(
    dependencies: Dependencies,
    payload: Payload,
    attemptNumber: number,
    shutdownSignal: AbortSignal,
  ): Promise<void>;
}

export interface JobOptions {
  /** Lower values run first. Defaults to 0. */
  priority?: number;
  runAt?: Date;
  /** Replaces a pending job that has the same key. */
  jobKey?: string;
  /** Defaults to 25. */
  maxAttempts?: number;
}

export function defineTask<Payload = void>(task: Task<Payload>): Task<Payload> {
  return task;
}

const getAddJobQuery = memoizePreparedQuery((executor) =>
  executor.select({ id: sql`id` }).from(sql`graphile_worker.add_job(
    identifier => ${sql.placeholder('taskName')},
    payload => ${sql.placeholder('payloadJson')},
    priority => ${sql.placeholder('priority')},
    run_at => ${sql.placeholder('runAt')},
    job_key => ${sql.placeholder('jobKey')},
    max_attempts => ${sql.placeholder('maxAttempts')}
  )`),
);

/** Adds a job. If `executor` is a transaction, the job exists only once that commits. */
export async function enqueueJob<Payload>(
  executor: QueryExecutor,
  task: Task<Payload>,
  payload: Payload,
  { priority, runAt, jobKey, maxAttempts }: JobOptions = {},
): Promise<void> {
  await getAddJobQuery(executor).execute({
    taskName: task.name,
    payloadJson: JSON.stringify(payload ?? {}),
    priority,
    runAt,
    jobKey,
    maxAttempts,
  });
}
