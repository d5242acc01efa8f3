import {
  addMember,
  createOwner,
  requireSuccess,
  setLock,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';
import { recordAuditEvents } from './recordEvent';

const server = await getSharedServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server, { timeZone: 'America/Los_Angeles' });
});

async function listEvents(client, query = '') {
  const { items } = await requireSuccess(client.get(`/activity?${query}`));
  return items;
}

function recordEventsAt(timestamps) {
  const events = timestamps.map((timestamp) => ({
    actor: { id: owner.memberId, businessId: owner.businessId },
    action: 'rename_drawer',
    subjectType: 'drawer',
    subjectId: owner.drawerId,
    at: new Date(timestamp),
  }));
  return recordAuditEvents(server.dependencies.database, events);
}

it("lists only the business's own events, newest first", async () => {
  await createOwner(server);
  expect(await listEvents(owner)).toMatchObject([
    { action: 'create_drawer' },
    { action: 'create_business' },
  ]);
});

it('is refused to a member', async () => {
  const member = await addMember(server, owner);
  expect((await member.get('/activity')).body.code).toBe('owner_required');
});

it('filters by actor', async () => {
  const member = await addMember(server, owner);
  const { id } = await uploadDocument(member);
  expect(await listEvents(owner, `actorId=${member.memberId}`)).toMatchObject([{ documentId: id }]);
});

it('filters by several actions', async () => {
  await uploadDocument(owner);
  expect(await listEvents(owner, 'actions=create,create_business')).toMatchObject([
    { action: 'create' },
    { action: 'create_business' },
  ]);
});

it("filters by a day in the reader's time zone, across a clock change", async () => {
  const [lastInstant, firstInstant] = ['2026-03-09T06:59:59.999Z', '2026-03-08T08:00:00.000Z'];
  await recordEventsAt([
    '2026-03-08T07:59:59.999Z',
    firstInstant,
    lastInstant,
    '2026-03-09T07:00:00.000Z',
  ]);
  expect(await listEvents(owner, 'from=2026-03-08&to=2026-03-08')).toMatchObject([
    { at: lastInstant },
    { at: firstInstant },
  ]);
});

it('accepts the widest date range', async () => {
  expect(await listEvents(owner, 'from=1000-01-01&to=9999-12-31')).toHaveLength(2);
});

it('pages through events with equal timestamps', async () => {
  const { nextCursor } = await requireSuccess(owner.get('/activity?limit=1'));
  expect(await listEvents(owner, `cursor=${nextCursor}`)).toMatchObject([
    { action: 'create_business' },
  ]);
});

it('names a deleted document', async () => {
  const { id } = await uploadDocument(owner, { name: 'Receipt' });
  await owner.delete(`/documents/${id}`);
  expect(await listEvents(owner, 'actions=delete')).toMatchObject([
    { namesById: { [id]: 'Receipt' } },
  ]);
});

it('omits a locked drawer and its contents for an excluded owner', async () => {
  const excludedOwner = await addMember(server, owner, { role: 'owner' });
  const expectedEvents = await listEvents(excludedOwner);
  const drawer = await requireSuccess(owner.post('/drawers', { name: 'Private' }));
  const folder = await requireSuccess(
    owner.post(`/drawers/${drawer.id}/folders`, { name: 'Sale' }),
  );
  await uploadDocument(owner, { folderId: folder.id });
  await setLock(server, 'drawer', drawer.id, [owner]);
  expect(await listEvents(excludedOwner)).toEqual(expectedEvents);
});

it("redacts a hidden folder in a member's access", async () => {
  const { AP, Bank } = owner.folderIds;
  const member = await addMember(server, owner);
  const excludedOwner = await addMember(server, owner, { role: 'owner' });
  await requireSuccess(
    owner.patch(`/members/${member.memberId}`, { allowedFolderIds: [AP, Bank] }),
  );
  await setLock(server, 'folder', Bank, [owner]);
  const [event] = await listEvents(excludedOwner, 'actions=change_member');
  expect(new Set(event.after.allowedFolderIds)).toEqual(new Set([AP, 'hidden']));
});

it('identifies events by random UUIDs', async () => {
  const [event] = await listEvents(owner);
  expect(event.id).toMatch(/^[\da-f]{8}-[\da-f]{4}-4/);
});
