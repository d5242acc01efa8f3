import type { Page } from '@playwright/test';
import {
  addMember,
  listNames,
  type MemberClient,
  setLock,
  uploadDocument,
} from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

/** Uploads "January" and "February" to Bank, and returns the id of "January". */
async function uploadStatements(owner: MemberClient) {
  const folderId = owner.folderIds.Bank;
  const { id } = await uploadDocument(owner, { folderId, name: 'January' });
  await uploadDocument(owner, { folderId, name: 'February' });
  return id;
}

/** Selects every document in Bank and presses `actionLabel`. */
async function startBulkAction(page: Page, member: MemberClient, actionLabel: string) {
  await signIn(page, member, `/app/folders/${member.folderIds.Bank}`);
  await expect(page.getByRole('button', { name: /^January/ })).toBeVisible();
  const selectButton = page.getByRole('button', { name: 'Select', exact: true });
  if (await selectButton.isVisible()) await selectButton.click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  const selectionBar = page.getByRole('group', { name: 'Selected papers' });
  await selectionBar.getByRole('button', { name: actionLabel }).click();
}

test('a move out of a locked folder names who gains access', async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Ben Ito' });
  await uploadStatements(owner);
  await setLock(server, 'folder', owner.folderIds.Bank, [owner]);
  await startBulkAction(page, owner, 'Move');
  await page.getByRole('radio', { name: 'AP' }).click();

  await expect(page.getByRole('dialog', { name: 'Confirm this move' })).toContainText('Ben Ito');
  await page.getByRole('button', { name: 'Move anyway' }).click();

  await expect
    .poll(() => listNames(member, `/folders/${owner.folderIds.AP}/documents`))
    .toEqual(['February', 'January']);
});

test(
  'a partial result explains the skipped document and leaves only it selected',
  { tag: '@desktop' },
  async ({ page, server, owner }) => {
    await addMember(server, owner, { displayName: 'Ben Ito' });
    await setLock(server, 'document', await uploadStatements(owner), [owner]);
    await startBulkAction(page, owner, 'Assign');
    await page.getByRole('radio', { name: 'Ben Ito' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Assign', exact: true }).click();

    const resultSheet = page.getByRole('dialog', { name: '1 of 2 papers assigned for review' });
    await expect(resultSheet).toContainText(/Ben Ito doesn't have access.*January/);
    await resultSheet.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('checkbox', { name: 'January' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'February' })).not.toBeChecked();
  },
);

test('a lock hides every selected document', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  await uploadStatements(owner);
  await startBulkAction(page, owner, 'Lock');
  await page.getByRole('button', { name: 'Save lock' }).click();

  await expect
    .poll(() => listNames(member, `/folders/${owner.folderIds.Bank}/documents`))
    .toEqual([]);
});

test('Undo restores every deleted document', async ({ page, server, owner }) => {
  await uploadStatements(owner);
  await startBulkAction(page, await addMember(server, owner), 'Delete');
  const rows = page.getByRole('button', { name: /^(January|February)/ });
  await expect(rows).toHaveCount(0);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(rows).toHaveCount(2);
});
