import type { CreateDocumentBody } from '@drawerful/contract';
import {
  addMember,
  createOwner,
  type MemberClient,
  uploadDocument,
  requireSuccess,
} from '@drawerful/test/helpers/cabinet';
import { listReviewItems } from '@drawerful/test/helpers/review';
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

it('lists overdue items first, across pages', async () => {
  await uploadBill({ dueDate: '2027-03-02' });
  await uploadBill({ dueDate: '2027-02-01' });
  const firstPage = await requireSuccess(owner.get('/review-items?limit=1'));
  const laterItems = await listReviewItems(owner, `/review-items?cursor=${firstPage.nextCursor}`);
  expect([...firstPage.items, ...laterItems]).toMatchObject([
    { date: '2027-02-01' },
    { date: '2027-03-02' },
  ]);
});

it('lists an item as upcoming before its remindOn day', async () => {
  await uploadBill({ dueDate: '2027-03-04' });
  await uploadBill({ dueDate: '2027-03-05' });
  expect(await listReviewItems(owner, '/review-items?upcoming=true')).toMatchObject([
    { date: '2027-03-05' },
  ]);
});

it.each([
  { timeZone: 'America/Los_Angeles', reviewCount: 0 },
  { timeZone: 'Pacific/Kiritimati', reviewCount: 1 },
])('counts from the local day in $timeZone', async ({ timeZone, reviewCount }) => {
  const assignee = await addMember(server, owner, { timeZone });
  await uploadBill({ dueDate: '2027-03-05', assigneeId: assignee.memberId });
  expect((await assignee.get('/cabinet')).body.reviewCount).toBe(reviewCount);
});

it('forecasts the cumulative count of each day', async () => {
  await uploadBill({ dueDate: '2027-03-04' });
  await uploadBill({ dueDate: '2027-03-06' });
  const { days } = await requireSuccess(owner.get('/review-items/forecast'));
  expect(days.slice(0, 3)).toEqual([
    { date: '2027-03-01', itemCount: 1 },
    { date: '2027-03-02', itemCount: 1 },
    { date: '2027-03-03', itemCount: 2 },
  ]);
});

it('lists the deadlines in an inclusive range to any member who sees them', async () => {
  await uploadBill({ dueDate: '2027-03-31', expiryDate: '2027-04-01' });
  await uploadBill({ dueDate: '2027-02-28', expiryDate: '2027-03-01' });
  const { items } = await requireSuccess(member.get('/deadlines?from=2027-03-01&to=2027-03-31'));
  expect(items).toMatchObject([
    { reason: 'expiry', date: '2027-03-01' },
    { reason: 'due', date: '2027-03-31' },
  ]);
});

it("paginates between one document's two deadlines on the same day", async () => {
  await uploadBill({ dueDate: '2027-03-04', expiryDate: '2027-03-04' });
  const path = '/deadlines?from=2027-03-01&limit=1';
  const { nextCursor } = await requireSuccess(owner.get(path));
  const secondPage = await requireSuccess(owner.get(`${path}&cursor=${nextCursor}`));
  expect(secondPage).toMatchObject({ items: [{ reason: 'expiry' }], nextCursor: null });
});
