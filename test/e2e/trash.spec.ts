import type { Page } from '@playwright/test';
import { addMember, listNames, type MemberClient, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

function getInvoiceRow(page: Page) {
  return page.getByRole('button', { name: /^Invoice/ });
}

/** Uploads "Invoice" to AP, then opens and deletes it as `member`. */
async function deleteInvoice(page: Page, member: MemberClient) {
  await uploadDocument(member, { folderId: member.folderIds.AP, name: 'Invoice' });
  await signIn(page, member, `/app/folders/${member.folderIds.AP}`);
  await getInvoiceRow(page).click();
  await page.getByRole('button', { name: 'Delete paper' }).click();
  await expect(page.getByText('No papers yet').filter({ visible: true })).toBeVisible();
}

test('Undo returns a deleted document to its list', async ({ page, server, owner }) => {
  await deleteInvoice(page, await addMember(server, owner));
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getInvoiceRow(page)).toBeVisible();
});

test('Undo is still offered after 45 seconds', async ({ page, owner }) => {
  await page.clock.install();
  await deleteInvoice(page, owner);
  await page.clock.fastForward(45_000);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('Dismiss hides the Undo toast', async ({ page, owner }) => {
  await deleteInvoice(page, owner);
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
});

test('a late Undo refers the member to an owner', async ({ page, server, owner }) => {
  await deleteInvoice(page, await addMember(server, owner));
  server.clock.advanceTime(61_000);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('alert')).toContainText('An owner can restore it from the Trash.');
});

test('an owner restores a document from the Trash', async ({ page, owner }) => {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP, name: 'Invoice' });
  await owner.delete(`/documents/${id}`);
  await signIn(page, owner, '/app/trash');
  await page
    .getByRole('group', { name: 'Invoice' })
    .getByRole('button', { name: 'Restore' })
    .click();

  await expect(page.getByText('The Trash is empty')).toBeVisible();
  expect(await listNames(owner, `/folders/${owner.folderIds.AP}/documents`)).toEqual(['Invoice']);
});
