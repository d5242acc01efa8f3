import type { RecordScope } from '../records/recordScope';
import type { UploadJob } from '../uploads/uploadJob';
import { IMPORT_COLLECTION, type ImportRecord } from './importRecord';

const MAX_RECORD_COUNT = 10;

export interface ImportProgress {
  sentCount: number;
  /** Jobs that are queued or running. */
  pendingCount: number;
  failedJobs: UploadJob[];
}

export function getImportProgress(
  record: ImportRecord,
  jobs: readonly UploadJob[],
): ImportProgress {
  const unsentJobs = jobs.filter(
    ({ importId, state }) => importId === record.id && state !== 'done',
  );
  const failedJobs = unsentJobs.filter(({ state }) => state === 'failed');
  return {
    sentCount: record.queuedCount - unsentJobs.length,
    pendingCount: unsentJobs.length - failedJobs.length,
    failedJobs,
  };
}

/** Deletes the records that have no unsent files and are not among the newest `MAX_RECORD_COUNT`. */
export async function pruneImportRecords(
  records: RecordScope,
  jobs: readonly UploadJob[],
): Promise<void> {
  const activeIds = new Set(jobs.map(({ importId }) => importId));
  const expiredRecords = (await records.listRecords<ImportRecord>(IMPORT_COLLECTION))
    .sort((left, right) => right.sequence - left.sequence)
    .slice(MAX_RECORD_COUNT)
    .filter(({ id, remainingCount }) => remainingCount === 0 && !activeIds.has(id));
  await records.commit(
    expiredRecords.map(({ id }) => ({ type: 'delete', collection: IMPORT_COLLECTION, id })),
  );
}
