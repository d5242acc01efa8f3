import type { StoredFile } from '../../device/files';
import { createEmitter } from '../emitter';
import { deleteFiles } from '../fileIntake';
import { createCollectionCache, type CollectionCache } from '../records/collectionCache';
import { createFailedJobActions, type FailedJobActions } from './failedJobActions';
import { RECEIPT_COLLECTION, type SentReceipt } from './sentReceipt';
import { buildAppendJob, buildCreateJob, buildPutJobChange, JOB_COLLECTION } from './uploadJob';
import type { AppendTarget, DocumentFields, UploadJob } from './uploadJob';
import { createUploadWorker, type UploadWorker, type WorkerOptions } from './uploadWorker';

/** The durable queue through which every file reaches the server. */
export interface UploadQueue extends CollectionCache<UploadJob>, UploadWorker, FailedJobActions {
  /** The Sent list. Its reader opens and closes it. */
  receipts: CollectionCache<SentReceipt>;
  /** If `documentId` is already queued or sent, only deletes the redundant copies in `files`. */
  enqueueDocument(documentId: string, fields: DocumentFields, files: StoredFile[]): Promise<void>;
  /** Adds `files` to the end of an existing document. */
  enqueuePages(document: AppendTarget, files: StoredFile[]): Promise<void>;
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
  const progressByJobId = new Map<string, number>();

  function setProgress(localId: string, fraction: number | null): void {
    if (fraction === null) progressByJobId.delete(localId);
    else progressByJobId.set(localId, fraction);
    progressEmitter.emit();
  }

  function saveJob(job: UploadJob): Promise<void> {
    return records.commit([buildPutJobChange(job)]);
  }

  async function saveJobOnce(job: UploadJob): Promise<void> {
    // Read in this order, because a receipt is written before its job is deleted.
    const storedJob = await records.getRecord<UploadJob>(JOB_COLLECTION, job.localId);
    const receipt = await records.getRecord<SentReceipt>(RECEIPT_COLLECTION, job.localId);
    if (!storedJob && !receipt) return saveJob(job);

    const queuedKeys = new Set(storedJob?.files.map(({ key }) => key));
    const redundantFiles = job.files.filter(({ key }) => !queuedKeys.has(key));
    await deleteFiles(files, redundantFiles);
  }

  return {
    ...jobCache,
    ...createUploadWorker({ ...options, jobCache, onProgress: setProgress }),
    ...createFailedJobActions(options),

    receipts: createCollectionCache<SentReceipt>(records, RECEIPT_COLLECTION, ({ id }) => id),

    enqueueDocument: (documentId, fields, storedFiles) =>
      records.runExclusive(JOB_COLLECTION, () =>
        saveJobOnce(buildCreateJob(documentId, fields, storedFiles)),
      ),

    enqueuePages: (document, storedFiles) =>
      saveJob(buildAppendJob(createId(), document, storedFiles)),

    getProgress: (localId) => progressByJobId.get(localId) ?? null,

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
