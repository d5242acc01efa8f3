import { randomUUID } from 'node:crypto';
import { createAccountData } from '@drawerful/app/src/services/accountData';
import { DRAFT_COLLECTION } from '@drawerful/app/src/services/scan/draft';
import { buildScope } from '@drawerful/app/src/services/session';
import { buildCreateJob, buildPutJobChange } from '@drawerful/app/src/services/uploads/uploadJob';
import { expect, test } from 'vitest';
import { createFakeSharedInbox } from '../fakeDevice/sharedInbox';
import { createIncomingFile, createMemoryDevice } from '../helpers/memoryDevice';

const SERVER_URL = 'https://papers.example.com';
const CONTENT = Buffer.from('page');

function createDevice() {
  return { ...createMemoryDevice(), sharedInbox: createFakeSharedInbox() };
}

/** Stores three unsent documents: a draft, an upload job and a shared entry. */
async function storeUnsentDocuments(device, accountId, businessId) {
  const scope = buildScope(SERVER_URL, { id: accountId, businessId });
  const storeFile = () => device.files.storeFile(createIncomingFile(CONTENT), 'image/jpeg');
  const draft = { id: randomUUID(), files: [await storeFile()] };
  const job = buildCreateJob(randomUUID(), { folderId: null, source: 'scan' }, [await storeFile()]);
  await device.recordStore.applyChanges(scope, [
    { type: 'put', collection: DRAFT_COLLECTION, id: draft.id, value: draft },
    buildPutJobChange(job),
  ]);
  device.sharedInbox.receiveFile('Invoice.pdf', CONTENT, { scope });
}

test('the count includes a business that the account has left', async () => {
  const device = createDevice();
  await storeUnsentDocuments(device, 'ann', 'previous');
  await storeUnsentDocuments(device, 'ann', 'current');

  expect(await createAccountData(device, SERVER_URL, 'ann').countUnsentDocuments()).toBe(6);
});

test('deletion leaves no record, file or shared entry', async () => {
  const device = createDevice();
  await storeUnsentDocuments(device, 'ann', 'previous');
  await storeUnsentDocuments(device, 'ann', 'current');

  await createAccountData(device, SERVER_URL, 'ann').deleteData();

  expect(await device.recordStore.listScopes()).toEqual([]);
  expect(device.countStoredFiles()).toBe(0);
  expect(await device.sharedInbox.listEntries()).toEqual([]);
});

test("deletion keeps another account's documents", async () => {
  const device = createDevice();
  await storeUnsentDocuments(device, 'ann', 'current');
  await storeUnsentDocuments(device, 'ben', 'current');

  await createAccountData(device, SERVER_URL, 'ann').deleteData();

  expect(await createAccountData(device, SERVER_URL, 'ben').countUnsentDocuments()).toBe(3);
  expect(device.countStoredFiles()).toBe(2);
});
