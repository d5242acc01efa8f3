import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  setMemberAccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { putLock } from '@drawerful/test/helpers/locks';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server, { displayName: 'Olivia' });
  member = await addMember(server, owner, { displayName: 'Ben' });
});

async function getFailedConditions(itemPath: string) {
  const { body } = await owner.get(`${itemPath}/access`);
  return body.members.find(({ id }: { id: string }) => id === member.memberId).failedConditions;
}

it("returns the item's lock and every member by name", async () => {
  await putLock(owner, 'drawer', owner.drawerId, []);
  expect((await owner.get(`/drawers/${owner.drawerId}/access`)).body).toMatchObject({
    lockedTo: [owner.memberId],
    members: [
      { displayName: 'Ben', role: 'member', failedConditions: ['drawerLock'] },
      { displayName: 'Olivia', role: 'owner', failedConditions: [] },
    ],
  });
});

it('lists every failed condition on the path of a document', async () => {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
  await setMemberAccess(server, member, { allowedDrawerIds: [], allowedFolderIds: [] });
  await putLock(owner, 'folder', owner.folderIds.HR, []);
  await putLock(owner, 'document', id, []);
  expect(await getFailedConditions(`/documents/${id}`)).toEqual([
    'drawerAllowed',
    'folderAllowed',
    'folderLock',
    'folderSensitivity',
    'documentLock',
    'documentSensitivity',
  ]);
});

it('shows that a lock grants no sensitive access', async () => {
  await putLock(owner, 'folder', owner.folderIds.HR, [member]);
  expect(await getFailedConditions(`/folders/${owner.folderIds.HR}`)).toEqual([
    'folderSensitivity',
  ]);
});

it('applies no drawer or folder condition to a Filing Basket entry', async () => {
  const { id } = await uploadDocument(owner);
  await setMemberAccess(server, member, { allowedDrawerIds: [] });
  expect(await getFailedConditions(`/documents/${id}`)).toEqual(['basketHold', 'basketAllowed']);
});

it('reports an unfinished upload', async () => {
  const { id } = await createDocument(owner, { folderId: owner.folderIds.AP });
  expect(await getFailedConditions(`/documents/${id}`)).toEqual(['uploadStatus']);
});

it('is refused to a member', async () => {
  expect((await member.get(`/drawers/${owner.drawerId}/access`)).body.code).toBe('owner_required');
});

it('is refused to an owner whom a lock excludes', async () => {
  await setMemberAccess(server, member, { role: 'owner' });
  await putLock(owner, 'drawer', owner.drawerId, []);
  expect((await member.get(`/drawers/${owner.drawerId}/access`)).body.code).toBe('forbidden');
});
