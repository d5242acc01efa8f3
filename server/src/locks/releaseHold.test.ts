import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { createPng } from '@drawerful/test/helpers/files';
import { listEvents, putFile } from '@drawerful/test/helpers/pages';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let creator: MemberClient;
let member: MemberClient;
let documentId: string;

beforeEach(async () => {
  const owner = await createOwner(server);
  creator = await addMember(server, owner);
  member = await addMember(server, owner);
  ({ id: documentId } = await uploadDocument(creator, { name: 'Receipt' }));
});

function releaseHold(client: MemberClient) {
  return client.post(`/documents/${documentId}/release`);
}

it('shows a released entry to members without sensitive access', async () => {
  await releaseHold(creator);
  expect(await listNames(member, '/basket')).toEqual(['Receipt']);
});

it('is refused to a member who cannot see the entry', async () => {
  expect((await releaseHold(member)).body.code).toBe('forbidden');
});

it('writes one event for repeated releases', async () => {
  await requireSuccess(releaseHold(creator));
  await requireSuccess(releaseHold(creator));
  expect(await listEvents(creator, documentId, 'release_hold')).toMatchObject([
    { actorId: creator.memberId, before: { holdReason: 'unread' }, after: { holdReason: null } },
  ]);
});

it('keeps an entry hidden that is marked sensitive', async () => {
  await requireSuccess(creator.patch(`/documents/${documentId}`, { sensitive: true }));
  await requireSuccess(releaseHold(creator));
  expect(await listNames(member, '/basket')).toEqual([]);
});

it('holds a released entry again when a page is added', async () => {
  await requireSuccess(releaseHold(creator));
  await requireSuccess(putFile(creator, documentId, 1, await createPng()));
  expect(await listNames(member, '/basket')).toEqual([]);
});
