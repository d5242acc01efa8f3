import { hasErrorCode } from '../../api/errors';
import type { CollectionCache } from '../records/collectionCache';
import { resumeFailedJobs } from './resumeFailedJobs';
import { listRunnableJobs, RETRY_DELAYS_MS } from './retryPolicy';
import { runJob, type UploadDependencies } from './runJob';
import { selectNextJobs } from './selectNextJobs';
import { JOB_COLLECTION, type UploadJob } from './uploadJob';

/** Only the holder of this lock uploads, so two tabs never send the same job. */
export const WORKER_LOCK = 'uploadWorker';

export interface UploadWorker {
  /** Runs jobs as they become due, until `stop` is called or the server answers 401. */
  start(): void;
  /** Aborts the current upload without counting an attempt. */
  stop(): void;
  /** Runs jobs until none is due. A headless task calls this without `start`. */
  runDueJobs(signal: AbortSignal): Promise<void>;
  /** Requeues transiently failed jobs if the server responds. `start` and reconnection do too. */
  resumeFailedJobs(): Promise<void>;
}

export interface WorkerOptions extends UploadDependencies {
  jobCache: CollectionCache<UploadJob>;
  /** `fraction` is null once the attempt has ended. */
  onProgress(localId: string, fraction: number | null): void;
  onUnauthenticated?(): void;
}

export function createUploadWorker(options: WorkerOptions): UploadWorker {
  const { jobCache, network, records } = options;
  let subscriptions: (() => void)[] | null = null;
  let activeRun: AbortController | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function loadNextJobs(): Promise<UploadJob[]> {
    const cachedJobs = selectNextJobs(jobCache.getSnapshot() ?? [], Date.now());
    // The cache can lag behind another tab's commits, so the stored records decide.
    const storedJobs = await Promise.all(
      cachedJobs.map(({ localId }) => records.getRecord<UploadJob>(JOB_COLLECTION, localId)),
    );
    return storedJobs
      .filter((job) => job !== null)
      .filter((job) => job.state !== 'failed' && job.nextAttemptAt <= Date.now());
  }

  /** Settles only after every job has, so that none is still running when the lock is released. */
  async function runConcurrently(jobs: UploadJob[], signal: AbortSignal): Promise<void> {
    const results = await Promise.allSettled(
      jobs.map((job) =>
        runJob(options, job, {
          signal,
          onProgress: (fraction) => options.onProgress(job.localId, fraction),
        }).finally(() => options.onProgress(job.localId, null)),
      ),
    );
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw rejection.reason;
  }

  async function runDueJobs(signal: AbortSignal): Promise<void> {
    await jobCache.open();
    await records.runExclusive(WORKER_LOCK, async () => {
      while (network.isOnline() && !signal.aborted) {
        const jobs = await loadNextJobs();
        if (jobs.length === 0) return;
        await runConcurrently(jobs, signal);
      }
    });
  }

  function scheduleRun(minimumDelayMs = 0): void {
    clearTimeout(timer);
    if (!subscriptions || activeRun) return;

    const jobs = jobCache.getSnapshot();
    // Before the first load a run is due even when offline, because it loads the jobs.
    const dueTimes = jobs ? listRunnableJobs(jobs).map((job) => job.nextAttemptAt) : [0];
    if (dueTimes.length === 0 || (jobs && !network.isOnline())) return;
    timer = setTimeout(handleTimer, Math.max(minimumDelayMs, Math.min(...dueTimes) - Date.now()));
  }

  async function handleTimer(): Promise<void> {
    let minimumDelayMs = 0;
    activeRun = new AbortController();
    try {
      await runDueJobs(activeRun.signal);
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated')) {
        stop();
        options.onUnauthenticated?.();
      }
      // Any other rejection is a storage failure, such as a full disk, which may clear up.
      minimumDelayMs = RETRY_DELAYS_MS[0];
    }
    activeRun = null;
    scheduleRun(minimumDelayMs);
  }

  function handleNetworkChange(isOnline: boolean): void {
    if (isOnline) resumeFailedJobs(options).catch(console.warn);
    else activeRun?.abort();
    scheduleRun();
  }

  function start(): void {
    subscriptions ??= [jobCache.subscribe(scheduleRun), network.subscribe(handleNetworkChange)];
    resumeFailedJobs(options).catch(console.warn);
    scheduleRun();
  }

  function stop(): void {
    subscriptions?.forEach((unsubscribe) => unsubscribe());
    subscriptions = null;
    clearTimeout(timer);
    activeRun?.abort();
  }

  return { start, stop, runDueJobs, resumeFailedJobs: () => resumeFailedJobs(options) };
}
