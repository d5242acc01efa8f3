import type { Page } from '@playwright/test';
import { addMember, type MemberClient, uploadDocument } from '../helpers/cabinet';
import { getFirstReviewItem, updateReviewItem } from '../helpers/review';
import { expect, signIn, test } from './fixtures';

const PAST_DATE = '2020-03-05';

function uploadOverdueBill(member: MemberClient, name = 'Fuel bill') {
  return uploadDocument(member, { folderId: member.folderIds.AP, name, dueDate: PAST_DATE });
}

async function uploadPaidBill(member: MemberClient) {
  const bill = await uploadOverdueBill(member);
  const { id } = await getFirstReviewItem(member);
  await updateReviewItem(member, id, { status: 'done' });
  return bill;
}

function getItemCard(page: Page) {
  return page.getByRole('group', { name: 'Fuel bill' });
}

test('the count on Cabinet opens the basket', async ({ page, owner }) => {
  await uploadOverdueBill(owner);
  await signIn(page, owner, '/app/cabinet');

  await page.getByRole('button', { name: /^Review Basket\s*1$/ }).click();

  await expect(getItemCard(page)).toContainText('Overdue since Mar 5, 2020');
});

test('a completed bill shows Paid instead of its due date', async ({ page, owner }) => {
  await uploadOverdueBill(owner);
  await signIn(page, owner, '/app/review');
  await getItemCard(page).getByRole('button', { name: 'Mark done' }).click();
  await expect(getItemCard(page)).toBeHidden();

  await page.goto(`/app/folders/${owner.folderIds.AP}`);

  const row = page.getByRole('button', { name: /^Fuel bill/ });
  await expect(row).toContainText('Paid');
  await expect(row).not.toContainText('Overdue');
});

test('Unpaid only omits a paid bill', async ({ page, owner }) => {
  await uploadPaidBill(owner);
  await uploadOverdueBill(owner, 'Water bill');
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}?type=bills`);
  await expect(page.getByText('Fuel bill').filter({ visible: true })).toBeVisible();

  await page.getByRole('switch', { name: 'Unpaid only' }).click();

  await expect(page.getByText(/^(Fuel|Water) bill$/).filter({ visible: true })).toHaveText([
    'Water bill',
  ]);
});

test('Mark unpaid returns a paid bill to the basket', async ({ page, owner }) => {
  const bill = await uploadPaidBill(owner);
  await signIn(page, owner, `/app/documents/${bill.id}`);

  await page.getByRole('button', { name: 'Mark unpaid' }).click();

  await expect(page.getByText('Paid', { exact: true }).filter({ visible: true })).toBeHidden();
  await page.goto('/app/review');
  await expect(getItemCard(page)).toBeVisible();
});

test('Undo restores a snoozed item', async ({ page, owner }) => {
  await uploadOverdueBill(owner);
  await signIn(page, owner, '/app/review');
  await page.getByRole('button', { name: 'Snooze' }).click();
  await page.getByRole('radio', { name: 'In a week' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Snooze' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getItemCard(page)).toBeVisible();
});

test('Pass to… gives the payer the bill and the note', async ({
  page,
  server,
  owner,
  openSession,
}) => {
  const payer = await addMember(server, owner, { displayName: 'Marco Diaz' });
  await uploadOverdueBill(owner);
  await signIn(page, owner, '/app/review');

  await page.getByRole('button', { name: 'Pass to…' }).click();
  await page.getByRole('button', { name: 'Who takes it next?' }).click();
  await page.getByRole('radio', { name: 'Marco Diaz' }).click();
  await expect(page.getByRole('radiogroup', { name: 'People' })).toBeHidden();
  await page.getByLabel('Note (optional)').fill('Approved');
  await page.getByRole('button', { name: 'Mark done and pass on' }).click();
  await expect(page.getByText('Nothing to review')).toBeVisible();

  const payerPage = await openSession(payer, '/app/review');
  await expect(getItemCard(payerPage)).toContainText('“Approved”');
});

test('History shows to whom a bill was passed, with the note', async ({ page, server, owner }) => {
  const payer = await addMember(server, owner, { displayName: 'Marco Diaz' });
  const bill = await uploadOverdueBill(owner);
  const { id } = await getFirstReviewItem(owner);
  await updateReviewItem(owner, id, { status: 'done', passToId: payer.memberId, note: 'Approved' });

  await signIn(page, owner, `/app/documents/${bill.id}/history`);

  await expect(page.getByText('passed on the payment')).toBeVisible();
  await expect(page.getByText('To Marco Diaz')).toBeVisible();
  await expect(page.getByText('“Approved”')).toBeVisible();
});
