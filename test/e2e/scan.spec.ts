import type { Page } from '@playwright/test';
import { type MemberClient, uploadDocument } from '../helpers/cabinet';
import { computeSha256, createJpeg } from '../helpers/files';
import { getButton } from './buttons';
import { closeScanner, getScanner, getScannerButton, scanPages, test } from './camera';
import { chooseFiles } from './filePicker';
import { expect, signIn } from './fixtures';

async function clickButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).click();
}

/** Starts a scan with one document of three photos and returns their hashes, in order. */
async function addThreePhotos(page: Page, owner: MemberClient) {
  const photos = await Promise.all([createJpeg(), createJpeg(), createJpeg()]);
  await signIn(page, owner, '/app/scan');
  await closeScanner(page);
  const entries = photos.map((photo, index) => [`Lease ${index}.jpg`, photo]);
  await chooseFiles(page, 'Choose photos', Object.fromEntries(entries));
  await expect(getButton(page, 'Edit page 3 of document 1')).toBeVisible();
  return photos.map(computeSha256);
}

async function listBasket(owner: MemberClient) {
  return (await owner.get('/basket')).body.items;
}

/** Sends the only document to the Filing Basket and returns the server's record of it. */
async function sendDocument(page: Page, owner: MemberClient) {
  await clickButtons(page, 'Finish', 'Send to Filing Basket');
  await expect.poll(() => listBasket(owner)).toMatchObject([{ status: 'basket' }]);
  const [{ id }] = await listBasket(owner);
  return (await owner.get(`/documents/${id}`)).body;
}

test('acceptance 5: a split stack uploads behind the reopened scanner', async ({ page, owner }) => {
  await signIn(page, owner);
  await clickButtons(page, 'Scan');
  await scanPages(page, 2);
  await clickButtons(page, 'New document');
  await scanPages(page, 1);
  // No page reaches the server until the scanner has reopened.
  const scannerReopened = getScanner(page).waitFor();
  await page.route('**/documents/*/pages/*', async (route) => {
    await scannerReopened;
    await route.continue();
  });

  await clickButtons(page, 'Finish', 'Send all to Filing Basket');

  await expect(getScanner(page)).toBeVisible();
  await expect
    .poll(() => listBasket(owner))
    .toMatchObject([
      { status: 'basket', source: 'scan', pageCount: 1 },
      { status: 'basket', source: 'scan', pageCount: 2 },
    ]);
});

test('a device without a camera is offered its files', async ({ page, owner }) => {
  await page.addInitScript('navigator.mediaDevices.enumerateDevices = async () => [];');
  await signIn(page, owner);

  await clickButtons(page, 'Scan');

  await expect(page.getByText('Add papers from this device')).toBeVisible();
});

test('a retaken page replaces the original at its position', async ({ page, owner }) => {
  const [first, second, third] = await addThreePhotos(page, owner);

  await clickButtons(page, 'Edit page 2 of document 1', 'Retake');
  await getScannerButton(page, 'Take picture').click();
  await getScannerButton(page, 'Keep page').click();

  const { pages } = await sendDocument(page, owner);
  expect(pages).toMatchObject([{ sha256: first }, {}, { sha256: third }]);
  expect(pages[1].sha256).not.toBe(second);
});

test('Add page appends a scanned page to a sent document', async ({ page, owner }) => {
  const { id } = await uploadDocument(owner);
  await signIn(page, owner, `/app/documents/${id}`);

  await clickButtons(page, 'Add page', 'Scan pages');
  await scanPages(page, 1);

  await expect.poll(() => listBasket(owner)).toMatchObject([{ pageCount: 2 }]);
});
