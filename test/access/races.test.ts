import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { type ApiResponse, signUp } from '../helpers/apiClient';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  uploadDocument,
} from '../helpers/cabinet';
import { acceptInvite, createInvite } from '../helpers/invites';
import { startTestServer, type TestServer } from '../helpers/server';
import { listUnreachableDocuments, loadBusinessState } from './businessState';
import { overlapRequests } from './overlapRequests';

let server: TestServer;
let owner: MemberClient;
let coOwner: MemberClient;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  owner = await createOwner(server);
  coOwner = await addMember(server, owner, { role: 'owner' });
});

/** Returns "accepted" or the error code for each response. */
function getOutcomes(responses: ApiResponse[]) {
  return responses.map(({ status, body }) => (status < 400 ? 'accepted' : body.code));
}

function demoteOwner(actor: MemberClient, target: MemberClient) {
  return actor.patch(`/members/${target.memberId}`, { role: 'member' });
}

function lockToSelf(actor: MemberClient, itemPath: string) {
  return actor.put(`${itemPath}/lock`, { lockedTo: [actor.memberId] });
}

it('refuses an invite code while it is being revoked', async () => {
  const invitee = await signUp(server);
  const { id, code } = await createInvite(owner, invitee.email);
  const responses = await overlapRequests(
    server,
    () => owner.delete(`/invites/${id}`),
    () => acceptInvite(invitee, code),
  );
  expect(getOutcomes(responses)).toEqual(['accepted', 'invite_revoked']);
});

describe('one owner remains', () => {
  it('when two owners demote each other', async () => {
    const responses = await overlapRequests(
      server,
      () => demoteOwner(owner, coOwner),
      () => demoteOwner(coOwner, owner),
    );
    expect(getOutcomes(responses)).toEqual(['accepted', 'owner_required']);
    expect((await owner.get('/me')).body.role).toBe('owner');
  });

  it('when two owners remove each other', async () => {
    const responses = await overlapRequests(
      server,
      () => owner.delete(`/members/${coOwner.memberId}`),
      () => coOwner.delete(`/members/${owner.memberId}`),
    );
    expect(getOutcomes(responses)).toEqual(['accepted', 'business_required']);
  });

  it('when one owner leaves and the other demotes themselves', async () => {
    const responses = await overlapRequests(
      server,
      () => owner.delete('/me/membership'),
      () => demoteOwner(coOwner, coOwner),
    );
    expect(getOutcomes(responses)).toEqual(['accepted', 'last_owner']);
  });
});

describe('a deleted folder holds no document', () => {
  let folderId: string;

  beforeEach(async () => {
    const path = `/drawers/${owner.drawerId}/folders`;
    folderId = (await requireSuccess(owner.post(path, { name: 'Jobs' }))).id;
  });

  const deleteFolder = () => coOwner.delete(`/folders/${folderId}`);

  it('when filing from the basket starts before the deletion', async () => {
    const { id } = await uploadDocument(owner);
    const fileDocument = () => owner.patch(`/documents/${id}`, { folderId });
    const responses = await overlapRequests(server, fileDocument, deleteFolder);
    expect(getOutcomes(responses)).toEqual(['accepted', 'not_empty']);
  });

  it('when filing from the basket starts during the deletion', async () => {
    const { id } = await uploadDocument(owner);
    const fileDocument = () => owner.patch(`/documents/${id}`, { folderId });
    const responses = await overlapRequests(server, deleteFolder, fileDocument);
    expect(getOutcomes(responses)).toEqual(['accepted', 'forbidden']);
  });

  it('when a restore starts during the deletion', async () => {
    const { id } = await uploadDocument(owner, { name: 'Estimate', folderId });
    await requireSuccess(owner.delete(`/documents/${id}`));
    await overlapRequests(server, deleteFolder, () => owner.post(`/documents/${id}/restore`));
    expect(await listNames(owner, `/folders/${folderId}/documents`)).toEqual(['Estimate']);
  });
});

describe('a document stays visible to an owner', () => {
  let documentPath: string;

  beforeEach(async () => {
    const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
    documentPath = `/documents/${id}`;
  });

  async function loadUnreachableDocuments() {
    return listUnreachableDocuments(await loadBusinessState(server, owner.businessId));
  }

  it('when two owners lock it and its folder against each other', async () => {
    await overlapRequests(
      server,
      () => lockToSelf(owner, documentPath),
      () => lockToSelf(coOwner, `/folders/${owner.folderIds.AP}`),
    );
    expect(await loadUnreachableDocuments()).toEqual([]);
  });

  it('when it is locked and moves to a drawer that the other owner is locking', async () => {
    await requireSuccess(owner.patch(documentPath, { folderId: null }));
    await requireSuccess(lockToSelf(owner, documentPath));
    await overlapRequests(
      server,
      () => owner.patch(documentPath, { folderId: owner.folderIds.AP }),
      () => lockToSelf(coOwner, `/drawers/${owner.drawerId}`),
    );
    expect(await loadUnreachableDocuments()).toEqual([]);
  });
});

it('refuses a lock from an owner who is being demoted', async () => {
  const responses = await overlapRequests(
    server,
    () => demoteOwner(owner, coOwner),
    () => lockToSelf(coOwner, `/drawers/${owner.drawerId}`),
  );
  expect(getOutcomes(responses)).toEqual(['accepted', 'owner_required']);
});
