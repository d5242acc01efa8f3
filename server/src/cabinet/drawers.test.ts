import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setLock,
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

function createDrawer(name: string) {
  return requireSuccess(owner.post('/drawers', { name }));
}

it('gives a new drawer the default folders', async () => {
  const drawer = await createDrawer('Warehouse');
  expect(await listNames(owner, `/drawers/${drawer.id}/folders`)).toEqual(
    Object.keys(owner.folderIds),
  );
});

it('pages through drawers in creation order', async () => {
  await createDrawer('Warehouse');
  await createDrawer('Archive');
  const { body: firstPage } = await owner.get('/drawers?limit=2');
  const { body: lastPage } = await owner.get(`/drawers?limit=2&cursor=${firstPage.nextCursor}`);
  expect(firstPage.items).toMatchObject([{ name: 'Main' }, { name: 'Warehouse' }]);
  expect(lastPage).toMatchObject({ items: [{ name: 'Archive' }], nextCursor: null });
});

it('lists only the drawers that a member is allowed', async () => {
  const drawer = await createDrawer('Warehouse');
  const member = await addMember(server, owner, { allowedDrawerIds: [drawer.id] });
  expect(await listNames(member, '/drawers')).toEqual(['Warehouse']);
});

it('refuses to create a drawer for a member', async () => {
  const member = await addMember(server, owner);
  const { body } = await member.post('/drawers', { name: 'Warehouse' });
  expect(body.code).toBe('owner_required');
});

it('refuses a name that differs from another only in case and spaces', async () => {
  const { body } = await owner.post('/drawers', { name: ' main ' });
  expect(body.code).toBe('name_taken');
});

it('renames a drawer to another case of its own name', async () => {
  await owner.patch(`/drawers/${owner.drawerId}`, { name: 'MAIN' });
  expect(await listNames(owner, '/drawers')).toEqual(['MAIN']);
});

it('deletes an empty drawer with its folders', async () => {
  await owner.delete(`/drawers/${owner.drawerId}`);
  expect((await owner.get('/cabinet')).body).toEqual({
    drawers: [],
    folders: [],
    basketCount: 0,
    reviewCount: 0,
  });
});

it('refuses to delete a drawer that holds a document in a hidden folder', async () => {
  const otherOwner = await addMember(server, owner, { role: 'owner' });
  await uploadDocument(otherOwner, { folderId: owner.folderIds.AP });
  await setLock(server, 'folder', owner.folderIds.AP, [otherOwner]);
  const { body } = await owner.delete(`/drawers/${owner.drawerId}`);
  expect(body.code).toBe('not_empty');
});

it('audits the creation, renaming and deletion of a drawer', async () => {
  const { id } = await createDrawer('Warehouse');
  await owner.patch(`/drawers/${id}`, { name: 'Depot' });
  await owner.delete(`/drawers/${id}`);
  const events = await server.dependencies.database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.subjectId, id))
    .orderBy(auditEvents.id);
  expect(events).toMatchObject([
    { action: 'create_drawer', actorId: owner.memberId },
    { action: 'rename_drawer', before: { name: 'Warehouse' }, after: { name: 'Depot' } },
    { action: 'delete_drawer' },
  ]);
});
