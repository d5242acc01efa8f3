import { setMaxListeners } from 'node:events';
import { parseCronItems, runMigrations, type Task as WorkerTask } from 'graphile-worker';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { Logger } from '../logger';
import { runHeartbeatLoop } from './heartbeat';
import { createWorkerLogger, superviseJobPool } from './jobPool';
import { runJob } from './runJob';
import type { Task } from './task';

const SHARED_CONCURRENCY = 4;

export interface JobRunner {
  /** Aborts the running jobs' `shutdownSignal` and waits for them. */
  stop(): Promise<void>;
}

interface TaskGroup {
  tasks: Task[];
  concurrency: number;
}

export function migrateJobSchema(database: Database, logger: Logger): Promise<void> {
  return runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
}

function groupTasksByPool(tasks: Task[]): TaskGroup[] {
  const groups = tasks.flatMap((task) =>
    task.dedicatedConcurrency ? [{ tasks: [task], concurrency: task.dedicatedConcurrency }] : [],
  );
  const sharedTasks = tasks.filter((task) => !task.dedicatedConcurrency);
  if (sharedTasks.length > 0) groups.push({ tasks: sharedTasks, concurrency: SHARED_CONCURRENCY });
  return groups;
}

export function startJobRunner(dependencies: Dependencies, tasks: Task[]): JobRunner {
  const shutdownController = new AbortController();
  const heartbeatController = new AbortController();
  const poolIdsByRunningJob = new Map<Promise<void>, string>();
  // Every pool and running job listens, which can exceed Node's warning threshold.
  setMaxListeners(Infinity, shutdownController.signal);

  function bindTask(task: Task): WorkerTask {
    return (_payload, { job }) => {
      const runningJob = runJob(dependencies, task, job, shutdownController.signal);
      poolIdsByRunningJob.set(runningJob, job.locked_by as string);
      return runningJob.finally(() => poolIdsByRunningJob.delete(runningJob));
    };
  }

  function runTaskGroup(group: TaskGroup): Promise<void> {
    const options = {
      concurrency: group.concurrency,
      taskList: Object.fromEntries(group.tasks.map((task) => [task.name, bindTask(task)])),
      parsedCronItems: parseCronItems(
        group.tasks.flatMap(({ name, cron }) => (cron ? [{ task: name, match: cron }] : [])),
      ),
    };
    return superviseJobPool(dependencies, options, shutdownController.signal);
  }

  const poolLoops = groupTasksByPool(tasks).map(runTaskGroup);
  const heartbeatLoop = runHeartbeatLoop(
    dependencies,
    () => [...poolIdsByRunningJob.values()],
    heartbeatController.signal,
  );
  return {
    async stop() {
      shutdownController.abort();
      await Promise.all(poolLoops);
      // A replaced pool's jobs can still be running.
      await Promise.allSettled(poolIdsByRunningJob.keys());
      heartbeatController.abort();
      await heartbeatLoop;
    },
  };
}
