import type { Page } from '@playwright/test';
import { addMember, setLock, uploadDocument } from '../helpers/cabinet';
import { createJpeg } from '../helpers/files';
import { expect, signIn, test } from './fixtures';
import { getThumbnails, waitForThumbnails } from './thumbnails';

function recordThumbnailRequests(page: Page, documentId: string) {
  const urls: string[] = [];
  page.on('request', (request) => {
    const url = request.url();
    if (url.includes(documentId) && url.includes('size=thumb')) urls.push(url);
  });
  return urls;
}

/** Unmounts the list's thumbnails, then mounts new ones. */
async function switchToGrid(page: Page) {
  await waitForThumbnails(page, 1);
  const rowContainer = await getThumbnails(page).locator('..').elementHandle();
  await page.getByRole('radio', { name: 'Thumbnails' }).click();
  await rowContainer?.waitForElementState('hidden');
  await waitForThumbnails(page, 1);
}

test('a thumbnail that is displayed twice is downloaded once', async ({ page, server, owner }) => {
  const folderId = owner.folderIds.AP;
  const { id } = await uploadDocument(owner, { folderId });
  const requestUrls = recordThumbnailRequests(page, id);
  await signIn(page, await addMember(server, owner), `/app/folders/${folderId}`);

  await switchToGrid(page);

  expect(requestUrls).toHaveLength(1);
});

test('a 403 clears the cached thumbnails', async ({ page, server, owner }) => {
  const folderId = owner.folderIds.AP;
  const visibleDocument = await uploadDocument(owner, { name: 'Fuel invoice', folderId });
  const lockedDocument = await uploadDocument(owner, { name: 'Bonus schedule', folderId });
  const requestUrls = recordThumbnailRequests(page, visibleDocument.id);
  await signIn(page, await addMember(server, owner), `/app/folders/${folderId}`);
  await waitForThumbnails(page, 2);
  await setLock(server, 'document', lockedDocument.id, [owner]);

  await page.getByText('Bonus schedule').click();
  await page.getByRole('button', { name: 'Go back' }).click();
  await waitForThumbnails(page, 1);
  await switchToGrid(page);

  expect(requestUrls).toHaveLength(2);
});

test('thumbnails load once a fast scroll stops', async ({ page, owner }) => {
  const fields = { folderId: owner.folderIds.AP, files: [await createJpeg()] };
  for (let invoiceNumber = 1; invoiceNumber <= 28; invoiceNumber++) {
    await uploadDocument(owner, { ...fields, name: `Invoice ${invoiceNumber}` });
  }
  await signIn(page, owner, `/app/folders/${fields.folderId}`);
  await page.getByRole('button', { name: /^Invoice 28 / }).hover();
  const lastRow = page.getByRole('button', { name: /^Invoice 1 / });

  while (!(await lastRow.isVisible())) await page.mouse.wheel(0, 200);

  await expect(lastRow.locator('img')).toBeVisible();
});
