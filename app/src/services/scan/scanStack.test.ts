import { MAX_FILE_BYTES } from '@drawerful/contract';
import { createIncomingFile, createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { expect, it, vi } from 'vitest';
import { createRecordScope } from '../records/recordScope';
import { JOB_COLLECTION } from '../uploads/uploadJob';
import { createScanStack } from './scanStack';

const FIELDS = { name: 'Lease', folderId: null, sensitive: true, dueDate: null, expiryDate: null };
const JPEG_SIGNATURE = '\xFF\xD8\xFF';

function createFile(content: string, name: string | null = null) {
  return createIncomingFile(Buffer.from(content, 'latin1'), name);
}

async function setUpStack() {
  const device = createMemoryDevice();
  const records = createRecordScope(device, 'account');
  const stack = createScanStack(records, device);
  await stack.open();
  const addPage = (content: string) =>
    stack.addFile('draft', createFile(JPEG_SIGNATURE + content), 'folder');
  return { device, records, stack, addPage };
}

it('keeps pages and edited fields across a restart', async () => {
  const { device, records, stack, addPage } = await setUpStack();
  await Promise.all([addPage('1'), addPage('2')]);
  await stack.updateFields('draft', { name: 'Lease' });
  const restartedStack = createScanStack(records, device);
  await restartedStack.open();
  expect(restartedStack.getSnapshot()).toMatchObject([
    { source: 'scan', files: [{}, {}], fields: { name: 'Lease', folderId: 'folder' } },
  ]);
});

it('names a chosen file after its file name', async () => {
  const { stack } = await setUpStack();
  await stack.addFile('draft', createFile('%PDF-1.7', 'March invoice.PDF'), null);
  expect(stack.getSnapshot()).toMatchObject([{ source: 'web', fields: { name: 'March invoice' } }]);
});

it.each([
  ['image/png', '\x89PNG\r\n'],
  ['image/heic', '\0\0\0\x18ftypheic'],
  ['image/heic', '\0\0\0\x18ftypmif1\0\0\0\0mif1heic'],
  ['application/pdf', '\xEF\xBB\xBF\n%PDF-1.4'],
])('detects %s from the bytes and not the name', async (mediaType, content) => {
  const { stack } = await setUpStack();
  await stack.addFile('draft', createFile(content, 'paper.jpg'), null);
  expect(stack.getSnapshot()).toMatchObject([{ files: [{ mediaType }] }]);
});

it.each([
  ["This file type can't be filed.", 'GIF89a'],
  ['This file is empty.', ''],
  ['This file is over the 50 MB limit.', '%PDF-'.padEnd(MAX_FILE_BYTES + 1)],
])('refuses a file with "%s"', async (message, content) => {
  const { device, stack } = await setUpStack();
  await expect(stack.addFile('draft', createFile(content, 'paper.pdf'), null)).rejects.toThrow(
    message,
  );
  expect(device.countStoredFiles()).toBe(0);
});

it('refuses a file that the document already holds', async () => {
  const { device, addPage } = await setUpStack();
  await addPage('1');
  await expect(addPage('1')).rejects.toThrow('This file is already in the document.');
  expect(device.countStoredFiles()).toBe(1);
});

it('deletes a draft whose last page is removed', async () => {
  const { device, stack, addPage } = await setUpStack();
  await addPage('1');
  await stack.removeFile('draft', stack.getSnapshot()[0].files[0].key);
  expect(stack.getSnapshot()).toEqual([]);
  expect(device.countStoredFiles()).toBe(0);
});

it('queues one job for a draft that is submitted twice', async () => {
  const { records, stack, addPage } = await setUpStack();
  await addPage('1');
  await Promise.all([stack.submitDraft('draft', FIELDS), stack.submitDraft('draft', FIELDS)]);
  expect(await records.listRecords(JOB_COLLECTION)).toMatchObject([{ fields: FIELDS }]);
  expect(stack.getSnapshot()).toEqual([]);
});

it('keeps the files of a submitted draft when another tab discards it', async () => {
  const { device, stack, addPage } = await setUpStack();
  await addPage('1');
  await Promise.all([stack.submitDraft('draft', FIELDS), stack.discardDraft('draft')]);
  expect(device.countStoredFiles()).toBe(1);
});

it('keeps a draft whose job cannot be saved', async () => {
  const { device, stack, addPage } = await setUpStack();
  await addPage('1');
  vi.spyOn(device.recordStore, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  await expect(stack.submitDraft('draft', FIELDS)).rejects.toThrow('ENOSPC');
  expect(stack.getSnapshot()).toHaveLength(1);
});
