import { addMember, uploadDocument } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

const SCAN_SENTENCE = 'Dana Reyes scanned “Invoice”';
const DRAWER_PHRASE = 'added the drawer “Main”';

test.beforeEach(async ({ page, server, owner }) => {
  const member = await addMember(server, owner, { displayName: 'Dana Reyes' });
  await uploadDocument(member, { folderId: owner.folderIds.AP, name: 'Invoice' });
  await signIn(page, owner, '/app/activity');
  await expect(page.getByText(SCAN_SENTENCE)).toBeVisible();
});

test('Activity filters by person', async ({ page }) => {
  await page.getByRole('button', { name: 'Person: Everyone' }).click();
  await page.getByRole('radio', { name: 'Dana Reyes' }).click();

  await expect(page.getByText(DRAWER_PHRASE)).toBeHidden();
  await expect(page.getByText(SCAN_SENTENCE)).toBeVisible();
});

test('Activity filters by action', async ({ page }) => {
  await page.getByRole('button', { name: 'Action: All actions' }).click();
  await page.getByRole('radio', { name: 'Drawers and folders' }).click();

  await expect(page.getByText(SCAN_SENTENCE)).toBeHidden();
  await expect(page.getByText(DRAWER_PHRASE)).toBeVisible();
});

test('Activity filters by date', async ({ page }) => {
  await page.getByRole('button', { name: 'Date: Any date' }).click();
  await page.getByLabel('Last day', { exact: true }).fill('2020-01-31');
  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByText('Nothing matches')).toBeVisible();
});
