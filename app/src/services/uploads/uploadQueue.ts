import type { StoredFile } from '../../device/files';
import type { RecordChange } from '../../device/stores';
import { createEmitter } from '../emitter';
import { deleteFiles } from '../fileIntake';
import { createCollectionCache, type CollectionCache } from '../records/collectionCache';
import {
  buildAppendJob,
  buildCancelJob,
  buildCreateJob,
  buildDeleteJobChange,
  buildPutJobChange,
  INITIAL_ATTEMPT_STATE,
  JOB_COLLECTION,
} from './uploadJob';
import type { AppendTarget, DocumentFields, UploadJob } from './uploadJob';
import { createUploadWorker, type UploadWorker, type WorkerOptions } from './uploadWorker';

/** The durable queue through which every file reaches the server. */
export interface UploadQueue extends CollectionCache<UploadJob>, UploadWorker {
  enqueueDocument(documentId: string, fields: DocumentFields, files: StoredFile[]): Promise<void>;
  /** Adds `files` to the end of an existing document. */
  enqueuePages(document: AppendTarget, files: StoredFile[]): Promise<void>;
  /** Requeues a failed job. */
  retryJob(localId: string): Promise<void>;
  /** Requeues a failed job as a new document in `folderId`; null is the Filing Basket. */
  redirectJob(localId: string, folderId: string | null): Promise<void>;
  /** Deletes a failed job and its files. */
  discardJob(localId: string): Promise<void>;
  /** Returns a value from 0 to 1, or null unless this runtime is uploading the job. */
  getProgress(localId: string): number | null;
  subscribeToProgress(listener: () => void): () => void;
  /** Reports each job that the server has confirmed, whichever tab sent it. */
  subscribeToCompletion(listener: (job: UploadJob) => void): () => void;
}

interface UploadQueueOptions extends Omit<WorkerOptions, 'jobCache' | 'onProgress'> {
  createId(): string;
}

export function createUploadQueue(options: UploadQueueOptions): UploadQueue {
  const { records, files, createId } = options;
  const jobCache = createCollectionCache<UploadJob>(records, JOB_COLLECTION, (job) => job.localId);
  // Progress is kept out of the job records, so that its frequent events re-render a single row.
  const progressEmitter = createEmitter();
  let progress: { localId: string; fraction: number } | null = null;

  function setProgress(localId: string, fraction: number): void {
    progress = { localId, fraction };
    progressEmitter.emit();
  }

  function saveJob(job: UploadJob): Promise<void> {
    return records.commit([buildPutJobChange(job)]);
  }

  function buildCancelChanges(job: UploadJob): RecordChange[] {
    return job.operation === 'create' ? [buildPutJobChange(buildCancelJob(createId(), job))] : [];
  }

  /** Runs `task` if the job is still failed. No worker writes to a failed job. */
  function runWithFailedJob(
    localId: string,
    task: (job: UploadJob) => Promise<void>,
  ): Promise<void> {
    return records.runExclusive(JOB_COLLECTION, async () => {
      const job = await records.getRecord<UploadJob>(JOB_COLLECTION, localId);
      if (job?.state === 'failed') await task(job);
    });
  }

  return {
    ...jobCache,
    ...createUploadWorker({ ...options, jobCache, onProgress: setProgress }),

    enqueueDocument: (documentId, fields, storedFiles) =>
      saveJob(buildCreateJob(documentId, fields, storedFiles)),

    enqueuePages: (document, storedFiles) =>
      saveJob(buildAppendJob(createId(), document, storedFiles)),

    retryJob: (localId) =>
      runWithFailedJob(localId, (job) => saveJob({ ...job, ...INITIAL_ATTEMPT_STATE })),

    // The document id must be new, because the server ignores a repeated create.
    redirectJob: (localId, folderId) =>
      runWithFailedJob(localId, (job) => {
        const newJob = {
          ...buildCreateJob(createId(), { ...job.fields, folderId }, job.files),
          localId,
        };
        return records.commit([buildPutJobChange(newJob), ...buildCancelChanges(job)]);
      }),

    discardJob: (localId) =>
      runWithFailedJob(localId, async (job) => {
        await records.commit([buildDeleteJobChange(job), ...buildCancelChanges(job)]);
        await deleteFiles(files, job.files);
      }),

    getProgress: (localId) => (progress?.localId === localId ? progress.fraction : null),

    subscribeToProgress: progressEmitter.subscribe,

    subscribeToCompletion: (listener) =>
      records.subscribe((changes) => {
        for (const change of changes) {
          if (change.type !== 'put' || change.collection !== JOB_COLLECTION) continue;
          const job = change.value as UploadJob;
          if (job.state === 'done') listener(job);
        }
      }),
  };
}
