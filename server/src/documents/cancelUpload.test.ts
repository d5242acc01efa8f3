import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setMemberAccess,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { auditEvents } from '../audit/tables';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

it("removes the creator's unfinished document", async () => {
  const { id } = await createDocument(owner);
  await owner.delete(`/documents/${id}/upload`);
  expect(await listNames(owner, '/basket')).toEqual([]);
});

it('writes one "delete" event when repeated', async () => {
  const { id } = await createDocument(owner);
  await requireSuccess(owner.delete(`/documents/${id}/upload`));
  await requireSuccess(owner.delete(`/documents/${id}/upload`));
  const events = await server.dependencies.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.documentId, id))
    .orderBy(auditEvents.id);
  expect(events).toMatchObject([{ action: 'create' }, { action: 'delete' }]);
});

it('empties a folder that is now hidden from the creator', async () => {
  const member = await addMember(server, owner);
  const { id } = await createDocument(member, { folderId: owner.folderIds.AP });
  await setMemberAccess(server, member, { allowedDrawerIds: [] });
  await member.delete(`/documents/${id}/upload`);
  const { status } = await owner.delete(`/folders/${owner.folderIds.AP}`);
  expect(status).toBe(204);
});

it('leaves a finished document unchanged', async () => {
  const { id } = await uploadDocument(owner, { name: 'Invoice' });
  await requireSuccess(owner.delete(`/documents/${id}/upload`));
  expect(await listNames(owner, '/basket')).toEqual(['Invoice']);
});

it("leaves another member's unfinished document unchanged", async () => {
  const member = await addMember(server, owner);
  const { id } = await createDocument(member, { name: 'Invoice' });
  await requireSuccess(owner.delete(`/documents/${id}/upload`));
  expect(await listNames(member, '/basket')).toEqual(['Invoice']);
});

it('removes an incomplete document without pages', async () => {
  const { id } = await createDocument(owner);
  await updateDocumentRow(server, id, { status: 'failed' });
  await owner.delete(`/documents/${id}/upload`);
  expect(await listNames(owner, '/basket')).toEqual([]);
});

it('leaves an incomplete document with pages unchanged', async () => {
  const { id } = await uploadDocument(owner, { name: 'Invoice' });
  await updateDocumentRow(server, id, { status: 'failed' });
  await owner.delete(`/documents/${id}/upload`);
  expect(await listNames(owner, '/basket')).toEqual(['Invoice']);
});
