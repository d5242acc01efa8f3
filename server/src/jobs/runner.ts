import { Logger as WorkerLogger, parseCronItems, run, runMigrations } from 'graphile-worker';
import type { Runner, Task as WorkerTask } from 'graphile-worker';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { Logger } from '../logger';
import type { Task } from './task';

const JOB_CONCURRENCY = 4;

/** graphile-worker's "info" has a line for every completed job. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

function bindTask(dependencies: Dependencies, task: Task): WorkerTask {
  return async (payload, { job }) => {
    try {
      await task.run(dependencies, payload);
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

export function startJobRunner(dependencies: Dependencies, tasks: Task[]): Promise<Runner> {
  const cronItems = tasks.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : []));
  return run({
    pgPool: dependencies.database.$client,
    logger: createWorkerLogger(dependencies.logger),
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(tasks.map((task) => [task.name, bindTask(dependencies, task)])),
    parsedCronItems: parseCronItems(cronItems),
  });
}
