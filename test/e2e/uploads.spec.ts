import type { Page } from '@playwright/test';
import { createPdf } from '../helpers/files';
import { getButton } from './buttons';
import { closeScanner, scanPages, test } from './camera';
import { expect, signIn } from './fixtures';
import { DESKTOP_VIEWPORT } from './viewports';

/** Presses a button and answers the file chooser that it opens. */
async function chooseFiles(page: Page, buttonName: string, contentsByName: Record<string, Buffer>) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const files = Object.entries(contentsByName).map(([name, buffer]) => ({
    name,
    buffer,
    mimeType: 'application/octet-stream',
  }));
  await (await chooser).setFiles(files);
}

async function scanPage(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await scanPages(page, 1);
}

/** Opens Scan and closes the camera without taking a page. */
async function openEmptyScan(page: Page) {
  await getButton(page, 'Scan').click();
  await closeScanner(page);
}

test('a scan and its typed name survive a reload', async ({ page, owner }) => {
  await signIn(page, owner);
  await scanPage(page, 'Scan');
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
  await page.goto(`/app/folders/${owner.folderIds.AP}`);
  await scanPage(page, 'Scan');
  await getButton(page, 'Finish').click();
  await expect(getButton(page, 'Folder: AP')).toBeVisible();

  await context.setOffline(true);
  await getButton(page, 'File now').click();
  await expect(secondTab.getByText('Waiting for connection')).toBeVisible();
  await context.setOffline(false);

  await expect(secondTab.getByRole('button', { name: /Scan \d{4}-/ })).toBeVisible();
  const { body } = await owner.get(`/folders/${owner.folderIds.AP}/documents`);
  expect(body.items).toMatchObject([{ status: 'filed', pageCount: 1 }]);
});

test('a scan started in HR stays sensitive in the Filing Basket', async ({ page, owner }) => {
  await signIn(page, owner, `/app/folders/${owner.folderIds.HR}`);
  await scanPage(page, 'Scan');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Send to Filing Basket').click();

  await expect
    .poll(async () => (await owner.get('/basket')).body.items)
    .toMatchObject([{ status: 'basket', sensitive: true }]);
});

test('File now asks for a folder when none is chosen', async ({ page, owner }) => {
  await signIn(page, owner);
  await scanPage(page, 'Scan');
  await getButton(page, 'Finish').click();
  await getButton(page, 'File now').click();

  await expect(page.getByText('Choose a folder to file this in.')).toBeVisible();
});

test('a file of the wrong type is refused while the others are kept', async ({ page, owner }) => {
  await signIn(page, owner);
  await openEmptyScan(page);
  await chooseFiles(page, 'Choose files', {
    'Notes.pdf': Buffer.from('plain text'),
    'Lease.pdf': await createPdf(),
  });

  await expect(page.getByText("Notes.pdf: This file type can't be filed.")).toBeVisible();
  await expect(page.getByRole('group', { name: 'Document 1' })).toContainText('Lease');
});

test.describe('with a damaged PDF', () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner);
    await openEmptyScan(page);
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
