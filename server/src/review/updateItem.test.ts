import type { CreateDocumentBody } from '@drawerful/contract';
import {
  addMember,
  createOwner,
  type MemberClient,
  uploadDocument,
  listNames,
} from '@drawerful/test/helpers/cabinet';
import { listEvents } from '@drawerful/test/helpers/pages';
import {
  assignReview,
  getFirstReviewItem,
  listReviewItems,
  updateReviewItem,
} from '@drawerful/test/helpers/review';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeEach, expect, it } from 'vitest';

const server = await getSharedServer();
let owner: MemberClient;
let member: MemberClient;

beforeEach(async () => {
  server.clock.setTime('2027-03-01T12:00:00Z');
  owner = await createOwner(server, { timeZone: 'UTC' });
  member = await addMember(server, owner, { displayName: 'Dana', timeZone: 'UTC' });
});

function uploadBill(fields: Partial<CreateDocumentBody> = {}) {
  return uploadDocument(owner, { folderId: owner.folderIds.AP, dueDate: '2027-03-04', ...fields });
}

async function createDueItem() {
  await uploadBill();
  return getFirstReviewItem(owner);
}

async function passDueItem() {
  const { id } = await createDueItem();
  return updateReviewItem(owner, id, {
    status: 'done',
    note: 'Approved',
    passToId: member.memberId,
  });
}

it('keeps one item when an assignment is repeated', async () => {
  const { id } = await uploadBill({ dueDate: null });
  const item = await assignReview(owner, id, member, { note: 'First' });
  await assignReview(owner, id, member, { note: 'Second' });
  expect(await listReviewItems(member)).toMatchObject([{ id: item.id, note: 'Second' }]);
});

it('marks the bill paid when its due item is done', async () => {
  const { id } = await createDueItem();
  const item = await updateReviewItem(owner, id, { status: 'done' });
  expect(item).toMatchObject({ status: 'done', document: { paid: true } });
});

it('omits a paid bill from the unpaid filter', async () => {
  const { id } = await createDueItem();
  await updateReviewItem(owner, id, { status: 'done' });
  await uploadBill({ name: 'Unpaid' });
  const path = `/folders/${owner.folderIds.AP}/documents?type=unpaid`;
  expect(await listNames(owner, path)).toEqual(['Unpaid']);
});

it('marks the bill unpaid on undo', async () => {
  const { id } = await createDueItem();
  await updateReviewItem(owner, id, { status: 'done' });
  const item = await updateReviewItem(owner, id, { status: 'open' });
  expect(item).toMatchObject({ doneAt: null, document: { paid: false } });
});

it('passes an unpaid bill on with the note', async () => {
  await passDueItem();
  expect(await listReviewItems(member)).toMatchObject([
    { reason: 'due', note: 'Approved', assignedBy: owner.memberId, document: { paid: false } },
  ]);
});

it('records the note and the recipient in History', async () => {
  const { documentId } = await passDueItem();
  expect(await listEvents(owner, documentId, 'complete_review')).toMatchObject([
    {
      after: { note: 'Approved', passToId: member.memberId },
      namesById: { [member.memberId]: 'Dana' },
    },
  ]);
});

it('passes an item once when requests overlap', async () => {
  const { id } = await createDueItem();
  const body = { status: 'done', passToId: member.memberId } as const;
  await Promise.all([updateReviewItem(owner, id, body), updateReviewItem(owner, id, body)]);
  expect(await listReviewItems(member)).toHaveLength(1);
});

it('withdraws a passed item on undo', async () => {
  const { id } = await passDueItem();
  await updateReviewItem(owner, id, { status: 'open' });
  expect(await listReviewItems(member)).toEqual([]);
});

it('refuses undo once the recipient is done', async () => {
  const { id } = await passDueItem();
  const successor = await getFirstReviewItem(member);
  await updateReviewItem(member, successor.id, { status: 'done' });
  const { body } = await owner.patch(`/review-items/${id}`, { status: 'open' });
  expect(body.code).toBe('review_item_done');
});

it('snoozes an item without changing its due date', async () => {
  const { id } = await createDueItem();
  await updateReviewItem(owner, id, { remindOn: '2027-03-03' });
  expect(await listReviewItems(owner, '/review-items?upcoming=true')).toMatchObject([
    { date: '2027-03-04', remindOn: '2027-03-03' },
  ]);
});

it("lets an owner reassign a member's item", async () => {
  await uploadBill({ assigneeId: member.memberId });
  const { id } = await getFirstReviewItem(member);
  const item = await updateReviewItem(owner, id, { assigneeId: owner.memberId });
  expect(item).toMatchObject({
    assigneeId: owner.memberId,
    document: { assigneeId: owner.memberId },
  });
});

it("refuses a member's change to someone else's item", async () => {
  const { id } = await createDueItem();
  const { body } = await member.patch(`/review-items/${id}`, { status: 'done' });
  expect(body.code).toBe('forbidden');
});

it('gives a reopened bill to an owner if its payer has been removed', async () => {
  await uploadBill({ assigneeId: member.memberId });
  const { id } = await getFirstReviewItem(member);
  await updateReviewItem(member, id, { status: 'done' });
  await owner.delete(`/members/${member.memberId}`);

  await updateReviewItem(owner, id, { status: 'open' });

  expect(await getFirstReviewItem(owner)).toMatchObject({ id, document: { paid: false } });
});
