import type { RecordChange } from '../../device/stores';
import type { RecordScope } from '../records/recordScope';
import type { UploadJob } from '../uploads/uploadJob';
import type { SkippedFile } from './importPlan';

export const IMPORT_COLLECTION = 'imports';

/** The durable summary of one import. Its unsent files are the jobs with its `importId`. */
export interface ImportRecord {
  id: string;
  sequence: number;
  name: string;
  /** ISO 8601. */
  startedAt: string;
  /** Files that are not yet in the queue. After a reload they have to be chosen again. */
  remainingCount: number;
  /** Files that entered the queue, except those discarded from it. */
  queuedCount: number;
  skippedFiles: SkippedFile[];
}

/** This lock is held while the files of `importId` are copied into the queue. */
export function getCopyLockName(importId: string): string {
  return `import ${importId}`;
}

export function saveImportRecord(
  records: RecordScope,
  record: ImportRecord,
  otherChanges: RecordChange[] = [],
): Promise<void> {
  return records.commit([buildPutImportChange(record), ...otherChanges]);
}

function buildPutImportChange(record: ImportRecord): RecordChange {
  return { type: 'put', collection: IMPORT_COLLECTION, id: record.id, value: record };
}

/**
 * Returns the changes that count a discarded `job` as skipped in its import. The caller must hold
 * the `JOB_COLLECTION` lock, as every writer of an existing import record does.
 */
export async function buildDiscardChanges(
  records: RecordScope,
  job: UploadJob,
): Promise<RecordChange[]> {
  if (job.importId === undefined) return [];
  const record = await records.getRecord<ImportRecord>(IMPORT_COLLECTION, job.importId);
  if (!record) return [];
  const discardedFiles = job.files.map(({ name }): SkippedFile => ({
    path: name ?? '',
    reason: 'excluded',
  }));
  const skippedFiles = [...record.skippedFiles, ...discardedFiles];
  return [buildPutImportChange({ ...record, queuedCount: record.queuedCount - 1, skippedFiles })];
}
