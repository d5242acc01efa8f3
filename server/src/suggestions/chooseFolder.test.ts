import type { Folder } from '@drawerful/contract';
import { DEFAULT_AI_ANSWER } from '@drawerful/test/helpers/aiRecorder';
import {
  addMember,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { giveConsent, postScan, test } from '@drawerful/test/helpers/suggestions';
import { expect } from 'vitest';

function createFolder(owner: MemberClient, name: string): Promise<Folder> {
  return requireSuccess(owner.post(`/drawers/${owner.drawerId}/folders`, { name }));
}

test('suggests the name and folder that the service gives', async ({ owner }) => {
  expect((await postScan(owner)).body).toEqual({
    ...DEFAULT_AI_ANSWER,
    folderId: owner.folderIds.AP,
  });
});

test.for([
  ['a/p', 'AP'],
  ['i9', 'I-9'],
  ['Licenses and Permits', 'Licenses & Permits'],
  ['Recipes', null],
])('resolves the folder name %s to %s', async ([folderName, expected], { owner, aiRecorder }) => {
  aiRecorder.setAnswer({ name: 'Paper', folderName });
  expect((await postScan(owner)).body.folderName).toBe(expected);
});

test('finds a renamed default folder', async ({ owner }) => {
  await requireSuccess(owner.patch(`/folders/${owner.folderIds.AP}`, { name: 'Bills' }));
  expect((await postScan(owner)).body.folderName).toBe('Bills');
});

test('omits a folder that the member cannot see', async ({ server, owner, aiRecorder }) => {
  const member = await giveConsent(await addMember(server, owner));
  aiRecorder.setAnswer({ name: 'Offer', folderName: 'HR' });
  expect((await postScan(member)).body).toEqual({
    name: 'Offer',
    folderName: null,
    folderId: null,
  });
});

test('prefers the folder of documents in the same series', async ({ owner }) => {
  await uploadDocument(owner, { name: 'ACME invoice March 2026', folderId: owner.folderIds.Fleet });
  expect((await postScan(owner)).body.folderName).toBe('Fleet');
});

test("prefers the issuer's custom folder", async ({ owner }) => {
  const { id: folderId } = await createFolder(owner, 'Suppliers');
  await uploadDocument(owner, { name: 'Acme Supply bill 977', folderId });
  expect((await postScan(owner)).body.folderId).toBe(folderId);
});

test("prefers the issuer's folder in another drawer", async ({ owner }) => {
  const drawer = await requireSuccess(owner.post('/drawers', { name: 'Warehouse' }));
  const { items } = await requireSuccess(owner.get(`/drawers/${drawer.id}/folders`));
  const { id: folderId } = items.find((folder: Folder) => folder.name === 'AP');
  await uploadDocument(owner, { name: 'Acme Supply bill 977', folderId });
  expect((await postScan(owner)).body.folderId).toBe(folderId);
});

test("does not file an invoice with the issuer's contracts", async ({ owner }) => {
  await uploadDocument(owner, { name: 'Acme Supply contract', folderId: owner.folderIds.Legal });
  expect((await postScan(owner)).body.folderName).toBe('AP');
});

test("does not file a sensitive document in the issuer's ordinary folder", async ({
  owner,
  aiRecorder,
}) => {
  const { id: folderId } = await createFolder(owner, 'Expenses');
  await uploadDocument(owner, { name: 'Dana Reyes March', folderId });
  aiRecorder.setAnswer({ name: 'Dana Reyes W-2 2025', folderName: 'HR' });
  expect((await postScan(owner)).body.folderName).toBe('HR');
});

test('learns nothing from a series that is split between folders', async ({ owner }) => {
  await uploadDocument(owner, { name: 'Acme Supply invoice 1', folderId: owner.folderIds.Fleet });
  await uploadDocument(owner, { name: 'Acme Supply invoice 2', folderId: owner.folderIds.Taxes });
  expect((await postScan(owner)).body.folderName).toBe('AP');
});

test('learns nothing from a hidden document', async ({ server, owner }) => {
  const member = await giveConsent(await addMember(server, owner));
  const folderId = owner.folderIds.Fleet;
  await uploadDocument(owner, { name: 'Acme Supply invoice 1', folderId, sensitive: true });
  expect((await postScan(member)).body.folderName).toBe('AP');
});
