import type { RecordScope } from '../records/recordScope';
import { JOB_COLLECTION } from '../uploads/uploadJob';
import {
  getCopyLockName,
  IMPORT_COLLECTION,
  saveImportRecord,
  type ImportRecord,
} from './importRecord';

function countFiles({ remainingCount, queuedCount, skippedFiles }: ImportRecord): number {
  return remainingCount + queuedCount + skippedFiles.length;
}

async function clearRemainingCount(records: RecordScope, importId: string): Promise<void> {
  const record = await records.getRecord<ImportRecord>(IMPORT_COLLECTION, importId);
  if (record) await saveImportRecord(records, { ...record, remainingCount: 0 });
}

/**
 * Clears `remainingCount` of the interrupted imports that `finishedRecord` repeated: the earlier
 * ones with the same name and no more files.
 */
export async function completeEarlierAttempts(
  records: RecordScope,
  finishedRecord: ImportRecord,
): Promise<void> {
  const attempts = (await records.listRecords<ImportRecord>(IMPORT_COLLECTION)).filter(
    (record) =>
      record.remainingCount > 0 &&
      record.sequence < finishedRecord.sequence &&
      record.name === finishedRecord.name &&
      countFiles(record) <= countFiles(finishedRecord),
  );
  for (const { id } of attempts) {
    // The copy lock waits for an attempt that is still running in another tab.
    await records.runExclusive(getCopyLockName(id), () =>
      records.runExclusive(JOB_COLLECTION, () => clearRemainingCount(records, id)),
    );
  }
}
