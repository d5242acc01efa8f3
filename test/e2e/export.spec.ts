import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { uploadDocument } from '../helpers/cabinet';
import { listPdfPaths, readZip } from '../helpers/exports';
import { expect, signIn, test } from './fixtures';

test.beforeEach(async ({ owner }) => {
  const folderId = owner.folderIds['I-9'];
  await uploadDocument(owner, { name: 'I-9 José Núñez', folderId, paperDate: '2024-05-01' });
  await uploadDocument(owner, { name: 'I-9 Dana Lee', folderId, paperDate: '2025-05-01' });
  await uploadDocument(owner, { name: 'Bill', folderId: owner.folderIds.AP });
});

async function downloadZip(page: Page) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export ZIP' }).click();
  return (await downloadEvent).path();
}

async function enterDates(page: Page, firstDay: string, lastDay: string) {
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await page.getByRole('textbox', { name: 'First day' }).fill(firstDay);
  await page.getByRole('textbox', { name: 'Last day' }).fill(lastDay);
  await page.keyboard.press('Tab');
}

test(
  'the I-9 folder is exported with its index and history',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    await signIn(page, owner, '/app/export');
    await page.getByRole('button', { name: 'What to export: Whole cabinet' }).click();
    await page.getByRole('radio', { name: 'I-9' }).click();
    await expect(page.getByText('2 papers · 2 pages')).toBeVisible();

    const entries = readZip(await readFile(await downloadZip(page)));

    expect(Object.keys(entries)).toEqual([
      'Main/I-9/I-9 José Núñez.pdf',
      'Main/I-9/I-9 Dana Lee.pdf',
      'index.csv',
      'history.csv',
    ]);
  },
);

test('typed dates limit the export', async ({ page, owner }) => {
  await signIn(page, owner, '/app/export');
  await enterDates(page, '1/1/2025', '12/31/2025');

  const entries = readZip(await readFile(await downloadZip(page)));

  expect(listPdfPaths(entries)).toEqual(['Main/I-9/I-9 Dana Lee.pdf']);
});

test('a reversed date range shows an error and disables the export', async ({ page, owner }) => {
  await signIn(page, owner, '/app/export');

  await enterDates(page, '12/31/2025', '1/1/2025');

  await expect(page.getByText("The last day can't be before the first day.")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export ZIP' })).toBeDisabled();
});
