import { EventEmitter } from 'node:events';
import { Logger as WorkerLogger, run, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import type { Logger } from '../logger';
import { sleepUnlessAborted } from './sleep';

const RESTART_DELAY_MS = 2_000;

/** graphile-worker's "info" has a line for every completed job. */
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

type JobPoolOptions = Pick<RunnerOptions, 'concurrency' | 'taskList' | 'parsedCronItems'>;

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => logger[LOG_LEVELS[level]](message));
}

/** Runs a graphile-worker pool until `shutdownSignal` aborts or one of its own queries fails. */
async function runJobPool(
  { database, logger }: Dependencies,
  options: JobPoolOptions,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const events = new EventEmitter();
  const queryFailure = new Promise((resolve) => {
    events.once('worker:getJob:error', resolve).once('pool:fatalError', resolve);
  });
  const listenerController = new AbortController();
  const shutdown = new Promise((resolve) => {
    shutdownSignal.addEventListener('abort', resolve, { signal: listenerController.signal });
  });
  try {
    const runner = await run({
      ...options,
      pgPool: database.$client,
      logger: createWorkerLogger(logger),
      events,
      noHandleSignals: true,
      // Without batching, a failure to store a job's outcome is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await Promise.race([shutdown, queryFailure, runner.promise]);
    // After a failed batch, `stop` may never settle.
    await Promise.race([queryFailure, runner.stop()]);
  } finally {
    listenerController.abort();
  }
}

/**
 * Keeps a pool running until `shutdownSignal` aborts. A failed query can leave a job locked by a
 * pool that is not running it. That pool is replaced, so its heartbeat expires and frees the job.
 */
export async function superviseJobPool(
  dependencies: Dependencies,
  options: JobPoolOptions,
  shutdownSignal: AbortSignal,
): Promise<void> {
  while (!shutdownSignal.aborted) {
    try {
      await runJobPool(dependencies, options, shutdownSignal);
    } catch (err) {
      dependencies.logger.error({ err }, 'Job pool failed');
    }
    await sleepUnlessAborted(RESTART_DELAY_MS, shutdownSignal);
  }
}
