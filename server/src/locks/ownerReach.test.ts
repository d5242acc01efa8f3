import {
  addMember,
  createOwner,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { putLock } from '@drawerful/test/helpers/locks';
import { listEvents } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let otherOwner: MemberClient;
let folderId: string;

beforeEach(async () => {
  owner = await createOwner(server);
  otherOwner = await addMember(server, owner, { role: 'owner' });
  folderId = owner.folderIds.AP;
});

/** Returns the id of a document that only `otherOwner` can see. */
async function createLockedDocument(fields: { folderId: string | null } = { folderId }) {
  const { id } = await uploadDocument(otherOwner, fields);
  await requireSuccess(putLock(otherOwner, 'document', id, []));
  return id;
}

describe('a lock', () => {
  it('is refused if no owner could open a document inside', async () => {
    await createLockedDocument();
    expect((await putLock(owner, 'folder', folderId, [])).body.code).toBe('no_owner_access');
  });

  it('changes nothing when it is refused', async () => {
    const id = await createLockedDocument();
    await putLock(owner, 'drawer', owner.drawerId, []);
    expect((await otherOwner.get(`/documents/${id}`)).status).toBe(200);
  });

  it('is accepted if it includes an owner who passes the inner lock', async () => {
    await createLockedDocument();
    expect((await putLock(owner, 'folder', folderId, [otherOwner])).status).toBe(200);
  });

  it('is refused for a deleted document in a deleted folder', async () => {
    const id = await createLockedDocument();
    await requireSuccess(otherOwner.delete(`/documents/${id}`));
    await requireSuccess(otherOwner.delete(`/folders/${folderId}`));
    expect((await putLock(owner, 'drawer', owner.drawerId, [])).body.code).toBe('no_owner_access');
  });

  it('is refused if a member could then file into a folder that no owner sees', async () => {
    const member = await addMember(server, owner);
    await requireSuccess(putLock(otherOwner, 'folder', folderId, [member]));
    const { body } = await putLock(owner, 'drawer', owner.drawerId, [member]);
    expect(body.code).toBe('no_owner_access');
  });

  it('ignores a deleted folder that has no documents', async () => {
    await requireSuccess(putLock(otherOwner, 'folder', folderId, []));
    await requireSuccess(otherOwner.delete(`/folders/${folderId}`));
    expect((await putLock(owner, 'drawer', owner.drawerId, [])).status).toBe(200);
  });
});

describe.each([
  { change: 'removal', sendChange: () => owner.delete(`/members/${otherOwner.memberId}`) },
  {
    change: 'demotion',
    sendChange: () => owner.patch(`/members/${otherOwner.memberId}`, { role: 'member' }),
  },
])("an owner's $change", ({ sendChange }) => {
  it('repairs every lock on the path of a document', async () => {
    const id = await createLockedDocument();
    await requireSuccess(putLock(otherOwner, 'folder', folderId, []));
    await requireSuccess(putLock(otherOwner, 'drawer', owner.drawerId, []));
    await requireSuccess(sendChange());
    expect((await owner.get(`/documents/${id}`)).status).toBe(200);
  });

  it('audits the repair', async () => {
    const id = await createLockedDocument({ folderId: null });
    await requireSuccess(sendChange());
    const [event] = await listEvents(owner, id, 'lock');
    expect(event).toMatchObject({
      actorId: null,
      after: { lockedTo: expect.arrayContaining([owner.memberId]) },
    });
  });

  it('repairs the lock of a deleted document', async () => {
    const id = await createLockedDocument();
    await requireSuccess(otherOwner.delete(`/documents/${id}`));
    await requireSuccess(sendChange());
    expect((await owner.post(`/documents/${id}/restore`)).status).toBe(200);
  });

  it('adds nobody to a lock that a remaining owner passes', async () => {
    const thirdOwner = await addMember(server, owner, { role: 'owner' });
    const id = await createLockedDocument();
    await requireSuccess(putLock(otherOwner, 'document', id, [thirdOwner]));
    await requireSuccess(sendChange());
    expect((await owner.get(`/documents/${id}`)).status).toBe(403);
  });
});
