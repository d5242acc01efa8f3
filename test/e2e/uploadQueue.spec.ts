import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createSecondSession } from '../helpers/apiClient';
import { addMember, createDocument, requireSuccess, updateDocumentRow } from '../helpers/cabinet';
import { createJpeg } from '../helpers/files';
import { putFile } from '../helpers/pages';
import { getButton } from './buttons';
import { CAMERA_OPTIONS, closeScanner, getScanner, scanPages } from './camera';
import { choosePhotos } from './filePicker';
import { expect, signIn, test } from './fixtures';

function getPendingList(page: Page) {
  return page.getByRole('list', { name: 'Papers not yet sent' });
}

/** Reaches Review Scan with a document named "Fuel receipt". */
async function prepareDocument(page: Page, pageCount = 1, addPages = choosePhotos) {
  await getButton(page, 'Scan').click();
  await addPages(page, pageCount);
  await getButton(page, 'Finish').click();
  await page.getByLabel('Name', { exact: true }).fill('Fuel receipt');
}

/** Answers the upload of the second page as the server answers a damaged file. */
function refuseSecondPage(page: Page) {
  const json = { code: 'unreadable_file', message: 'This file is damaged.' };
  return page.route(/\/pages\/1(\?|$)/, (route) => route.fulfill({ status: 422, json }), {
    times: 1,
  });
}

function countStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('drawerful');
        openRequest.onsuccess = () => {
          const countRequest = openRequest.result.transaction('files').objectStore('files').count();
          countRequest.onsuccess = () => resolve(countRequest.result);
        };
      }),
  );
}

test.describe('with the camera', () => {
  test.use(CAMERA_OPTIONS);

  test('acceptance 6: a scan filed offline waits, then uploads once', async ({
    page,
    context,
    owner,
  }) => {
    await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
    await prepareDocument(page, 2, scanPages);
    await context.setOffline(true);
    await getButton(page, 'File now').click();
    await expect(getScanner(page)).toContainText("Saved 1 document to send when you're online");
    await closeScanner(page);
    await expect(getPendingList(page)).toContainText('Waiting for connection');

    await context.setOffline(false);

    await expect(getPendingList(page)).toBeHidden();
    const { body } = await owner.get(`/folders/${owner.folderIds.AP}/documents`);
    expect(body.items).toMatchObject([{ name: 'Fuel receipt', status: 'filed', pageCount: 2 }]);
  });
});

test('a paper stays on the Sent list after it is filed out of sight', async ({
  page,
  server,
  owner,
}) => {
  const member = await addMember(server, owner);
  await signIn(page, member);
  await prepareDocument(page);
  await getButton(page, 'Send to Filing Basket').click();
  await getButton(page, 'Sent').click();
  await expect(page.getByText(/^Received /)).toBeVisible();

  const [{ id }] = (await owner.get('/basket')).body.items;
  await requireSuccess(owner.patch(`/documents/${id}`, { folderId: owner.folderIds.HR }));
  await page.reload();

  await expect(page.getByText('Fuel receipt')).toBeVisible();
});

test('deleting the account deletes its unsent pages', async ({ page, owner }) => {
  await signIn(page, owner);
  await prepareDocument(page);
  await expect.poll(() => countStoredFiles(page)).toBe(1);
  await page.goto('/app/account');
  await page.getByRole('button', { name: /Delete account/ }).click();
  await expect(page.getByText('1 unsent paper will be deleted')).toBeVisible();

  await page.getByLabel('Current password', { exact: true }).fill(owner.password);
  await getButton(page, 'Delete my account').click();

  await expect.poll(() => countStoredFiles(page)).toBe(0);
});

test('an unsent paper is uploaded when its account signs in again', async ({ page, owner }) => {
  await signIn(page, await createSecondSession(owner));
  await page.route('**/documents', (route) => route.abort());
  await prepareDocument(page);
  await getButton(page, 'Send to Filing Basket').click();
  await expect(getPendingList(page)).toBeVisible();
  await page.goto('/app/account');
  await getButton(page, 'Sign out').click();
  await page.locator('[aria-modal]').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await page.unrouteAll();
  // Skips the remaining backoff.
  await page.clock.setSystemTime(Date.now() + 600_000);
  await signIn(page, owner);

  await expect
    .poll(async () => (await owner.get('/basket')).body.items)
    .toMatchObject([{ name: 'Fuel receipt', status: 'basket' }]);
});

test('a paper whose folder was deleted asks for another destination', async ({
  page,
  context,
  owner,
}) => {
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
  await prepareDocument(page);
  await context.setOffline(true);
  await getButton(page, 'File now').click();
  await requireSuccess(owner.delete(`/folders/${owner.folderIds.AP}`));
  await context.setOffline(false);

  await getButton(page, 'Choose a folder').click();
  await page.getByRole('radio', { name: /^AR\b/ }).click();

  await expect
    .poll(async () => (await owner.get(`/folders/${owner.folderIds.AR}/documents`)).body.items)
    .toMatchObject([{ name: 'Fuel receipt', status: 'filed' }]);
});

test.describe('with a refused page', () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner);
    await refuseSecondPage(page);
    await prepareDocument(page, 2);
    await getButton(page, 'Send to Filing Basket').click();
    await expect(getPendingList(page)).toContainText('IMG_0043.jpg: This file is damaged.');
  });

  test('the other pages can be sent', async ({ page, owner }) => {
    await getButton(page, 'Send the other pages').click();

    await expect
      .poll(async () => (await owner.get('/basket')).body.items)
      .toMatchObject([{ status: 'basket', pageCount: 1 }]);
  });

  test('every page can be saved', async ({ page }) => {
    const pendingDownload = page.waitForEvent('download');
    await getButton(page, 'Save pages').click();
    const download = await pendingDownload;

    expect(download.suggestedFilename()).toBe('Fuel receipt.zip');
    const archive = await readFile(await download.path(), 'latin1');
    expect(new Set(archive.match(/\d Fuel receipt\.jpg/g))).toEqual(
      new Set(['1 Fuel receipt.jpg', '2 Fuel receipt.jpg']),
    );
  });
});

test('an incomplete paper can be marked complete', async ({ page, server, owner }) => {
  const { id } = await createDocument(owner, { folderId: owner.folderIds.AP, fileCount: 2 });
  await putFile(owner, id, 0, await createJpeg());
  await updateDocumentRow(server, id, { status: 'failed' });
  await signIn(page, owner, `/app/documents/${id}`);

  await getButton(page, 'Mark complete').click();
  await page.locator('[aria-modal]').getByRole('button', { name: 'Mark complete' }).click();

  await expect(page.getByText('Some pages never arrived')).toBeHidden();
  expect((await owner.get(`/documents/${id}`)).body.status).toBe('filed');
});
