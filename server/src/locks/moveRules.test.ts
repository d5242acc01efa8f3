import {
  addMember,
  createOwner,
  type MemberClient,
  requireSuccess,
  setMemberAccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { putLock } from '@drawerful/test/helpers/locks';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let admittedMember: MemberClient;
let excludedMember: MemberClient;
let documentId: string;

beforeEach(async () => {
  owner = await createOwner(server);
  admittedMember = await addMember(server, owner);
  excludedMember = await addMember(server, owner, { displayName: 'Ben' });
  ({ id: documentId } = await uploadDocument(owner, { folderId: owner.folderIds.Bank }));
  await requireSuccess(putLock(owner, 'folder', owner.folderIds.Bank, [admittedMember]));
});

/** Moves the document out of its locked folder, by default to AP. */
function moveDocument(client: MemberClient, fields = {}) {
  return client.patch(`/documents/${documentId}`, { folderId: owner.folderIds.AP, ...fields });
}

describe("an owner's move out of a locked folder", () => {
  it('answers 409 with the members who would gain access', async () => {
    expect(await moveDocument(owner)).toMatchObject({
      status: 409,
      body: {
        code: 'move_confirmation_required',
        message: expect.stringContaining('Ben'),
        gainingMembers: [{ id: excludedMember.memberId, displayName: 'Ben' }],
      },
    });
  });

  it('changes nothing until it is confirmed', async () => {
    await moveDocument(owner);
    expect((await excludedMember.get(`/documents/${documentId}`)).status).toBe(403);
  });

  it('is applied once it is confirmed', async () => {
    await moveDocument(owner, { confirmedMemberIds: [excludedMember.memberId] });
    expect((await excludedMember.get(`/documents/${documentId}`)).status).toBe(200);
  });

  it('needs a new confirmation if another member has joined', async () => {
    await addMember(server, owner);
    const { body } = await moveDocument(owner, { confirmedMemberIds: [excludedMember.memberId] });
    expect(body.gainingMembers).toHaveLength(2);
  });

  it('needs a confirmation for the Filing Basket, despite the hold', async () => {
    const { body } = await moveDocument(owner, { folderId: null });
    expect(body.code).toBe('move_confirmation_required');
  });

  it('needs no confirmation if nobody gains access', async () => {
    await setMemberAccess(server, excludedMember, { allowedDrawerIds: [] });
    expect((await moveDocument(owner)).status).toBe(200);
  });
});

describe("a member's move out of a locked folder", () => {
  it.each([
    ['to an unlocked folder', {}],
    ['to the Filing Basket', { folderId: null }],
    ['under a sensitive mark', { sensitive: true }],
  ])('is refused %s', async (_description, fields) => {
    expect((await moveDocument(admittedMember, fields)).body.code).toBe('owner_required');
  });

  it('is refused despite a confirmation', async () => {
    const confirmedMemberIds = [excludedMember.memberId];
    const { body } = await moveDocument(admittedMember, { confirmedMemberIds });
    expect(body.code).toBe('owner_required');
  });

  it('is allowed to a folder with the same lock', async () => {
    await requireSuccess(putLock(owner, 'folder', owner.folderIds.AP, [admittedMember]));
    expect((await moveDocument(admittedMember)).status).toBe(200);
  });

  it("is allowed if the document's own lock excludes the same members", async () => {
    await requireSuccess(putLock(owner, 'document', documentId, [admittedMember]));
    expect((await moveDocument(admittedMember)).status).toBe(200);
  });

  it('is refused if no owner could open the document afterward', async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    await requireSuccess(putLock(owner, 'document', documentId, [admittedMember]));
    await requireSuccess(putLock(otherOwner, 'folder', owner.folderIds.AP, [admittedMember]));
    expect((await moveDocument(admittedMember)).body.code).toBe('no_owner_access');
  });
});
