import { randomUUID } from 'node:crypto';
import {
  addMember,
  createDocument,
  createOwner,
  listNames,
  requireSuccess,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner;
let member;
let folderId;
let documentId;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner, { displayName: 'Dana Reyes' });
  folderId = owner.folderIds.Bank;
  documentId = (await uploadDocument(owner, { folderId, name: 'Statement' })).id;
  await requireSuccess(member.delete(`/documents/${documentId}`));
});

function restoreDocument(client, id = documentId) {
  return client.post(`/documents/${id}/restore`);
}

it('removes a deleted document from its folder', async () => {
  expect(await listNames(owner, `/folders/${folderId}/documents`)).toEqual([]);
});

describe('Undo', () => {
  it('restores the document for the deleter within a minute', async () => {
    server.clock.advanceTime(50_000);
    await restoreDocument(member);
    expect(await listNames(member, '/search?q=statement')).toEqual(['Statement']);
  });

  it('is refused after a minute, as an unknown id is', async () => {
    server.clock.advanceTime(60_001);
    const { body } = await restoreDocument(member, randomUUID());
    expect(await restoreDocument(member)).toMatchObject({ status: 403, body });
  });

  it('is refused to another member', async () => {
    expect((await restoreDocument(await addMember(server, owner))).status).toBe(403);
  });

  it('is refused to a deleter who has lost access', async () => {
    await setLock(server, 'folder', folderId, [owner]);
    expect((await restoreDocument(member)).status).toBe(403);
  });
});

describe('Trash', () => {
  it('names the location and the deleter', async () => {
    expect((await owner.get('/trash')).body.items).toMatchObject([
      { name: 'Statement', drawerName: 'Main', folderName: 'Bank', deletedByName: 'Dana Reyes' },
    ]);
  });

  it('is refused to a member', async () => {
    expect((await member.get('/trash')).body.code).toBe('owner_required');
  });

  it("applies a deleted folder's lock", async () => {
    await setLock(server, 'folder', folderId, [owner]);
    await requireSuccess(owner.delete(`/folders/${folderId}`));
    const excludedOwner = await addMember(server, owner, { role: 'owner' });
    expect(await listNames(excludedOwner, '/trash')).toEqual([]);
  });

  it('omits a canceled upload', async () => {
    const { id } = await createDocument(owner);
    await requireSuccess(owner.delete(`/documents/${id}/upload`));
    expect(await listNames(owner, '/trash')).toEqual(['Statement']);
  });

  it('pages from the latest deletion to the earliest', async () => {
    const { id } = await uploadDocument(owner, { name: 'Receipt' });
    await owner.delete(`/documents/${id}`);
    const { nextCursor } = await requireSuccess(owner.get('/trash?limit=1'));
    expect(await listNames(owner, `/trash?cursor=${nextCursor}`)).toEqual(['Statement']);
  });
});

describe('Restore', () => {
  it('returns the pages to an owner after the Undo window', async () => {
    server.clock.advanceTime(86_400_000);
    await restoreDocument(owner);
    expect((await owner.get(`/documents/${documentId}/pages/0`)).status).toBe(200);
  });

  it('writes one event for two concurrent requests', async () => {
    await Promise.all([restoreDocument(owner), restoreDocument(member)]);
    const { items } = await requireSuccess(owner.get(`/documents/${documentId}/history`));
    expect(items.map((event) => event.action)).toEqual(['restore', 'delete', 'create']);
  });

  it('restores a deleted folder and drawer with their locks', async () => {
    await setLock(server, 'folder', folderId, [owner]);
    await setLock(server, 'drawer', owner.drawerId, [owner, member]);
    await requireSuccess(owner.delete(`/drawers/${owner.drawerId}`));
    await restoreDocument(owner);
    expect((await owner.get('/cabinet')).body).toMatchObject({
      drawers: [{ name: 'Main', lockedTo: [owner.memberId, member.memberId] }],
      folders: [{ name: 'Bank', lockedTo: [owner.memberId], documentCount: 1 }],
    });
  });

  it('numbers a restored folder whose name was taken', async () => {
    await requireSuccess(owner.delete(`/folders/${folderId}`));
    await requireSuccess(owner.post(`/drawers/${owner.drawerId}/folders`, { name: 'bank' }));
    await restoreDocument(owner);
    expect(await listNames(owner, `/drawers/${owner.drawerId}/folders`)).toContain('Bank (2)');
  });

  it('marks the document sensitive if its folder became sensitive', async () => {
    await requireSuccess(owner.patch(`/folders/${folderId}`, { sensitive: true }));
    expect((await restoreDocument(owner)).body.sensitive).toBe(true);
  });

  it('leaves the document visible when its folder is deleted concurrently', async () => {
    await Promise.all([restoreDocument(owner), owner.delete(`/folders/${folderId}`)]);
    expect(await listNames(owner, `/folders/${folderId}/documents`)).toEqual(['Statement']);
  });
});
