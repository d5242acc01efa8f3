import {
  addMember,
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

it('tells a member who cannot see the document, and why', async () => {
  await addMember(server, owner, { displayName: 'Carla' });
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await putLock(owner, 'document', id, [member]);

  expect((await member.get(`/documents/${id}/assignees`)).body.members).toMatchObject([
    { displayName: 'Ben', failedConditions: [] },
    { displayName: 'Carla', failedConditions: ['documentLock'] },
    { displayName: 'Olivia', failedConditions: [] },
  ]);
});

it('lists a limited member as assignable for a released basket entry', async () => {
  await setMemberAccess(server, member, { allowedDrawerIds: [] });
  const { id } = await uploadDocument(owner, { folderId: null });
  await owner.post(`/documents/${id}/release`);

  const [limitedMember] = (await owner.get(`/documents/${id}/assignees`)).body.members;
  expect(limitedMember).toMatchObject({ id: member.memberId, failedConditions: [] });
});

it('refuses a caller who cannot see the document', async () => {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
  expect((await member.get(`/documents/${id}/assignees`)).status).toBe(403);
});
