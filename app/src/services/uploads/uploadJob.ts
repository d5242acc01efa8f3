import type { CreateDocumentBody, DocumentDetail } from '@drawerful/contract';
import type { StoredFile } from '../../device/files';
import type { RecordChange } from '../../device/stores';
import { getNextSequence } from '../records/sequence';

export const JOB_COLLECTION = 'uploadJobs';

export type DocumentFields = Omit<CreateDocumentBody, 'id' | 'fileCount'>;
export type AppendTarget = Pick<
  DocumentDetail,
  'id' | 'name' | 'folderId' | 'sensitive' | 'source' | 'nextIndex'
>;

export interface UploadFailure {
  /**
   * "transient": the server or the connection failed. "destination": the folder or document is
   * gone or forbidden. "refused": the request cannot succeed as it is.
   */
  kind: 'transient' | 'destination' | 'refused';
  /** Fit to show. */
  message: string;
  /** The key of the file that was being sent, if any. */
  fileKey?: string;
}

export interface UploadJob {
  localId: string;
  sequence: number;
  /**
   * "create" makes a new document, "append" adds pages to an existing one, and "cancel" withdraws
   * the unfinished document of an abandoned "create" job.
   */
  operation: 'create' | 'append' | 'cancel';
  documentId: string;
  fields: DocumentFields;
  files: StoredFile[];
  /** The import record that counts this job, if any. */
  importId?: string;
  /** How many of `getDistinctFiles(job)` the server has confirmed. */
  sentFileCount: number;
  /** The page index for the next file; null until the first file of a new document is confirmed. */
  nextIndex: number | null;
  /** True once a file was skipped: the server expects more files and must be told to finish. */
  needsFinish: boolean;
  /** A "done" job remains only until its files are deleted. */
  state: 'queued' | 'running' | 'done' | 'failed';
  /** Consecutive failed attempts. */
  attempts: number;
  /** Epoch milliseconds before which the job does not run. */
  nextAttemptAt: number;
  failure: UploadFailure | null;
}

export const INITIAL_ATTEMPT_STATE = {
  state: 'queued',
  attempts: 0,
  nextAttemptAt: 0,
  failure: null,
} as const satisfies Partial<UploadJob>;

export function buildCreateJob(
  documentId: string,
  fields: DocumentFields,
  files: StoredFile[],
): UploadJob {
  return {
    ...INITIAL_ATTEMPT_STATE,
    localId: documentId,
    sequence: getNextSequence(),
    operation: 'create',
    documentId,
    fields,
    files,
    sentFileCount: 0,
    nextIndex: null,
    needsFinish: false,
  };
}

export function buildAppendJob(
  localId: string,
  { id, name, folderId, sensitive, source, nextIndex }: AppendTarget,
  files: StoredFile[],
): UploadJob {
  const job = buildCreateJob(id, { name, folderId, sensitive, source }, files);
  return { ...job, localId, operation: 'append', nextIndex };
}

export function buildCancelJob(localId: string, abandonedJob: UploadJob): UploadJob {
  const job = buildCreateJob(abandonedJob.documentId, abandonedJob.fields, []);
  return { ...job, localId, operation: 'cancel' };
}

/**
 * Returns the files to send. The server ignores a repeated hash within a document, so counting a
 * repeat in `fileCount` would leave the document "uploading".
 */
export function getDistinctFiles(job: UploadJob): StoredFile[] {
  return [...new Map(job.files.map((file) => [file.sha256, file])).values()];
}

export function hasUnsentPages(job: UploadJob): boolean {
  return job.state !== 'done' && job.operation !== 'cancel';
}

/** Returns the refused file of `job`, if the job has other files to go on with. */
export function findSkippableFile(job: UploadJob): StoredFile | undefined {
  const { failure } = job;
  if (failure?.kind !== 'refused' || getDistinctFiles(job).length < 2) return undefined;
  return job.files.find(({ key }) => key === failure.fileKey);
}

export function buildPutJobChange(job: UploadJob): RecordChange {
  return { type: 'put', collection: JOB_COLLECTION, id: job.localId, value: job };
}

export function buildDeleteJobChange(job: UploadJob): RecordChange {
  return { type: 'delete', collection: JOB_COLLECTION, id: job.localId };
}
