import type { Page } from '@playwright/test';
import { signUp } from '../helpers/apiClient';
import { addMember, insertDocuments, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

/** Returns the card or row whose text starts with `title`. */
function getCard(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}\\b`) });
}

async function selectMenuAction(page: Page, itemName: string, actionName: string) {
  await page.getByRole('button', { name: `More actions for ${itemName}` }).click();
  await page.getByRole('button', { name: actionName }).click();
}

async function submitName(page: Page, name: string) {
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await nameField.fill(name);
  await nameField.press('Enter');
}

describeAtBothWidths(() => {
  test('acceptance 1: a new business has the drawer "Main" with eleven empty folders', async ({
    page,
    server,
  }) => {
    const expectedFolderNames = [
      'AP',
      'AR',
      'HR',
      'Bank',
      'Taxes',
      'Insurance',
      'Licenses & Permits',
      'Fleet',
      'Legal',
      'Medical',
      'I-9',
    ];
    await signIn(page, await signUp(server));

    await page.getByLabel('Business name').fill('Test Co');
    await page.getByRole('button', { name: 'Create business' }).click();
    await expect(page.getByRole('heading', { name: 'Test Co' })).toBeVisible();
    await getCard(page, 'Main').click();

    await expect(page.getByRole('button', { name: /Empty( Sensitive)?$/ })).toContainText(
      expectedFolderNames,
    );
    await expect(page.getByRole('status').getByText('No papers yet — tap Scan.')).toBeVisible();
  });
});

test('an owner adds a drawer', async ({ page, owner }) => {
  await signIn(page, owner);

  await page.getByRole('button', { name: 'Add drawer' }).click();
  await submitName(page, 'Warehouse');

  await expect(getCard(page, 'Warehouse')).toContainText('No papers yet — tap Scan.');
});

test('a duplicate folder name is refused beside the field', async ({ page, owner }) => {
  await signIn(page, owner, `/app/drawers/${owner.drawerId}`);

  await page.getByRole('button', { name: 'Add folder' }).click();
  await submitName(page, 'Bank');

  await expect(page.getByText('That name is already in use here.')).toBeVisible();
});

test('an owner renames a folder', async ({ page, owner }) => {
  await signIn(page, owner, `/app/drawers/${owner.drawerId}`);

  await selectMenuAction(page, 'AP', 'Rename folder');
  await submitName(page, 'Vendor bills');

  await expect(getCard(page, 'Vendor bills')).toBeVisible();
});

test('an owner deletes an empty folder', async ({ page, owner }) => {
  await signIn(page, owner, `/app/drawers/${owner.drawerId}`);

  await selectMenuAction(page, 'AR', 'Delete folder');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Deleted “AR”')).toBeVisible();
  await expect(page.getByText('AR', { exact: true })).toBeHidden();
});

test('a member is offered no folder changes', async ({ page, owner, server }) => {
  await signIn(page, await addMember(server, owner), `/app/drawers/${owner.drawerId}`);

  await expect(getCard(page, 'AP')).toBeVisible();
  await expect(page.getByRole('button', { name: /Add folder|More actions/ })).toHaveCount(0);
});

test('the Bills filter lists only papers with a due date', async ({ page, owner }) => {
  const folderId = owner.folderIds.AP;
  await uploadDocument(owner, { folderId, name: 'Water bill', dueDate: '2031-03-04' });
  await uploadDocument(owner, { folderId, name: 'Price list' });
  await signIn(page, owner, `/app/folders/${folderId}`);
  await expect(getCard(page, 'Price list')).toBeVisible();

  await page.getByRole('radio', { name: 'Bills' }).click();

  await expect(getCard(page, 'Water bill')).toBeVisible();
  await expect(getCard(page, 'Price list')).toBeHidden();
});

test('a folder loads its next page on scroll', async ({ page, server, owner }) => {
  const newerNames = Array.from({ length: 35 }, (_, index) => `Invoice ${index}`);
  await insertDocuments(server, owner, owner.folderIds.AP, ['Oldest invoice', ...newerNames]);
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
  await getCard(page, 'Invoice').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getCard(page, 'Oldest invoice')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});
