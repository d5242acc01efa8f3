import { addMember, createOwner, setLock, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, test } from 'vitest';
import { members } from './tables';

const server = await getSharedServer();
let owner;
let member;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner);
});

describe.each([
  {
    action: 'remove_member',
    endMembership: (client) => owner.delete(`/members/${client.memberId}`),
  },
  { action: 'leave_business', endMembership: (client) => client.delete('/me/membership') },
])('$action', ({ action, endMembership }) => {
  test('ends access with the next request', async () => {
    await endMembership(member);
    expect((await member.get('/drawers')).body.code).toBe('business_required');
  });

  test('is audited', async () => {
    await endMembership(member);
    const { body } = await owner.get(`/activity?actions=${action}`);
    expect(body.items).toMatchObject([{ subjectId: member.memberId }]);
  });

  test('is refused for the last owner', async () => {
    expect((await endMembership(owner)).body.code).toBe('last_owner');
  });

  test("passes an owner's lock to the remaining owner", async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    await setLock(server, 'drawer', owner.drawerId, [otherOwner]);
    await endMembership(otherOwner);
    expect((await owner.get('/drawers')).body.items).toMatchObject([
      { lockedTo: [owner.memberId] },
    ]);
  });
});

test.each(['drawer', 'folder', 'document'] as const)(
  'a member who re-joins is not on an earlier %s lock',
  async (itemType) => {
    const document = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    const itemIds = { drawer: owner.drawerId, folder: owner.folderIds.AP, document: document.id };
    await setLock(server, itemType, itemIds[itemType], [owner, member]);
    await owner.delete(`/members/${member.memberId}`);
    await server.dependencies.database.insert(members).values({
      id: member.memberId,
      businessId: owner.businessId,
      role: 'member',
      joinedAt: server.clock.now(),
    });
    expect((await member.get(`/documents/${document.id}`)).body.code).toBe('forbidden');
  },
);
