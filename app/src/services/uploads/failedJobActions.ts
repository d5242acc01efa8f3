import type { FileStorage } from '../../device/files';
import type { RecordChange } from '../../device/stores';
import { deleteFiles } from '../fileIntake';
import { buildDiscardChanges } from '../import/importRecord';
import type { RecordScope } from '../records/recordScope';
import { getNextSequence } from '../records/sequence';
import {
  buildCancelJob,
  buildCreateJob,
  buildDeleteJobChange,
  buildPutJobChange,
  findSkippableFile,
  INITIAL_ATTEMPT_STATE,
  JOB_COLLECTION,
  type UploadJob,
} from './uploadJob';

/** Each action is a no-op unless the job `localId` is still failed. */
export interface FailedJobActions {
  retryJob(localId: string): Promise<void>;
  /** Requeues the job as a new document in `folderId`; null is the Filing Basket. */
  redirectJob(localId: string, folderId: string | null): Promise<void>;
  /** Requeues the job without its refused file, which is kept in a failed job of its own. */
  skipRefusedFile(localId: string): Promise<void>;
  /** Deletes the job and its files. */
  discardJob(localId: string): Promise<void>;
}

interface ActionDependencies {
  records: RecordScope;
  files: FileStorage;
  createId(): string;
}

export function createFailedJobActions({
  records,
  files,
  createId,
}: ActionDependencies): FailedJobActions {
  /** No worker writes to a failed job, so only other tabs' actions need excluding. */
  function runWithFailedJob(
    localId: string,
    task: (job: UploadJob) => Promise<void>,
  ): Promise<void> {
    return records.runExclusive(JOB_COLLECTION, async () => {
      const job = await records.getRecord<UploadJob>(JOB_COLLECTION, localId);
      if (job?.state === 'failed') await task(job);
    });
  }

  function buildCancelChanges(job: UploadJob): RecordChange[] {
    return job.operation === 'create' ? [buildPutJobChange(buildCancelJob(createId(), job))] : [];
  }

  /** Restarts `job` under a new document id, because the server ignores a repeated create. */
  function buildRestartChanges(job: UploadJob): RecordChange[] {
    const newJob = {
      ...buildCreateJob(createId(), job.fields, job.files),
      localId: job.localId,
      importId: job.importId,
    };
    return [buildPutJobChange(newJob), ...buildCancelChanges(job)];
  }

  /** Requeues a `job` that now has fewer files than the server expects. */
  function buildResumeChanges(job: UploadJob): RecordChange[] {
    const isNewDocument = job.operation === 'create';
    if (isNewDocument && job.sentFileCount === 0) return buildRestartChanges(job);
    return [buildPutJobChange({ ...job, ...INITIAL_ATTEMPT_STATE, needsFinish: isNewDocument })];
  }

  async function skipRefusedFile(job: UploadJob): Promise<void> {
    const refusedFile = findSkippableFile(job);
    if (!refusedFile) return;

    const localId = createId();
    // An added page keeps its target, because a new document would not have that target's lock.
    const unsentJob =
      job.operation === 'append'
        ? { ...job, localId, sequence: getNextSequence(), files: [refusedFile], sentFileCount: 0 }
        : buildCreateJob(localId, job.fields, [refusedFile]);
    const otherFiles = job.files.filter(({ sha256 }) => sha256 !== refusedFile.sha256);
    await records.commit([
      buildPutJobChange({ ...unsentJob, state: 'failed', failure: job.failure }),
      ...buildResumeChanges({ ...job, files: otherFiles }),
    ]);
  }

  return {
    retryJob: (localId) =>
      runWithFailedJob(localId, (job) =>
        records.commit([buildPutJobChange({ ...job, ...INITIAL_ATTEMPT_STATE })]),
      ),

    redirectJob: (localId, folderId) =>
      runWithFailedJob(localId, (job) =>
        records.commit(buildRestartChanges({ ...job, fields: { ...job.fields, folderId } })),
      ),

    skipRefusedFile: (localId) => runWithFailedJob(localId, skipRefusedFile),

    discardJob: (localId) =>
      runWithFailedJob(localId, async (job) => {
        const importChanges = await buildDiscardChanges(records, job);
        await records.commit([
          buildDeleteJobChange(job),
          ...buildCancelChanges(job),
          ...importChanges,
        ]);
        await deleteFiles(files, job.files);
      }),
  };
}
