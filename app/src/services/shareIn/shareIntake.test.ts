import { createFakeSharedInbox } from '@drawerful/test/fakeDevice/sharedInbox';
import { setUpUploadQueue } from '@drawerful/test/helpers/uploadQueue';
import { expect, test, vi } from 'vitest';
import { createShareIntake } from './shareIntake';

const PDF_BYTES = Buffer.from('%PDF-1.7');
const SCOPE = 'account';

/** The device is offline, so that jobs stay in the queue. */
async function setUpIntake() {
  const { device, queue } = setUpUploadQueue();
  const sharedInbox = createFakeSharedInbox();
  const intake = createShareIntake({ ...device, sharedInbox }, SCOPE, queue);
  device.setOnline(false);
  await sharedInbox.setScope(SCOPE);
  await queue.open();
  const drainInbox = async () => intake.queueEntries(await intake.listEntries());
  return { device, queue, sharedInbox, drainInbox };
}

test('a shared file is queued for the Filing Basket under its id, name and share time', async () => {
  const { queue, sharedInbox, drainInbox } = await setUpIntake();
  const capturedAt = '2031-03-01T10:00:00.000Z';
  const id = sharedInbox.receiveFile('請求書 3.pdf', PDF_BYTES, {
    sharedAt: Date.parse(capturedAt),
  });

  await drainInbox();

  expect(queue.getSnapshot()).toMatchObject([
    { documentId: id, fields: { name: '請求書 3', folderId: null, source: 'share', capturedAt } },
  ]);
  expect(await sharedInbox.listEntries()).toEqual([]);
});

test('concurrent drains take an entry once', async () => {
  const { sharedInbox, drainInbox } = await setUpIntake();
  sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);

  const results = await Promise.all([drainInbox(), drainInbox()]);

  expect(results.flat()).toHaveLength(1);
});

test('an entry that outlives the commit of its job is not stored twice', async () => {
  const { device, queue, sharedInbox, drainInbox } = await setUpIntake();
  sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);
  vi.spyOn(sharedInbox, 'deleteEntry').mockRejectedValueOnce(new Error('Process killed'));
  await expect(drainInbox()).rejects.toThrow('Process killed');

  await drainInbox();

  expect(queue.getSnapshot()).toHaveLength(1);
  expect(device.countStoredFiles()).toBe(1);
});

test('an entry that outlives its upload is deleted without a result', async () => {
  const { device, queue, sharedInbox, drainInbox } = await setUpIntake();
  sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);
  vi.spyOn(sharedInbox, 'deleteEntry').mockRejectedValueOnce(new Error('Process killed'));
  await expect(drainInbox()).rejects.toThrow('Process killed');
  device.setOnline(true);
  await expect.poll(queue.getSnapshot).toEqual([]);

  expect(await drainInbox()).toEqual([]);
  expect(await sharedInbox.listEntries()).toEqual([]);
});

test('an entry survives a full disk and is queued by the next drain', async () => {
  const { device, queue, sharedInbox, drainInbox } = await setUpIntake();
  const id = sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);
  vi.spyOn(device.recordStore, 'applyChanges').mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await drainInbox()).toMatchObject([{ errorMessage: expect.stringContaining('space') }]);

  await drainInbox();

  expect(queue.getSnapshot()).toMatchObject([{ documentId: id }]);
});

test("another account's entry stays in the inbox", async () => {
  const { sharedInbox, drainInbox } = await setUpIntake();
  sharedInbox.receiveFile('Payroll.pdf', PDF_BYTES, { scope: 'other account' });

  expect(await drainInbox()).toEqual([]);
  expect(await sharedInbox.listEntries()).toHaveLength(1);
});

test('an entry that the iOS extension deletes during the copy has no result', async () => {
  const { sharedInbox, drainInbox } = await setUpIntake();
  const id = sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);
  vi.spyOn(sharedInbox, 'copyContent').mockImplementationOnce(async () => {
    await sharedInbox.deleteEntry(id);
    throw new Error('ENOENT');
  });

  expect(await drainInbox()).toEqual([]);
});

test.each([
  ["This file type can't be filed.", Buffer.from('PK'), null],
  ['This file is empty.', Buffer.alloc(0), null],
  ['This file is over the 50 MB limit.', Buffer.alloc(0), 'too_large'],
] as const)('the refusal "%s" does not block the next file', async (expected, content, error) => {
  const { sharedInbox, drainInbox } = await setUpIntake();
  sharedInbox.receiveFile('Refused.pdf', content, { error });
  sharedInbox.receiveFile('Lease.pdf', PDF_BYTES);

  expect(await drainInbox()).toMatchObject([{ errorMessage: expected }, { errorMessage: null }]);
  expect(await sharedInbox.listEntries()).toEqual([]);
});
