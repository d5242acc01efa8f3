import { createPdf } from '../helpers/files';
import { getButton } from './buttons';
import { chooseFiles, choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';
import { DESKTOP_VIEWPORT } from './viewports';

test('a scan and its typed name survive a reload', async ({ page, owner }) => {
  await signIn(page, owner);
  await getButton(page, 'Scan').click();
  await choosePhotos(page);
  await getButton(page, 'Finish').click();
  await page.getByLabel('Name', { exact: true }).fill('Fuel receipt');
  await getButton(page, 'Back').click();
  await expect(page.getByText('Fuel receipt')).toBeVisible();

  await page.reload();
  await getButton(page, 'Finish').click();

  await expect(page.getByLabel('Name', { exact: true })).toHaveValue('Fuel receipt');
});

test('a scan filed offline uploads once, with a second tab open', async ({
  page,
  context,
  owner,
}) => {
  const secondTab = await context.newPage();
  await signIn(secondTab, owner, `/app/folders/${owner.folderIds.AP}`);
  await page.goto(`/app/scan?folderId=${owner.folderIds.AP}`);
  await choosePhotos(page);
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Folder: AP')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'File now').click();
  await expect(secondTab.getByText('Waiting for connection')).toBeVisible();
  await context.setOffline(false);

  await expect(secondTab.getByRole('button', { name: /^IMG_0042/ })).toBeVisible();
  const { body } = await owner.get(`/folders/${owner.folderIds.AP}/documents`);
  expect(body.items).toMatchObject([{ status: 'filed', pageCount: 1 }]);
});

test('a file of the wrong type is refused while the others are kept', async ({ page, owner }) => {
  await signIn(page, owner, '/app/scan');
  await chooseFiles(page, 'Choose files', {
    'Notes.pdf': Buffer.from('plain text'),
    'Lease.pdf': await createPdf(),
  });

  await expect(page.getByText("Notes.pdf: This file type can't be filed.")).toBeVisible();
  await expect(page.getByRole('group', { name: 'Document 1' })).toContainText('Lease');
});

test.describe('with a damaged PDF', () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner, '/app/scan');
    await chooseFiles(page, 'Choose files', { 'Lease.pdf': (await createPdf()).subarray(0, 200) });
    await getButton(page, 'Finish').click();
    await getButton(page, 'Send to Filing Basket').click();
    await expect(page.getByText('This file is damaged or cut off')).toBeVisible();
  });

  test('discarding it leaves nothing in the Filing Basket', async ({ page, owner }) => {
    await getButton(page, 'Discard').click();
    await page.locator('[aria-modal]').getByRole('button', { name: 'Discard' }).click();

    await expect.poll(async () => (await owner.get('/basket')).body.items).toEqual([]);
  });

  test("a list's Discard dialog stays open when the window widens", async ({ page }) => {
    await page.goto('/app/basket');
    await getButton(page, 'Discard').click();

    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.getByRole('link', { name: 'Trash' }).waitFor();

    await expect(page.getByRole('dialog', { name: 'Discard these pages?' })).toBeVisible();
  });
});
