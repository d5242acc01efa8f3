import type { CreateDocumentBody } from '@drawerful/contract';
import {
  addMember,
  createOwner,
  type MemberClient,
  uploadDocument,
  createDocument,
  requireSuccess,
} from '@drawerful/test/helpers/cabinet';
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

it('opens a due item for the creator 3 days ahead', async () => {
  await uploadBill();
  expect(await listReviewItems(owner)).toMatchObject([
    { reason: 'due', status: 'open', date: '2027-03-04', remindOn: '2027-03-01' },
  ]);
});

it('opens an expiry item 30 days ahead', async () => {
  await uploadBill({ dueDate: null, expiryDate: '2027-03-31' });
  expect(await listReviewItems(owner)).toMatchObject([
    { reason: 'expiry', remindOn: '2027-03-01' },
  ]);
});

it('lists no item while the document is uploading', async () => {
  await createDocument(owner, { dueDate: '2027-03-02' });
  expect(await listReviewItems(owner)).toEqual([]);
});

it('gives the item to the chosen assignee', async () => {
  await uploadBill({ assigneeId: member.memberId });
  expect(await listReviewItems(member)).toHaveLength(1);
});

it('falls back to the creator when the assignee of an upload is not a member', async () => {
  const foreignOwner = await createOwner(server);
  await uploadBill({ assigneeId: foreignOwner.memberId });
  expect(await listReviewItems(owner)).toMatchObject([{ document: { assigneeId: null } }]);
});

it('moves the item when the assignee changes', async () => {
  const { id } = await uploadBill();
  await requireSuccess(owner.patch(`/documents/${id}`, { assigneeId: member.memberId }));
  expect(await listReviewItems(member)).toHaveLength(1);
});

it('gives the item to the reviewer when no assignee was chosen', async () => {
  const { id } = await uploadBill();
  await assignReview(owner, id, member);
  expect(await listReviewItems(member)).toMatchObject([{ reason: 'review' }, { reason: 'due' }]);
});

it('leaves the item with the chosen assignee when someone else reviews', async () => {
  const { id } = await uploadBill({ assigneeId: owner.memberId });
  await assignReview(owner, id, member);
  expect(await listReviewItems(owner)).toMatchObject([{ reason: 'due' }]);
});

it('updates the item when the date changes', async () => {
  const { id } = await uploadBill();
  await requireSuccess(owner.patch(`/documents/${id}`, { dueDate: '2027-03-02' }));
  expect(await listReviewItems(owner)).toMatchObject([
    { date: '2027-03-02', remindOn: '2027-02-27' },
  ]);
});

it('deletes the item when the date is cleared', async () => {
  const { id } = await uploadBill();
  await requireSuccess(owner.patch(`/documents/${id}`, { dueDate: null }));
  expect(await listReviewItems(owner)).toEqual([]);
});

it.each([
  { dueDate: '2027-03-04', paid: true },
  { dueDate: '2027-04-04', paid: false },
])('sets paid=$paid when a paid bill is saved with dueDate=$dueDate', async ({ dueDate, paid }) => {
  const { id } = await uploadBill();
  const item = await getFirstReviewItem(owner);
  await updateReviewItem(owner, item.id, { status: 'done' });
  const { body } = await owner.patch(`/documents/${id}`, { name: 'Renamed', dueDate });
  expect(body.paid).toBe(paid);
});

it('lists no item of a deleted document', async () => {
  const { id } = await uploadBill();
  await requireSuccess(owner.delete(`/documents/${id}`));
  expect(await listReviewItems(owner)).toEqual([]);
});

it('lists the item again after a restore', async () => {
  const { id } = await uploadBill({ assigneeId: member.memberId });
  await requireSuccess(owner.delete(`/documents/${id}`));
  await requireSuccess(owner.post(`/documents/${id}/restore`));
  expect(await listReviewItems(member)).toHaveLength(1);
});
