import { mkdir, truncate, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_FILE_BYTES, type Cabinet } from '@drawerful/contract';
import type { Locator, Page } from '@playwright/test';
import { listNames, requireSuccess, uploadDocument } from '../helpers/cabinet';
import { createJpeg, createPdf, createPng } from '../helpers/files';
import { expect, signIn, test } from './fixtures';

const MODIFIED_AT = new Date('2021-03-15T12:00:00Z');

async function writeTestFile(relativePath: string, content: Buffer | string) {
  const filePath = test.info().outputPath(relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
  await utimes(filePath, MODIFIED_AT, MODIFIED_AT);
  return filePath;
}

/** Writes 180 acceptable files in four directories, and 20 that must be skipped. */
async function writeOfficeTree() {
  const fileCounts = { ap: 120, 'Payroll/2021': 20, 'Jobs/Chrome St/Photos': 20, Taxes: 20 };
  const samples = Object.entries({
    pdf: await createPdf(),
    jpg: await createJpeg(),
    png: await createPng(),
    PDF: await createPdf(),
  });
  for (const [directory, fileCount] of Object.entries(fileCounts)) {
    for (let index = 0; index < fileCount; index += samples.length) {
      for (const [offset, [extension, content]] of samples.entries()) {
        const filePath = `Office/${directory}/Paper ${index + offset}.${extension}`;
        await writeTestFile(filePath, Buffer.concat([content, Buffer.from(`\n${filePath}`)]));
      }
    }
    for (const name of ['.DS_Store', 'Thumbs.db', 'Notes.docx']) {
      await writeTestFile(`Office/${directory}/${name}`, 'text');
    }
    await writeTestFile(`Office/${directory}/Empty.pdf`, '');
    await truncate(
      await writeTestFile(`Office/${directory}/Large.pdf`, '%PDF-'),
      MAX_FILE_BYTES + 1,
    );
  }
  return test.info().outputPath('Office');
}

/** Drags `files` from the operating system onto `target`. */
async function dropFiles(page: Page, target: Locator, files: string[]) {
  const box = await target.boundingBox();
  if (!box) throw new Error('target is not visible');
  const session = await page.context().newCDPSession(page);
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await session.send('Input.dispatchDragEvent', {
      type,
      x: box.x + box.width / 2,
      y: box.y + box.height / 2,
      data: { items: [], files, dragOperationsMask: 1 },
    });
  }
}

function getSidebarFolder(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('link', { name });
}

test(
  'imports a dropped tree of 200 mixed files across a reload',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    test.slow();
    await signIn(page, owner);
    await dropFiles(page, page.getByRole('main'), [await writeOfficeTree()]);
    await expect(page.getByText('20 files will be skipped')).toBeVisible();
    await page.getByRole('button', { name: 'Import 180 files' }).click();
    await expect(page.getByText('You can keep working.')).toBeVisible({ timeout: 60_000 });
    await page.reload();
    await expect(page.getByText('180 files imported · 20 skipped')).toBeVisible({
      timeout: 200_000,
    });

    const { folders }: Cabinet = await requireSuccess(owner.get('/cabinet'));
    const usedFolders = folders.filter(({ documentCount }) => documentCount > 0);
    expect(Object.fromEntries(usedFolders.map((folder) => [folder.name, folder]))).toMatchObject({
      AP: { documentCount: 120, sensitive: false },
      Taxes: { documentCount: 20, sensitive: false },
      'Payroll - 2021': { documentCount: 20, sensitive: true },
      'Jobs - Chrome St - Photos': { documentCount: 20, sensitive: false },
    });
  },
);

test(
  'a plan lists a file that its folder already has',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    const pdf = await createPdf();
    await uploadDocument(owner, { folderId: owner.folderIds.AP, files: [pdf] });
    await writeTestFile('AP/Filed.pdf', pdf);
    await writeTestFile('AP/New.pdf', await createPdf());
    await signIn(page, owner);

    await dropFiles(page, page.getByRole('main'), [test.info().outputPath('AP')]);
    await page.getByRole('button', { name: 'Already there or waiting to send' }).click();

    await expect(page.getByText('AP/Filed.pdf')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Import 1 file' })).toBeVisible();
  },
);

test('applies the edits of a plan for a chosen directory', async ({ page, owner }) => {
  await writeTestFile('Vendors/Invoice.pdf', await createPdf());
  await writeTestFile('Vendors/Menu.pdf', await createPdf());
  await signIn(page, owner, '/app/import');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a folder' }).click();
  await (await chooser).setFiles(test.info().outputPath('Vendors'));
  await page.getByRole('button', { name: 'Main › Vendors' }).click();
  await page.getByRole('checkbox', { name: 'Menu.pdf' }).click();
  await page.getByRole('switch', { name: 'Sensitive' }).click();
  await page.getByRole('button', { name: 'Goes to' }).click();
  await page.getByRole('radio', { name: 'Fleet' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Import 1 file' }).click();
  await expect(page.getByText('1 file imported · 1 skipped')).toBeVisible();

  const { items } = await requireSuccess(owner.get(`/folders/${owner.folderIds.Fleet}/documents`));
  expect(items).toMatchObject([{ name: 'Invoice', sensitive: true, paperDate: '2021-03-15' }]);
});

test(
  'files a file that is dropped on a sidebar folder',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    await signIn(page, owner);
    await dropFiles(page, getSidebarFolder(page, 'Bank'), [
      await writeTestFile('Statement.pdf', await createPdf()),
    ]);
    await expect
      .poll(() => listNames(owner, `/folders/${owner.folderIds.Bank}/documents`))
      .toEqual(['Statement']);
    expect(await listNames(owner, '/basket')).toEqual([]);
  },
);

test('files a pasted file in the open folder', async ({ page, owner }) => {
  await signIn(page, owner, `/app/folders/${owner.folderIds.Bank}`);
  await page.getByRole('heading', { name: 'Bank' }).evaluate(
    (heading, bytes) => {
      const clipboardData = new DataTransfer();
      clipboardData.items.add(new File([new Uint8Array(bytes)], 'Receipt.png'));
      heading.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
    },
    [...(await createPng())],
  );
  await expect
    .poll(() => listNames(owner, `/folders/${owner.folderIds.Bank}/documents`))
    .toEqual(['Receipt']);
});

test(
  'moves a document that is dragged onto a sidebar folder',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    await uploadDocument(owner, { name: 'Statement', folderId: owner.folderIds.AP });
    await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
    await page
      .locator('[draggable=true]', { hasText: 'Statement' })
      .dragTo(getSidebarFolder(page, 'Bank'));
    await expect
      .poll(() => listNames(owner, `/folders/${owner.folderIds.Bank}/documents`))
      .toEqual(['Statement']);
  },
);

test('notes that a document has the same file as a visible one', async ({ page, owner }) => {
  const files = [await createPdf()];
  await uploadDocument(owner, { name: 'Lease', folderId: owner.folderIds.AP, files });
  const copy = await uploadDocument(owner, { folderId: owner.folderIds.AR, files });
  await signIn(page, owner, `/app/documents/${copy.id}`);
  await expect(page.getByText('Same file as “Lease” in AP.')).toBeVisible();
});
