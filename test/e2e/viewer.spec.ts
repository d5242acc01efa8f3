import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createOwner, listNames, updateDocumentRow, uploadDocument } from '../helpers/cabinet';
import { createJpeg, createPdf } from '../helpers/files';
import { clickButton } from './buttons';
import { expect, signIn, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

/** Uploads "Invoice" to AP, unless `fields` overrides that, and opens it. */
async function openDocument(page: Page, owner, fields = {}) {
  const document = await uploadDocument(owner, {
    folderId: owner.folderIds.AP,
    name: 'Invoice',
    ...fields,
  });
  await signIn(page, owner, `/app/documents/${document.id}`);
  return document;
}

function getPageImage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber} of Invoice` });
}

function selectFolder(page: Page, name: string) {
  return page.getByRole('dialog').getByText(name, { exact: true }).click();
}

async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

describeAtBothWidths(() => {
  test('acceptance 11: History shows a rename with the old and new names', async ({
    page,
    owner,
  }) => {
    await openDocument(page, owner);
    await clickButton(page, 'Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('Acme invoice 1042');
    await clickButton(page, 'Save');
    await clickButton(page, 'History');

    await expect(page.getByText('renamed it')).toBeVisible();
    await expect(page.getByText('From “Invoice” to “Acme invoice 1042”')).toBeVisible();
  });
});

test('Move puts the document in the chosen folder', async ({ page, owner }) => {
  await openDocument(page, owner);
  await clickButton(page, 'Move');
  await selectFolder(page, 'Taxes');

  await expect(page.getByText('Main › Taxes')).toBeVisible();
  expect(await listNames(owner, `/folders/${owner.folderIds.Taxes}/documents`)).toEqual([
    'Invoice',
  ]);
});

test('Add page appends a file to the open document', async ({ page, owner }) => {
  await openDocument(page, owner);
  await clickButton(page, 'Add page');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, /^Choose files/),
  ]);
  await fileChooser.setFiles({
    name: 'back.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });

  await expect(page.getByText('1 of 2', { exact: true })).toBeVisible();
  await clickButton(page, 'History');
  await expect(page.getByText('added 1 page')).toBeVisible();
});

test("Share delivers the original PDF under the document's name", async ({ page, owner }) => {
  const pdf = await createPdf();
  await openDocument(page, owner, { name: 'Café 1/2', files: [pdf] });

  expect(await downloadFile(page, 'Share')).toEqual({ name: 'Café 1-2.pdf', bytes: pdf });
});

test('saving a date sends only the edited field', async ({ page, owner }) => {
  await openDocument(page, owner);
  await clickButton(page, /^Due date/);
  await page.getByLabel('Due date').fill('2031-03-01');
  const patchRequest = page.waitForRequest((request) => request.method() === 'PATCH');
  await clickButton(page, 'Save');

  expect((await patchRequest).postDataJSON()).toEqual({ dueDate: '2031-03-01' });
  await expect(page.getByRole('button', { name: 'Due date Mar 1, 2031' })).toBeVisible();
});

test('File moves a basket entry to a folder under its new name', async ({ page, owner }) => {
  await openDocument(page, owner, { folderId: null });
  await page.getByRole('textbox', { name: 'Name' }).fill('Van registration');
  await clickButton(page, /^Folder/);
  await selectFolder(page, 'Fleet');
  await clickButton(page, 'File');

  await expect(page.getByText('Filed in Fleet')).toBeVisible();
  expect(await listNames(owner, `/folders/${owner.folderIds.Fleet}/documents`)).toEqual([
    'Van registration',
  ]);
});

test('a name typed for a basket entry survives closing the entry', async ({ page, owner }) => {
  await uploadDocument(owner, { name: 'Invoice' });
  await signIn(page, owner, '/app/basket');
  await clickButton(page, /^Invoice/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Van registration');
  await clickButton(page, 'Back');
  await clickButton(page, /^Invoice/);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Van registration');
});

test('a 500-page document fetches only the pages near the displayed one', async ({
  page,
  owner,
}) => {
  const pageUrls = new Set();
  page.on('request', (request) => {
    if (request.url().includes('size=full')) pageUrls.add(request.url());
  });
  const pageTexts = Array.from({ length: 500 }, (_, index) => `Page ${index + 1}`);
  await openDocument(page, owner, { files: [await createPdf({ pageTexts })] });
  await clickButton(page, /^Go to page/);
  await page.getByLabel('Page number').fill('420');
  await clickButton(page, 'Go');

  await expect(getPageImage(page, 420)).toBeInViewport({ ratio: 0.9 });
  expect(pageUrls.size).toBeLessThan(12);
});

test('returning from History shows the same page', async ({ page, owner }) => {
  await openDocument(page, owner, { files: [await createPdf({ pageTexts: ['A', 'B', 'C'] })] });
  await clickButton(page, 'Next page');
  await clickButton(page, 'Next page');
  await clickButton(page, 'History');
  await expect(page.getByText('viewed it')).toBeVisible();
  await page.goBack();

  await expect(getPageImage(page, 3)).toBeInViewport({ ratio: 0.9 });
});

test('Zoom in enlarges the page', async ({ page, owner }) => {
  await openDocument(page, owner);
  const getImageWidth = async () => (await getPageImage(page, 1).boundingBox()).width;
  const fittedWidth = await getImageWidth();
  await clickButton(page, 'Zoom in');

  await expect.poll(getImageWidth).toBeCloseTo(fittedWidth * 1.5, 0);
});

test('a password-protected PDF says so and can be downloaded', async ({ page, owner }) => {
  const pdf = await createPdf({ userPassword: 'secret' });
  await openDocument(page, owner, { files: [pdf] });

  await expect(page.getByText('This PDF needs a password')).toBeVisible();
  expect((await downloadFile(page, 'Download PDF')).bytes).toEqual(pdf);
});

test('an incomplete document says so', async ({ page, owner, server }) => {
  const document = await openDocument(page, owner, { fileCount: 2 });
  await updateDocumentRow(server, document.id, { status: 'failed' });
  await page.reload();

  await expect(page.getByText('Some pages never arrived')).toBeVisible();
});

test("another business's document is reported as unavailable", async ({ page, owner, server }) => {
  const document = await uploadDocument(await createOwner(server));
  await signIn(page, owner, `/app/documents/${document.id}`);

  await expect(page.getByText("This paper isn't available")).toBeVisible();
});
