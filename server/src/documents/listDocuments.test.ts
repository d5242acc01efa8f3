import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  type MemberClient,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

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

/** Reads the list one document at a time, so that every position passes through a cursor. */
async function listNamesByCursor(path: string) {
  const names = [];
  let cursor = '';
  while (cursor !== null) {
    const { body } = await owner.get(`${path}&limit=1&cursor=${cursor}`);
    names.push(body.items[0].name);
    cursor = body.nextCursor;
  }
  return names;
}

it.each([
  ['asc', ['apple', 'Éclair', 'Invoice 2', 'invoice 10', 'Zoning']],
  ['desc', ['Zoning', 'invoice 10', 'Invoice 2', 'Éclair', 'apple']],
])('sorts names naturally with order=%s', async (order, expectedNames) => {
  for (const name of ['invoice 10', 'Zoning', 'apple', 'Invoice 2', 'Éclair']) {
    await createDocument(owner, { name });
  }
  expect(await listNamesByCursor(`/basket?sort=name&order=${order}`)).toEqual(expectedNames);
});

it.each([
  ['dueDate', 'asc', ['March', 'May', 'Undated 1', 'Undated 2']],
  ['dueDate', 'desc', ['May', 'March', 'Undated 2', 'Undated 1']],
  ['expiryDate', 'asc', ['March', 'May', 'Undated 1', 'Undated 2']],
  ['expiryDate', 'desc', ['May', 'March', 'Undated 2', 'Undated 1']],
])('sorts a missing %s last with order=%s', async (field, order, expectedNames) => {
  await createDocument(owner, { name: 'Undated 1' });
  await createDocument(owner, { name: 'May', [field]: '2030-05-01' });
  await createDocument(owner, { name: 'Undated 2' });
  await createDocument(owner, { name: 'March', [field]: '2030-03-01' });
  expect(await listNamesByCursor(`/basket?sort=${field}&order=${order}`)).toEqual(expectedNames);
});

it('sorts by page count numerically', async () => {
  for (const pageCount of [9, 100, 10]) {
    const { id } = await createDocument(owner, { name: String(pageCount) });
    await updateDocumentRow(server, id, { pageCount });
  }
  expect(await listNamesByCursor('/basket?sort=pageCount')).toEqual(['100', '10', '9']);
});

it('refuses the cursor of another sort', async () => {
  for (const name of ['A', 'B']) await createDocument(owner, { name });
  const { body } = await owner.get('/basket?limit=1&sort=name');
  const { status } = await owner.get(`/basket?sort=dueDate&cursor=${body.nextCursor}`);
  expect(status).toBe(400);
});

it.each(['cursor=invalid', 'limit=101', 'type=letters', 'sort=id', 'order=up'])(
  'refuses the query %s',
  async (query) => {
    const { status } = await owner.get(`/basket?${query}`);
    expect(status).toBe(400);
  },
);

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
