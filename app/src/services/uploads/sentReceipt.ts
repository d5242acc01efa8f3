import type { StoredFile } from '../../device/files';
import type { RecordChange } from '../../device/stores';
import type { RecordScope } from '../records/recordScope';
import { getNextSequence } from '../records/sequence';
import { getDistinctFiles, type DocumentFields, type UploadJob } from './uploadJob';

export const RECEIPT_COLLECTION = 'sentReceipts';
export const MAX_RECEIPT_COUNT = 500;

/** The device's record of a confirmed upload. It holds only what this device sent, and no pages. */
export interface SentReceipt extends Pick<DocumentFields, 'name' | 'folderId' | 'capturedAt'> {
  /** The `localId` of the job. */
  id: string;
  sequence: number;
  operation: UploadJob['operation'];
  files: Pick<StoredFile, 'mediaType'>[];
  /** When the server's confirmation arrived, by the device's clock. ISO 8601. */
  receivedAt: string;
}

export function buildPutReceiptChange(job: UploadJob): RecordChange {
  const receivedAt = new Date().toISOString();
  const receipt: SentReceipt = {
    id: job.localId,
    sequence: getNextSequence(),
    operation: job.operation,
    name: job.fields.name,
    folderId: job.fields.folderId,
    capturedAt: job.fields.capturedAt ?? receivedAt,
    files: getDistinctFiles(job).map(({ mediaType }) => ({ mediaType })),
    receivedAt,
  };
  return { type: 'put', collection: RECEIPT_COLLECTION, id: receipt.id, value: receipt };
}

/** Deletes all but the newest `MAX_RECEIPT_COUNT` receipts. */
export async function pruneReceipts(records: RecordScope): Promise<void> {
  const receipts = await records.listRecords<SentReceipt>(RECEIPT_COLLECTION);
  if (receipts.length <= MAX_RECEIPT_COUNT) return;
  receipts.sort((left, right) => right.sequence - left.sequence);
  await records.commit(
    receipts
      .slice(MAX_RECEIPT_COUNT)
      .map(({ id }) => ({ type: 'delete', collection: RECEIPT_COLLECTION, id })),
  );
}
