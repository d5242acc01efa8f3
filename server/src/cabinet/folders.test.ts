import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setLock,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { auditEvents } from '../audit/tables';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

function createFolder(name: string, sensitive = false) {
  return requireSuccess(owner.post(`/drawers/${owner.drawerId}/folders`, { name, sensitive }));
}

function listFolderNames(client: MemberClient) {
  return listNames(client, `/drawers/${client.drawerId}/folders`);
}

describe('names', () => {
  it('lists custom folders after the default ones, by name', async () => {
    for (const name of ['Job 10', 'accounts', 'Job 2']) await createFolder(name);
    const names = await listFolderNames(owner);
    expect(names.slice(-4)).toEqual(['I-9', 'accounts', 'Job 2', 'Job 10']);
  });

  it('keeps a renamed default folder in its position', async () => {
    await owner.patch(`/folders/${owner.folderIds.AP}`, { name: 'Payables' });
    const names = await listFolderNames(owner);
    expect(names[0]).toBe('Payables');
  });

  it("refuses a rename to a sibling's name", async () => {
    const { body } = await owner.patch(`/folders/${owner.folderIds.AP}`, { name: 'bank' });
    expect(body.code).toBe('name_taken');
  });

  it('does not reveal the name of a hidden folder by refusing it', async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    const folder = await createFolder('Buyout');
    await setLock(server, 'folder', folder.id, [owner]);
    const { status } = await otherOwner.post(`/drawers/${owner.drawerId}/folders`, {
      name: 'Buyout',
    });
    expect(status).toBe(200);
  });
});

describe('sensitivity', () => {
  it('hides the four sensitive default folders without sensitive access', async () => {
    const member = await addMember(server, owner);
    expect(await listFolderNames(member)).toEqual([
      'AP',
      'AR',
      'Bank',
      'Taxes',
      'Insurance',
      'Licenses & Permits',
      'Fleet',
    ]);
  });

  it('refuses to clear a sensitive default folder, even after a rename', async () => {
    await owner.patch(`/folders/${owner.folderIds.HR}`, { name: 'People' });
    const { body } = await owner.patch(`/folders/${owner.folderIds.HR}`, { sensitive: false });
    expect(body.code).toBe('always_sensitive');
  });

  it('marks the documents of a folder that becomes sensitive', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.Bank });
    await owner.patch(`/folders/${owner.folderIds.Bank}`, { sensitive: true });
    expect((await owner.get(`/documents/${id}`)).body.sensitive).toBe(true);
  });

  it('keeps documents sensitive when their folder is cleared', async () => {
    const folder = await createFolder('Payroll', true);
    const { id } = await uploadDocument(owner, { folderId: folder.id });
    await requireSuccess(owner.patch(`/folders/${folder.id}`, { sensitive: false }));
    expect((await owner.get(`/documents/${id}`)).body.sensitive).toBe(true);
  });
});

describe('deletion', () => {
  it('removes an empty folder from its drawer', async () => {
    await owner.delete(`/folders/${owner.folderIds.Fleet}`);
    expect(await listFolderNames(owner)).not.toContain('Fleet');
  });

  it('frees the name of a deleted folder', async () => {
    await owner.delete(`/folders/${owner.folderIds.Fleet}`);
    expect(await createFolder('Fleet')).toMatchObject({ name: 'Fleet', isDefault: false });
  });

  it("refuses a folder that holds another member's unfinished upload", async () => {
    const member = await addMember(server, owner);
    await createDocument(member, { folderId: owner.folderIds.Fleet });
    const { body } = await owner.delete(`/folders/${owner.folderIds.Fleet}`);
    expect(body.code).toBe('not_empty');
  });

  it('accepts a folder that holds only deleted documents', async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.Fleet });
    await updateDocumentRow(server, id, { deletedAt: new Date() });
    const { status } = await owner.delete(`/folders/${owner.folderIds.Fleet}`);
    expect(status).toBe(204);
  });
});

it('audits each kind of folder change', async () => {
  const { id } = await createFolder('Wages');
  await owner.patch(`/folders/${id}`, { name: 'Payroll', sensitive: true });
  await owner.delete(`/folders/${id}`);
  const events = await server.dependencies.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, id))
    .orderBy(auditEvents.id);
  expect(events).toMatchObject([
    { action: 'create_folder', actorId: owner.memberId },
    { action: 'rename_folder', before: { name: 'Wages' }, after: { name: 'Payroll' } },
    { action: 'change_folder_sensitivity', after: { sensitive: true } },
    { action: 'delete_folder' },
  ]);
});
