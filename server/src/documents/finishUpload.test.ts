import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  requireSuccess,
  setMemberAccess,
  updateDocumentRow,
} from '@drawerful/test/helpers/cabinet';
import { createJpeg } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function uploadOneOfTwoFiles(client: MemberClient, fields = {}) {
  const { id } = await createDocument(client, { fileCount: 2, ...fields });
  await requireSuccess(putFile(client, id, 0, await createJpeg()));
  return id;
}

function getDocument(id: string) {
  return requireSuccess(owner.get(`/documents/${id}`));
}

it('files a document with the pages that it has', async () => {
  const id = await uploadOneOfTwoFiles(owner, { folderId: owner.folderIds.AP });
  await owner.post(`/documents/${id}/finish`);
  expect(await getDocument(id)).toMatchObject({ status: 'filed', pageCount: 1 });
});

it('finishes a document whose fileCount included a repeated file', async () => {
  const { id } = await createDocument(owner, { fileCount: 2 });
  const jpeg = await createJpeg();
  await putFile(owner, id, 0, jpeg);
  await putFile(owner, id, 1, jpeg);
  await owner.post(`/documents/${id}/finish`);
  expect(await getDocument(id)).toMatchObject({ status: 'basket', pageCount: 1 });
});

it("lets an owner finish a colleague's incomplete document", async () => {
  const id = await uploadOneOfTwoFiles(await addMember(server, owner));
  await updateDocumentRow(server, id, { status: 'failed' });
  await owner.post(`/documents/${id}/finish`);
  expect(await getDocument(id)).toMatchObject({ status: 'basket' });
});

it("refuses a colleague's document that is still uploading", async () => {
  const id = await uploadOneOfTwoFiles(await addMember(server, owner));
  expect(await owner.post(`/documents/${id}/finish`)).toMatchObject({ status: 403 });
});

it('refuses a creator who has lost access to the folder', async () => {
  const member = await addMember(server, owner);
  const id = await uploadOneOfTwoFiles(member, { folderId: owner.folderIds.AP });
  await setMemberAccess(server, member, { allowedDrawerIds: [] });
  expect(await member.post(`/documents/${id}/finish`)).toMatchObject({ status: 403 });
});

it('refuses a document without pages', async () => {
  const { id } = await createDocument(owner);
  const response = await owner.post(`/documents/${id}/finish`);
  expect(response).toMatchObject({ status: 409, body: { code: 'no_pages' } });
});

it('accepts a repeat from a creator who can no longer see the document', async () => {
  const member = await addMember(server, owner);
  const id = await uploadOneOfTwoFiles(member, { folderId: owner.folderIds.AP, sensitive: true });
  await requireSuccess(member.post(`/documents/${id}/finish`));
  expect(await member.post(`/documents/${id}/finish`)).toMatchObject({ status: 200 });
});

it('writes one event when repeated', async () => {
  const id = await uploadOneOfTwoFiles(owner);
  await owner.post(`/documents/${id}/finish`);
  await owner.post(`/documents/${id}/finish`);
  expect(await listEvents(owner, id, 'finish_upload')).toHaveLength(1);
});
