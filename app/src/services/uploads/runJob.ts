import { ApiError, hasErrorCode } from '../../api/errors';
import type { FileStorage } from '../../device/files';
import type { Network } from '../../device/network';
import type { RecordChange } from '../../device/stores';
import { deleteFiles, FileRefusedError } from '../fileIntake';
import type { RecordScope } from '../records/recordScope';
import { applyFailure } from './retryPolicy';
import { buildPutReceiptChange } from './sentReceipt';
import {
  buildDeleteJobChange,
  buildPutJobChange,
  getDistinctFiles,
  type UploadJob,
} from './uploadJob';
import type { FileUpload, UploadTransport } from './uploadTransport';

export interface UploadDependencies {
  records: RecordScope;
  files: FileStorage;
  network: Network;
  transport: UploadTransport;
}

interface RunOptions {
  signal: AbortSignal;
  /** Reports the sent share of the job's files, from 0 to 1. */
  onProgress(fraction: number): void;
}

/** Uploads one file, moving to the server's `nextIndex` if other bytes hold `upload.index`. */
async function uploadAtFreeIndex(transport: UploadTransport, upload: FileUpload): Promise<number> {
  try {
    return await transport.uploadFile(upload);
  } catch (error) {
    const freeIndex = error instanceof ApiError ? error.nextIndex : undefined;
    if (freeIndex === undefined || freeIndex === upload.index) throw error;
    return uploadAtFreeIndex(transport, { ...upload, index: freeIndex });
  }
}

/**
 * Makes one attempt at `storedJob`, saving its state after each confirmed step so that any later
 * attempt resumes there. Rejects only on a 401 or when the device's storage fails.
 */
export async function runJob(
  { records, files, network, transport }: UploadDependencies,
  storedJob: UploadJob,
  { signal, onProgress }: RunOptions,
): Promise<void> {
  const { documentId, fields } = storedJob;
  const distinctFiles = getDistinctFiles(storedJob);
  const fileCount = distinctFiles.length;
  let job = storedJob;

  async function saveJob(
    changes: Partial<UploadJob>,
    otherChanges: RecordChange[] = [],
  ): Promise<void> {
    const updatedJob = { ...job, ...changes };
    await records.commit([buildPutJobChange(updatedJob), ...otherChanges]);
    job = updatedJob;
  }

  async function sendDocument(): Promise<void> {
    await saveJob({ state: 'running' });
    await transport.verifySession();
    if (job.operation === 'cancel') {
      await transport.cancelUpload(documentId);
      return saveJob({ state: 'done' });
    }
    if (job.nextIndex === null) {
      await transport.createDocument({ ...fields, id: documentId, fileCount });
    }

    for (const file of distinctFiles.slice(job.sentFileCount)) {
      if (!(await files.hasFile(file.key))) {
        throw new FileRefusedError('This page is no longer on this device. Scan it again.');
      }
      if (signal.aborted) return saveJob({ state: 'queued' });
      const nextIndex = await uploadAtFreeIndex(transport, {
        documentId,
        index: job.nextIndex ?? 0,
        file,
        signal,
        onProgress: (sentBytes) =>
          onProgress((job.sentFileCount + sentBytes / file.bytes) / fileCount),
      });
      job = { ...job, nextIndex, sentFileCount: job.sentFileCount + 1, attempts: 0, failure: null };
      // The last file is saved with the "done" state. After a crash, sending it again is a no-op.
      if (job.sentFileCount < fileCount) await saveJob({});
    }
    if (job.needsFinish) await transport.finishUpload(documentId);
    await saveJob({ state: 'done' }, [buildPutReceiptChange(job)]);
  }

  try {
    if (job.state !== 'done') await sendDocument();
  } catch (error) {
    const isUnauthenticated = hasErrorCode(error, 'unauthenticated');
    const isInterrupted = isUnauthenticated || signal.aborted || !network.isOnline();
    const fileKey = distinctFiles[job.sentFileCount]?.key;
    await saveJob(isInterrupted ? { state: 'queued' } : applyFailure(job, error, fileKey));
    if (isUnauthenticated) throw error;
  }

  if (job.state === 'done') {
    await deleteFiles(files, job.files);
    await records.commit([buildDeleteJobChange(job)]);
  }
}
