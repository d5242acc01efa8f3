import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { listNames, uploadDocument } from '../helpers/cabinet';
import { listPdfPaths, readZip } from '../helpers/exports';
import { expect, signIn, test } from './fixtures';

async function downloadPdfPaths(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export ZIP' }).click();
  const zipPath = await (await downloadEvent).path();
  return listPdfPaths(readZip(await readFile(zipPath))).sort();
}

test.describe('with two of three documents selected', { tag: '@desktop' }, () => {
  test.beforeEach(async ({ page, owner }) => {
    const folderId = owner.folderIds.Bank;
    for (const [index, name] of ['January', 'February', 'March'].entries()) {
      await uploadDocument(owner, { folderId, name, paperDate: `2025-0${index + 1}-15` });
    }
    await signIn(page, owner, `/app/folders/${folderId}`);
    await page.getByRole('checkbox', { name: 'January' }).click();
    await page.getByRole('checkbox', { name: 'February' }).click();
  });

  test('Download saves only the selected documents', async ({ page }) => {
    await page.getByRole('button', { name: 'Download', exact: true }).click();

    expect(await downloadPdfPaths(page)).toEqual([
      'Main/Bank/February.pdf',
      'Main/Bank/January.pdf',
    ]);
  });

  test('a date range limits the download', async ({ page }) => {
    await page.getByRole('button', { name: 'Download', exact: true }).click();
    await page.getByRole('radio', { name: 'Choose dates' }).click();
    await page.getByRole('textbox', { name: 'First day' }).fill('1/31/2025');
    await page.keyboard.press('Tab');

    expect(await downloadPdfPaths(page)).toEqual(['Main/Bank/February.pdf']);
  });

  test('merging the open document opens the merged document', async ({ page }) => {
    await page.getByRole('button', { name: /^January/ }).click();
    await page.getByRole('button', { name: 'Merge', exact: true }).click();
    await page.getByRole('dialog').getByRole('textbox', { name: 'Name' }).fill('Statements');
    await page.getByRole('button', { name: 'Merge into one paper' }).click();

    await expect(page.getByRole('heading', { name: 'Statements' })).toBeVisible();
  });

  test('dragging a selected row onto a folder moves the selection', async ({ page, owner }) => {
    const targetFolder = page.getByText('AP', { exact: true }).filter({ visible: true });

    await page.getByRole('button', { name: /^January/ }).dragTo(targetFolder);

    await expect
      .poll(() => listNames(owner, `/folders/${owner.folderIds.AP}/documents`))
      .toEqual(['February', 'January']);
  });
});
