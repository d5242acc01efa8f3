import {
  addMember,
  createOwner,
  type MemberClient,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { putLock } from '@drawerful/test/helpers/locks';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;
let documentId: string;

describe.each(['drawer', 'folder', 'document'] as const)('a %s lock', (type) => {
  let itemId: string;

  beforeEach(async () => {
    owner = await createOwner(server);
    member = await addMember(server, owner);
    ({ id: documentId } = await uploadDocument(owner, { folderId: owner.folderIds.AP }));
    itemId = { drawer: owner.drawerId, folder: owner.folderIds.AP, document: documentId }[type];
  });

  async function listLockEvents() {
    const { body } = await owner.get('/activity?actions=lock,unlock');
    return body.items;
  }

  it('includes its setter, and each member once', async () => {
    const { body } = await putLock(owner, type, itemId, [member, member]);
    expect(body).toMatchObject({ id: itemId, lockedTo: [member.memberId, owner.memberId] });
  });

  it('hides the document from an excluded member', async () => {
    await putLock(owner, type, itemId, []);
    expect((await member.get(`/documents/${documentId}`)).status).toBe(403);
  });

  it('is removed by null', async () => {
    await putLock(owner, type, itemId, []);
    await putLock(owner, type, itemId, null);
    expect((await member.get(`/documents/${documentId}`)).status).toBe(200);
  });

  it('is audited with its old and new members', async () => {
    await putLock(owner, type, itemId, []);
    await putLock(owner, type, itemId, null);
    const locked = { lockedTo: [owner.memberId] };
    expect(await listLockEvents()).toMatchObject([
      { action: 'unlock', subjectId: itemId, before: locked, after: { lockedTo: null } },
      { action: 'lock', subjectId: itemId, before: { lockedTo: null }, after: locked },
    ]);
  });

  it('writes no event when its members are unchanged', async () => {
    await putLock(owner, type, itemId, [member]);
    await putLock(owner, type, itemId, [owner, member]);
    expect(await listLockEvents()).toHaveLength(1);
  });

  it('cannot be set by a member', async () => {
    expect((await putLock(member, type, itemId, [])).body.code).toBe('owner_required');
  });

  it('cannot be removed by an excluded owner', async () => {
    const excludedOwner = await addMember(server, owner, { role: 'owner' });
    await putLock(owner, type, itemId, []);
    expect((await putLock(excludedOwner, type, itemId, null)).body.code).toBe('forbidden');
  });

  it("cannot include another business's member", async () => {
    const foreignOwner = await createOwner(server);
    expect((await putLock(owner, type, itemId, [foreignOwner])).body.code).toBe('forbidden');
  });
});
