import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;
let firstId: string;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner);
  const folderId = owner.folderIds.AP;
  ({ id: firstId } = await uploadDocument(member, { folderId, name: 'First' }));
  await uploadDocument(member, { folderId, name: 'Second' });
});

it('lists the added documents, latest first', async () => {
  expect(await listNames(member, '/recent-documents')).toEqual(['Second', 'First']);
});

it('moves an opened document to the top', async () => {
  await requireSuccess(member.get(`/documents/${firstId}`));
  expect(await listNames(member, '/recent-documents')).toEqual(['First', 'Second']);
});

it('does not count a metadata poll as opening', async () => {
  await requireSuccess(member.get(`/documents/${firstId}/metadata`));
  expect(await listNames(member, '/recent-documents')).toEqual(['Second', 'First']);
});

it("omits another member's documents", async () => {
  expect(await listNames(owner, '/recent-documents')).toEqual([]);
});

it('omits a document that has since been hidden', async () => {
  await setLock(server, 'document', firstId, [owner]);
  expect(await listNames(member, '/recent-documents')).toEqual(['Second']);
});
