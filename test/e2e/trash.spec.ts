import type { Page } from '@playwright/test';
import {
  addMember,
  listNames,
  type MemberClient,
  updateDocumentRow,
  uploadDocument,
} from '../helpers/cabinet';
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

test('closing a sheet does not extend the Undo offer', async ({ page, owner }) => {
  await page.clock.install();
  await deleteInvoice(page, owner);
  await page.clock.fastForward(45_000);
  await page.getByRole('button', { name: 'Lock folder' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('button', { name: 'Undo' })).toBeHidden();
});

test('the Viewer sends no request for a document that it deleted', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP });
  // The Viewer polls an unread document.
  await updateDocumentRow(server, id, { reading: 'done' });
  const methods: string[] = [];
  page.on('request', (request) => {
    if (request.url().includes(id)) methods.push(request.method());
  });
  await signIn(page, owner, `/app/documents/${id}`);
  await page.waitForLoadState('networkidle');

  await page.getByRole('button', { name: 'Delete paper' }).click();
  await expect(page.getByRole('heading', { name: 'Drawers' })).toBeVisible();

  expect(methods.at(-1)).toBe('DELETE');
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
