import { acceptFile } from '@drawerful/app/src/services/fileIntake';
import { runBackgroundUploads } from '@drawerful/app/src/services/uploads/backgroundUploads';
import { buildPutJobChange } from '@drawerful/app/src/services/uploads/uploadJob';
import { MAX_FILE_BYTES } from '@drawerful/contract';
import { describe, expect, it, vi } from 'vitest';
import { createOwner, requireSuccess } from '../helpers/cabinet';
import { computeSha256, createJpeg, createPdf, padFile } from '../helpers/files';
import { createIncomingFile } from '../helpers/memoryDevice';
import { getSharedServer } from '../helpers/sharedServer';
import { createSignedInDevice } from './serverDevice';

const { signal } = new AbortController();
const server = await getSharedServer();

async function enqueueContents(contents: Buffer[]) {
  const owner = await createOwner(server);
  const { device, queue, scope } = await createSignedInDevice(owner);
  const id = device.createId();
  const files = await Promise.all(
    contents.map((content) => acceptFile(device.files, createIncomingFile(content))),
  );
  await queue.enqueueDocument(id, { folderId: null, source: 'scan' }, files);
  const getDocument = () => requireSuccess(owner.get(`/documents/${id}`));
  const listBasket = async () => (await requireSuccess(owner.get('/basket'))).items;
  return { device, queue, scope, id, getDocument, listBasket };
}

/** Returns a live array: the number of transfers in progress at the start of each transfer. */
function recordConcurrency(files) {
  const { sendFile } = files;
  const concurrencyLevels: number[] = [];
  let activeCount = 0;
  vi.spyOn(files, 'sendFile').mockImplementation((key, request) => {
    activeCount += 1;
    concurrencyLevels.push(activeCount);
    return sendFile(key, request).finally(() => (activeCount -= 1));
  });
  return concurrencyLevels;
}

it('sends a 100-page scan in order, one file at a time', async () => {
  const jpeg = await createJpeg();
  const pages = Array.from({ length: 100 }, (_, index) => padFile(jpeg, jpeg.length + index));
  const { device, queue, getDocument } = await enqueueContents(pages);
  const concurrencyLevels = recordConcurrency(device.files);

  await queue.runDueJobs(signal);

  const expectedPages = pages.map((page) => ({ sha256: computeSha256(page) }));
  expect(await getDocument()).toMatchObject({ status: 'basket', pages: expectedPages });
  expect(concurrencyLevels).toEqual(Array(100).fill(1));
});

it('sends a PDF of exactly 50 MB', async () => {
  const pdf = await createPdf();
  // Readers look for "startxref" near the end, so it is repeated after the padding.
  const trailer = pdf.subarray(pdf.lastIndexOf('\nstartxref'));
  const largePdf = Buffer.concat([padFile(pdf, MAX_FILE_BYTES - trailer.length), trailer]);
  const { queue, getDocument } = await enqueueContents([largePdf]);

  await queue.runDueJobs(signal);

  expect(await getDocument()).toMatchObject({
    status: 'basket',
    pages: [{ bytes: MAX_FILE_BYTES }],
  });
});

describe('skipping a refused file', () => {
  it.each([0, 1, 2])('at index %i completes one document with the other pages', async (index) => {
    const contents = [await createJpeg(), await createJpeg()];
    contents.splice(index, 0, (await createPdf()).subarray(0, 200));
    const { queue, id, listBasket } = await enqueueContents(contents);
    await queue.runDueJobs(signal);

    await queue.skipRefusedFile(id);
    await queue.runDueJobs(signal);

    expect(await listBasket()).toMatchObject([{ status: 'basket', pageCount: 2 }]);
  });

  it('lets a password-protected PDF be retried as its own document', async () => {
    const contents = [await createJpeg(), await createPdf({ userPassword: 'secret' })];
    const { queue, id, listBasket } = await enqueueContents(contents);
    await queue.runDueJobs(signal);
    await queue.skipRefusedFile(id);
    await queue.runDueJobs(signal);

    await queue.retryJob(queue.getSnapshot()[0].localId);
    await queue.runDueJobs(signal);

    expect(await listBasket()).toMatchObject([{ needsPassword: true }, { needsPassword: false }]);
  });
});

describe('a background run', () => {
  it('sends a queued document with the stored token', async () => {
    const { device, listBasket } = await enqueueContents([await createJpeg()]);
    await runBackgroundUploads(device, signal);
    expect(await listBasket()).toMatchObject([{ status: 'basket', pageCount: 1 }]);
  });

  it('resumes a job that has used up its attempts', async () => {
    const { device, queue, scope, listBasket } = await enqueueContents([await createJpeg()]);
    await queue.open();
    const failure = { kind: 'transient', message: 'No response.' } as const;
    await device.recordStore.applyChanges(scope, [
      buildPutJobChange({ ...queue.getSnapshot()[0], state: 'failed', attempts: 5, failure }),
    ]);
    await runBackgroundUploads(device, signal);
    expect(await listBasket()).toMatchObject([{ status: 'basket', pageCount: 1 }]);
  });

  it('sends a file from the shared inbox', async () => {
    const owner = await createOwner(server);
    const { device } = await createSignedInDevice(owner);
    device.sharedInbox.receiveFile('Lease.pdf', await createPdf());
    await runBackgroundUploads(device, signal);
    expect((await owner.get('/basket')).body.items).toMatchObject([{ name: 'Lease' }]);
  });

  it('keeps a refused shared file for the app to report', async () => {
    const { device } = await createSignedInDevice(await createOwner(server));
    const id = device.sharedInbox.receiveFile('Notes.txt', Buffer.from('Notes'));
    await runBackgroundUploads(device, signal);
    expect(await device.sharedInbox.listEntries()).toMatchObject([{ id }]);
  });

  it("keeps a signed-out account's pages unsent", async () => {
    const { device, listBasket } = await enqueueContents([await createJpeg()]);
    await device.tokenStore.clearToken();
    await runBackgroundUploads(device, signal);
    expect(await listBasket()).toEqual([]);
    expect(device.countStoredFiles()).toBe(1);
  });

  it('does not repeat a file that the foreground queue is sending', async () => {
    const { device, queue } = await enqueueContents([await createJpeg()]);
    const sendFile = vi.spyOn(device.files, 'sendFile');
    await Promise.all([runBackgroundUploads(device, signal), queue.runDueJobs(signal)]);
    expect(sendFile).toHaveBeenCalledOnce();
  });
});
