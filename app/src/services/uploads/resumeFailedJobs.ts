import type { UploadDependencies } from './runJob';
import { buildPutJobChange, JOB_COLLECTION, type UploadJob } from './uploadJob';

/** True if `job` used up its attempts on the connection or the server, and was not refused. */
export function isResumableJob({ state, failure }: UploadJob): boolean {
  return state === 'failed' && failure?.kind === 'transient';
}

/**
 * Requeues the resumable jobs if the server confirms the session. They keep their `attempts`, so
 * the next error fails them again unless a confirmed file has reset the count.
 */
export async function resumeFailedJobs({
  network,
  records,
  transport,
}: UploadDependencies): Promise<void> {
  async function listResumableJobs(): Promise<UploadJob[]> {
    return (await records.listRecords<UploadJob>(JOB_COLLECTION)).filter(isResumableJob);
  }

  if (!network.isOnline() || (await listResumableJobs()).length === 0) return;
  try {
    await transport.verifySession();
  } catch {
    return;
  }

  // Listed again under the lock, because the user may have discarded a job during the request.
  await records.runExclusive(JOB_COLLECTION, async () => {
    const jobs = await listResumableJobs();
    await records.commit(
      jobs.map((job) =>
        buildPutJobChange({ ...job, state: 'queued', nextAttemptAt: 0, failure: null }),
      ),
    );
  });
}
