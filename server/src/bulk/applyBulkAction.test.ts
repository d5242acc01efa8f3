import { randomUUID } from 'node:crypto';
import type { BulkAction, BulkActionResponse } from '@drawerful/contract';
import {
  addMember,
  createOwner,
  listNames,
  type MemberClient,
  requireSuccess,
  setLock,
  updateDocumentRow,
  uploadDocument,
} from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, describe, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;
let firstId: string;
let secondId: string;

beforeEach(async () => {
  owner = await createOwner(server);
  member = await addMember(server, owner);
  const folderId = owner.folderIds.Bank;
  ({ id: firstId } = await uploadDocument(owner, { folderId, name: 'First' }));
  ({ id: secondId } = await uploadDocument(owner, { folderId, name: 'Second' }));
});

/** Returns each document's error code, or null where the action succeeded. */
async function applyAction(
  client: MemberClient,
  action: BulkAction,
  documentIds = [firstId, secondId],
) {
  const { errors }: BulkActionResponse = await requireSuccess(
    client.post('/bulk-actions', { action, documentIds }),
  );
  return errors.map((error) => error?.code ?? null);
}

function buildMove(confirmedMemberIds?: string[]): BulkAction {
  return { type: 'move', folderId: owner.folderIds.AP, confirmedMemberIds };
}

function listFolder(client: MemberClient, folderName: 'AP' | 'Bank') {
  return listNames(client, `/folders/${owner.folderIds[folderName]}/documents`);
}

describe('a bulk move', () => {
  it('writes one event for each document', async () => {
    await applyAction(member, buildMove());
    const { items } = await requireSuccess(owner.get('/activity?actions=move'));
    expect(items).toMatchObject([
      { documentId: secondId, actorId: member.memberId },
      { documentId: firstId, actorId: member.memberId },
    ]);
  });

  it('reports a hidden and an unknown id alike', async () => {
    await setLock(server, 'document', firstId, [owner]);
    const codes = await applyAction(member, buildMove(), [firstId, randomUUID(), secondId]);
    expect(codes).toEqual(['forbidden', 'forbidden', null]);
  });

  it('moves only the documents that it does not refuse', async () => {
    await setLock(server, 'document', firstId, [owner]);
    await applyAction(member, buildMove());
    expect(await listFolder(owner, 'AP')).toEqual(['Second']);
  });

  it('needs a confirmation only for a document whose audience widens', async () => {
    await setLock(server, 'folder', owner.folderIds.Bank, [owner]);
    await setLock(server, 'document', secondId, [owner]);
    expect(await applyAction(owner, buildMove())).toEqual(['move_confirmation_required', null]);
  });

  it('widens the audience once confirmed', async () => {
    await setLock(server, 'folder', owner.folderIds.Bank, [owner]);
    await applyAction(owner, buildMove([member.memberId]));
    expect(await listFolder(member, 'AP')).toEqual(['Second', 'First']);
  });

  it('keeps a personal basket entry hidden in an ordinary folder', async () => {
    await updateDocumentRow(server, firstId, {
      folderId: null,
      status: 'basket',
      holdReason: 'personal',
    });
    await applyAction(owner, buildMove());
    expect(await listFolder(owner, 'AP')).toEqual(['Second', 'First']);
    expect(await listFolder(member, 'AP')).toEqual(['Second']);
  });
});

it('assigns only the documents that the assignee can see', async () => {
  await setLock(server, 'document', firstId, [owner]);
  const codes = await applyAction(owner, { type: 'assign', assigneeId: member.memberId });
  expect(codes).toEqual(['assignee_no_access', null]);
});

it('locks every document', async () => {
  await applyAction(owner, { type: 'lock', lockedTo: [] });
  expect(await listFolder(member, 'Bank')).toEqual([]);
});

it('refuses a lock by a member who is not an owner', async () => {
  const codes = await applyAction(member, { type: 'lock', lockedTo: [owner.memberId] });
  expect(codes).toEqual(['owner_required', 'owner_required']);
});

it('deletes every document', async () => {
  await applyAction(member, { type: 'delete' });
  expect(await listNames(owner, '/trash')).toEqual(['Second', 'First']);
});

it('lets a member undo their deletion', async () => {
  await applyAction(member, { type: 'delete' });
  await applyAction(member, { type: 'restore' });
  expect(await listFolder(member, 'Bank')).toEqual(['Second', 'First']);
});

it('refuses more than 100 ids', async () => {
  const body = { action: { type: 'delete' }, documentIds: Array(101).fill(firstId) };
  expect((await owner.post('/bulk-actions', body)).status).toBe(400);
});
