import { buildApiError, setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createRecordScope } from '../records/recordScope';
import { buildPutReceiptChange, MAX_RECEIPT_COUNT, pruneReceipts } from './sentReceipt';
import { buildCreateJob } from './uploadJob';

const FIELDS = { folderId: null, source: 'share' } as const;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('dates a receipt by the confirmation, not by the scan', async () => {
  const { device, queue, enqueueFiles } = setUpUploadQueue();
  await queue.receipts.open();
  device.setOnline(false);
  await enqueueFiles('a');
  vi.setSystemTime('2099-03-02T07:00:00Z');
  device.setOnline(true);
  await vi.runAllTimersAsync();
  const receivedAt = expect.stringContaining('2099-03-02T07:00');
  expect(queue.receipts.getSnapshot()).toMatchObject([{ receivedAt }]);
});

it('writes no receipt for a discarded job', async () => {
  const { queue, transport, enqueueFiles } = setUpUploadQueue();
  await queue.receipts.open();
  transport.uploadFile.mockRejectedValue(buildApiError('unreadable_file'));
  const jobId = await enqueueFiles('a');
  await vi.runAllTimersAsync();
  await queue.discardJob(jobId);
  await vi.runAllTimersAsync();
  expect(queue.receipts.getSnapshot()).toEqual([]);
});

it('does not send a document id that has a receipt again', async () => {
  const { device, queue, enqueueFiles, storeFiles, listUploads } = setUpUploadQueue();
  const documentId = await enqueueFiles('a');
  await vi.runAllTimersAsync();
  await queue.enqueueDocument(documentId, FIELDS, await storeFiles(['a']));
  await vi.runAllTimersAsync();
  expect(listUploads()).toEqual(['a@0']);
  expect(device.countStoredFiles()).toBe(0);
});

it('prunes the oldest receipts beyond the limit', async () => {
  const { device, queue } = setUpUploadQueue();
  await queue.receipts.open();
  const records = createRecordScope(device, 'account');
  const ids = Array.from({ length: MAX_RECEIPT_COUNT + 1 }, (_, index) => String(index));
  await records.commit(ids.map((id) => buildPutReceiptChange(buildCreateJob(id, FIELDS, []))));
  await pruneReceipts(records);
  expect(queue.receipts.getSnapshot().map(({ id }) => id)).toEqual(ids.slice(1));
});
