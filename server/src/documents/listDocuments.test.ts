import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

let server: TestServer;
let owner: MemberClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
});

it('sorts by paper date, then by arrival, newest first', async () => {
  await createDocument(owner, { name: 'March, first', paperDate: '2026-03-01' });
  await createDocument(owner, { name: 'March, second', paperDate: '2026-03-01' });
  await createDocument(owner, { name: 'January', paperDate: '2026-01-01' });
  expect(await listNames(owner, '/basket')).toEqual(['March, second', 'March, first', 'January']);
});

it('continues after a cursor without repeats when a document arrives in between', async () => {
  for (const name of ['A', 'B', 'C', 'D']) await createDocument(owner, { name });
  const { body: firstPage } = await owner.get('/basket?limit=2');
  await createDocument(owner, { name: 'E' });
  const { body: lastPage } = await owner.get(`/basket?limit=2&cursor=${firstPage.nextCursor}`);
  expect(lastPage).toMatchObject({ items: [{ name: 'B' }, { name: 'A' }], nextCursor: null });
});

it.each(['cursor=invalid', 'limit=101', 'type=letters'])('refuses the query %s', async (query) => {
  const { status } = await owner.get(`/basket?${query}`);
  expect(status).toBe(400);
});

it.each([
  ['all', ['Photo', 'PDF bill', 'Scanned permit']],
  ['scans', ['Scanned permit']],
  ['pdfs', ['PDF bill']],
  ['photos', ['Photo']],
  ['bills', ['PDF bill']],
  ['expiring', ['Scanned permit']],
])('filters a folder by type=%s', async (type, expectedNames) => {
  const folderId = owner.folderIds.AP;
  await uploadDocument(owner, {
    folderId,
    name: 'Scanned permit',
    source: 'scan',
    expiryDate: '2027-06-30',
  });
  await uploadDocument(owner, {
    folderId,
    name: 'PDF bill',
    source: 'web',
    dueDate: '2026-04-01',
    files: [await createPdf()],
  });
  await uploadDocument(owner, { folderId, name: 'Photo', source: 'share' });
  expect(await listNames(owner, `/folders/${folderId}/documents?type=${type}`)).toEqual(
    expectedNames,
  );
});

it('shows a suggested folder only to members who can see that folder', async () => {
  const { AP, HR } = owner.folderIds;
  const member = await addMember(server, owner);
  const { id } = await uploadDocument(owner, {
    folderId: AP,
    suggestedFolderId: HR,
    sensitive: false,
  });
  expect((await owner.get(`/folders/${AP}/documents`)).body.items).toMatchObject([
    { suggestedFolderId: HR },
  ]);
  expect((await member.get(`/folders/${AP}/documents`)).body.items).toMatchObject([
    { suggestedFolderId: null },
  ]);
  expect((await member.get(`/documents/${id}`)).body.suggestedFolderId).toBeNull();
});
