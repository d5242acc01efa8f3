import type { CreateDocumentBody } from '@drawerful/contract';
import { ORDINARY_PAPERS, PERSONAL_PAPERS } from '@drawerful/test/fixtures/paperTexts';
import {
  addMember,
  createOwner,
  type MemberClient,
  uploadDocument,
  listNames,
  requireSuccess,
} from '@drawerful/test/helpers/cabinet';
import { createPdf } from '@drawerful/test/helpers/files';
import { putLock } from '@drawerful/test/helpers/locks';
import { listEvents } from '@drawerful/test/helpers/pages';
import { waitForReading } from '@drawerful/test/helpers/reading';
import { assignReview, getFirstReviewItem, listReviewItems } from '@drawerful/test/helpers/review';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

let server: TestServer;
let owner: MemberClient;
let member: MemberClient;

beforeAll(async () => {
  server = await startTestServer({ readsPages: true });
});
afterAll(() => server.close());
beforeEach(async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  owner = await createOwner(server, { timeZone: 'UTC' });
  member = await addMember(server, owner, { displayName: 'Dana', timeZone: 'UTC' });
});

function uploadBill(fields: Partial<CreateDocumentBody> = {}) {
  return uploadDocument(owner, { folderId: owner.folderIds.AP, dueDate: '2027-03-04', ...fields });
}

const ACCESS_REDUCTIONS = {
  'a document lock': (id: string) => putLock(owner, 'document', id, [owner]),
  'a folder lock': () => putLock(owner, 'folder', owner.folderIds.AP, [owner]),
  'a drawer lock': () => putLock(owner, 'drawer', owner.drawerId, [owner]),
  'a move': (id: string) => owner.patch(`/documents/${id}`, { folderId: owner.folderIds.HR }),
  'a sensitive mark': (id: string) => owner.patch(`/documents/${id}`, { sensitive: true }),
  'a sensitive folder': () => owner.patch(`/folders/${owner.folderIds.AP}`, { sensitive: true }),
  'an access change': () => owner.patch(`/members/${member.memberId}`, { allowedDrawerIds: [] }),
  'a removal': () => owner.delete(`/members/${member.memberId}`),
  'a departure': () => member.delete('/me/membership'),
};

it.each(Object.entries(ACCESS_REDUCTIONS))(
  'passes the item to an owner after %s',
  async (_, reduceAccess) => {
    const { id } = await uploadBill({ assigneeId: member.memberId });
    await requireSuccess(reduceAccess(id));
    expect(await listReviewItems(owner)).toMatchObject([{ documentId: id }]);
  },
);

it("audits the reassignment as the server's action", async () => {
  const { id } = await uploadBill({ assigneeId: member.memberId, sensitive: true });
  expect(await listEvents(owner, id, 'reassign_review')).toMatchObject([
    {
      actorId: null,
      before: { assigneeId: member.memberId },
      after: { assigneeId: owner.memberId },
    },
  ]);
});

it('skips an owner whom a lock excludes', async () => {
  const otherOwner = await addMember(server, owner, { displayName: 'Zoe', role: 'owner' });
  const { id } = await uploadBill({ assigneeId: member.memberId });
  await requireSuccess(putLock(otherOwner, 'document', id, [otherOwner]));
  expect(await listReviewItems(otherOwner)).toHaveLength(1);
});

it("refuses an owner's change to an item of a hidden document", async () => {
  const otherOwner = await addMember(server, owner, { role: 'owner' });
  const { id } = await uploadBill();
  await requireSuccess(putLock(owner, 'document', id, [owner]));
  const item = await getFirstReviewItem(owner);
  const { body } = await otherOwner.patch(`/review-items/${item.id}`, { status: 'done' });
  expect(body.code).toBe('forbidden');
});

it("gives a removed member's successor the items that they can see, and an owner the others", async () => {
  const formerMember = await addMember(server, owner, { sensitiveAccess: true });
  await uploadBill({ assigneeId: formerMember.memberId });
  await uploadBill({ assigneeId: formerMember.memberId, sensitive: true });
  await requireSuccess(
    owner.delete(`/members/${formerMember.memberId}?reassignTo=${member.memberId}`),
  );
  expect(await listReviewItems(owner, '/review-items/team')).toMatchObject([
    { assigneeId: member.memberId },
    { assigneeId: owner.memberId },
  ]);
});

it('refuses to assign a filed document to a member who cannot see it', async () => {
  const { id } = await uploadBill({ sensitive: true });
  const { body } = await owner.post(`/documents/${id}/review-items`, {
    assigneeId: member.memberId,
  });
  expect(body.code).toBe('assignee_no_access');
});

async function uploadScreenedEntry(text: string, fields: Partial<CreateDocumentBody>) {
  const files = [await createPdf({ pageTexts: [text] })];
  const { id } = await uploadDocument(owner, { name: 'Mail', files, ...fields });
  await waitForReading(server, id);
  return id;
}

it('leaves the item with its assignee while an ordinary basket entry is screened', async () => {
  await uploadScreenedEntry(ORDINARY_PAPERS.invoice, {
    dueDate: '2027-03-04',
    assigneeId: member.memberId,
  });
  expect(await listReviewItems(member)).toHaveLength(1);
});

it('passes the item to an owner when screening holds the entry', async () => {
  await uploadScreenedEntry(PERSONAL_PAPERS['W-2'], {
    dueDate: '2027-03-04',
    assigneeId: member.memberId,
  });
  expect(await listReviewItems(owner)).toHaveLength(1);
});

it('lists and counts only the assigned basket entries for a limited member', async () => {
  const limitedMember = await addMember(server, owner, { allowedDrawerIds: [] });
  const id = await uploadScreenedEntry(ORDINARY_PAPERS.invoice, { name: 'Assigned' });
  await uploadScreenedEntry(ORDINARY_PAPERS.invoice, { name: 'Unassigned' });
  await assignReview(owner, id, limitedMember);
  expect(await listNames(limitedMember, '/basket')).toEqual(['Assigned']);
  expect((await limitedMember.get('/cabinet')).body.basketCount).toBe(1);
});
