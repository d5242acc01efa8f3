import {
  addMember,
  createOwner,
  listNames,
  requireSuccess,
  setLock,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, test } from 'vitest';

const server = await getSharedServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { displayName: 'Zoe' });
});

function patchMember(member, body, client = owner) {
  return client.patch(`/members/${member.memberId}`, body);
}

async function listChangeEvents() {
  const { items } = await requireSuccess(owner.get('/activity?actions=change_member'));
  return items;
}

describe('GET /members', () => {
  test('lists colleagues by name to an ordinary member', async () => {
    const member = await addMember(server, owner, { displayName: 'adam' });
    const { body } = await member.get('/members');
    expect(body.items.map((item) => item.displayName)).toEqual(['adam', 'Zoe']);
  });

  test('omits allowed ids that are hidden from the caller', async () => {
    const { AP, HR } = owner.folderIds;
    await addMember(server, owner, { displayName: 'Ann', allowedFolderIds: [AP, HR] });
    const member = await addMember(server, owner);
    const { body } = await member.get('/members');
    expect(body.items[0].allowedFolderIds).toEqual([AP]);
  });
});

describe('PATCH /members/:id', () => {
  test('applies to the next request', async () => {
    const member = await addMember(server, owner);
    await patchMember(member, { allowedFolderIds: [owner.folderIds.Fleet] });
    expect(await listNames(member, `/drawers/${owner.drawerId}/folders`)).toEqual(['Fleet']);
  });

  test('audits only the changed fields', async () => {
    const member = await addMember(server, owner);
    await patchMember(member, { role: 'owner', sensitiveAccess: false });
    const [{ before, after }] = await listChangeEvents();
    expect({ before, after }).toEqual({ before: { role: 'member' }, after: { role: 'owner' } });
  });

  test('writes no event for a reordered list', async () => {
    const { AP, AR } = owner.folderIds;
    const member = await addMember(server, owner, { allowedFolderIds: [AP, AR] });
    await requireSuccess(patchMember(member, { allowedFolderIds: [AR, AP] }));
    expect(await listChangeEvents()).toEqual([]);
  });

  test('refuses an ordinary member', async () => {
    const member = await addMember(server, owner);
    const { body } = await patchMember(member, { role: 'owner' }, member);
    expect(body.code).toBe('owner_required');
  });

  test("refuses another business's member", async () => {
    const { body } = await patchMember(await createOwner(server), { role: 'member' });
    expect(body.code).toBe('forbidden');
  });

  test("refuses another business's drawer", async () => {
    const { drawerId } = await createOwner(server);
    const { body } = await patchMember(owner, { allowedDrawerIds: [drawerId] });
    expect(body.code).toBe('forbidden');
  });

  test('refuses to demote the last owner', async () => {
    const { body } = await patchMember(owner, { role: 'member' });
    expect(body.code).toBe('last_owner');
  });

  test('lets one of two concurrent mutual demotions succeed', async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    const responses = await Promise.all([
      patchMember(otherOwner, { role: 'member' }),
      patchMember(owner, { role: 'member' }, otherOwner),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 403]);
  });

  test("adds the remaining owner to a demoted owner's lock", async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    await setLock(server, 'drawer', owner.drawerId, [otherOwner]);
    await patchMember(otherOwner, { role: 'member' });
    expect(await listNames(owner, '/drawers')).toEqual(['Main']);
  });

  test("revokes a demoted owner's invites, even after re-promotion", async () => {
    const otherOwner = await addMember(server, owner, { role: 'owner' });
    await requireSuccess(otherOwner.post('/invites', { email: 'new@example.com', role: 'owner' }));
    await patchMember(otherOwner, { role: 'member' });
    await patchMember(otherOwner, { role: 'owner' });
    expect((await owner.get('/invites')).body.items).toEqual([]);
  });

  test.each([[[]], [null]])(
    'leaves access inside a hidden drawer unchanged when allowedFolderIds=%j',
    async (allowedFolderIds) => {
      const otherOwner = await addMember(server, owner, { role: 'owner' });
      const member = await addMember(server, owner, {
        allowedDrawerIds: [owner.drawerId],
        allowedFolderIds: [owner.folderIds.AP],
      });
      await setLock(server, 'drawer', owner.drawerId, [otherOwner, member]);
      await requireSuccess(patchMember(member, { allowedDrawerIds: [], allowedFolderIds }));
      expect(await listNames(member, `/drawers/${owner.drawerId}/folders`)).toEqual(['AP']);
    },
  );
});
