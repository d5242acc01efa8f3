import { randomUUID } from 'node:crypto';
import {
  addMember,
  createDocument,
  createOwner,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function listEvents(client: MemberClient, documentId: string) {
  const { items } = await requireSuccess(client.get(`/documents/${documentId}/history`));
  return items;
}

it('lists the creation and each opening, newest first', async () => {
  const { id } = await uploadDocument(owner);
  await owner.get(`/documents/${id}`);
  await owner.get(`/documents/${id}`);
  expect(await listEvents(owner, id)).toMatchObject([
    { action: 'view' },
    { action: 'view' },
    { action: 'create' },
  ]);
});

it('writes one event per kind of change, with only the changed fields', async () => {
  const { HR } = owner.folderIds;
  const { id } = await createDocument(owner, { name: 'Letter', paperDate: '2026-03-01' });
  await owner.patch(`/documents/${id}`, {
    name: 'Offer',
    folderId: HR,
    paperDate: '2026-03-01',
    dueDate: '2026-04-01',
  });
  expect(await listEvents(owner, id)).toEqual([
    expect.objectContaining({
      action: 'change_dates',
      before: { dueDate: null },
      after: { dueDate: '2026-04-01' },
    }),
    expect.objectContaining({
      action: 'change_sensitivity',
      before: { sensitive: false },
      after: { sensitive: true },
    }),
    expect.objectContaining({
      action: 'move',
      before: { folderId: null },
      after: { folderId: HR },
    }),
    expect.objectContaining({
      action: 'rename',
      before: { name: 'Letter' },
      after: { name: 'Offer' },
    }),
    expect.objectContaining({ action: 'create' }),
  ]);
});

it('writes no event for a save that changes nothing', async () => {
  const { id } = await createDocument(owner, { name: 'Letter' });
  await requireSuccess(owner.patch(`/documents/${id}`, { name: ' Letter ', folderId: null }));
  expect(await listEvents(owner, id)).toMatchObject([{ action: 'create' }]);
});

it('writes no event for a refused save', async () => {
  const { id } = await createDocument(owner);
  await owner.patch(`/documents/${id}`, { name: 'Letter', folderId: randomUUID() });
  expect(await listEvents(owner, id)).toMatchObject([{ action: 'create' }]);
});

it('records that a document became sensitive with its folder', async () => {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.Bank });
  await owner.patch(`/folders/${owner.folderIds.Bank}`, { sensitive: true });
  const [event] = await listEvents(owner, id);
  expect(event).toMatchObject({ action: 'change_sensitivity', after: { sensitive: true } });
});

it('resolves the current names of the actor, document and folders', async () => {
  const { AP, AR } = owner.folderIds;
  const member = await addMember(server, owner, { displayName: 'Dana Reyes' });
  const { id } = await uploadDocument(owner, { folderId: AP, name: 'Invoice' });
  await member.patch(`/documents/${id}`, { folderId: AR });
  await owner.patch(`/folders/${AP}`, { name: 'Payables' });
  const [event] = await listEvents(owner, id);
  expect(event.namesById).toEqual({
    [member.memberId]: 'Dana Reyes',
    [id]: 'Invoice',
    [AP]: 'Payables',
    [AR]: 'AR',
  });
});

it('omits the id and name of a folder that the reader cannot see', async () => {
  const { AP, Insurance } = owner.folderIds;
  const member = await addMember(server, owner, { allowedFolderIds: [AP] });
  const { id } = await uploadDocument(owner, { folderId: Insurance });
  await owner.patch(`/documents/${id}`, { folderId: AP });
  const events = await listEvents(member, id);
  expect(events[0]).toMatchObject({ before: { folderId: 'hidden' }, after: { folderId: AP } });
  expect(JSON.stringify(events)).not.toContain(Insurance);
  expect(JSON.stringify(events)).not.toContain('Insurance');
});

it('refuses the history of a hidden document', async () => {
  const member = await addMember(server, owner);
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.HR });
  const { body } = await member.get(`/documents/${id}/history`);
  expect(body.code).toBe('forbidden');
});

it('pages through events with a cursor', async () => {
  const { id } = await createDocument(owner);
  await owner.get(`/documents/${id}`);
  const { body: firstPage } = await owner.get(`/documents/${id}/history?limit=1`);
  const { body: lastPage } = await owner.get(
    `/documents/${id}/history?limit=1&cursor=${firstPage.nextCursor}`,
  );
  expect(lastPage).toMatchObject({ items: [{ action: 'create' }], nextCursor: null });
});
