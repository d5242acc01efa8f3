import { Logger as WorkerLogger, parseCronItems, run, runMigrations } from 'graphile-worker';
import type { Runner, Task as WorkerTask } from 'graphile-worker';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { Logger } from '../logger';
import type { Task } from './task';

const SHARED_CONCURRENCY = 4;

/** graphile-worker's "info" has a line for every completed job. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

export interface JobRunner {
  /** Waits for the running jobs. */
  stop(): Promise<void>;
}

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

function bindTask(dependencies: Dependencies, task: Task): WorkerTask {
  return async (payload, { job }) => {
    try {
      await task.run(dependencies, payload, job.attempts);
    } catch (err) {
      dependencies.logger.error({ err, task: task.name, jobId: job.id }, 'Job failed');
      // graphile-worker logs and stores the message, which in `err` can hold SQL parameters.
      throw new Error(`See the "Job failed" log entry with jobId=${job.id}`);
    }
  };
}

export function migrateJobSchema(database: Database, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
}

function startRunner(
  dependencies: Dependencies,
  tasks: Task[],
  concurrency: number,
): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));
  return run({
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    concurrency,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks.map((task) => [task.name, bindTask(dependencies, task)])),
    parsedCronItems: parseCronItems(cronItems),
  });
}

export async function startJobRunner(
  dependencies: Dependencies,
  tasks: Task[],
): Promise<JobRunner> {
  const runners: Runner[] = [];
  async function stopRunners(): Promise<void> {
    await Promise.all(runners.map((runner) => runner.stop()));
  }

  try {
    const sharedTasks = tasks.filter((task) => !task.dedicatedConcurrency);
    runners.push(await startRunner(dependencies, sharedTasks, SHARED_CONCURRENCY));
    for (const task of tasks) {
      if (!task.dedicatedConcurrency) continue;
      runners.push(await startRunner(dependencies, [task], task.dedicatedConcurrency));
    }
  } catch (error) {
    await stopRunners();
    throw error;
  }
  return { stop: stopRunners };
}
