import type { Page } from '@playwright/test';
import { insertDocuments, type MemberClient, uploadDocument } from '../helpers/cabinet';
import type { TestServer } from '../helpers/server';
import { expect, signIn, test } from './fixtures';

const LONG_PRESS_MS = 800;

function getRows(page: Page) {
  return page.getByRole('button', { name: /^Invoice \d/ });
}

function getRow(page: Page, invoiceNumber: number) {
  return page.getByRole('button', { name: new RegExp(`^Invoice ${invoiceNumber} `) });
}

function getCheckbox(page: Page, invoiceNumber: number) {
  return page.getByRole('checkbox', { name: `Select Invoice ${invoiceNumber}`, exact: true });
}

/** Opens AP, which lists "Invoice 4" down to "Invoice 1". */
async function openShortFolder(page: Page, owner: MemberClient) {
  for (const invoiceNumber of [1, 2, 3, 4]) {
    await uploadDocument(owner, { folderId: owner.folderIds.AP, name: `Invoice ${invoiceNumber}` });
  }
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
  await expect(getRows(page)).toHaveCount(4);
}

/** Opens AP, which lists "Invoice 120" down to "Invoice 1" on several API pages. */
async function openLongFolder(page: Page, server: TestServer, owner: MemberClient) {
  const names = Array.from({ length: 120 }, (_, index) => `Invoice ${index + 1}`);
  await insertDocuments(server, owner, owner.folderIds.AP, names);
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
}

async function scrollToRow(page: Page, invoiceNumber: number) {
  await expect(async () => {
    await getRows(page).last().scrollIntoViewIfNeeded();
    expect(await getRow(page, invoiceNumber).count()).toBe(1);
  }).toPass({ intervals: [100] });
}

test.describe('wide layout', { tag: '@desktop' }, () => {
  test('a column heading sets an order that survives a reload', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await page.getByRole('button', { name: 'Name', exact: true }).click();
    await expect(page).toHaveURL(/sort=name/);
    await page.reload();

    await expect(getRows(page)).toHaveText([/Invoice 1/, /Invoice 2/, /Invoice 3/, /Invoice 4/]);
  });

  test('the device remembers the view', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await page.getByRole('radio', { name: 'Thumbnails' }).click();
    await expect(page.getByRole('radio', { name: 'Thumbnails' })).toBeChecked();
    await page.reload();

    await expect(page.getByRole('radio', { name: 'Thumbnails' })).toBeChecked();
  });

  test('Hide the list leaves only the open paper', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await getRow(page, 2).click();
    await page.getByRole('button', { name: 'Hide the list' }).click();

    await expect(getRows(page)).toHaveCount(0);
    await expect(page.getByRole('heading', { name: 'Invoice 2' })).toBeVisible();
  });

  test('a hidden list is shown again for the next paper', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await getRow(page, 2).click();
    await page.getByRole('button', { name: 'Hide the list' }).click();
    await page.getByRole('button', { name: 'Close paper' }).click();
    await getRow(page, 3).click();
    await page.getByRole('heading', { name: 'Invoice 3' }).waitFor();

    await expect(getRows(page)).toHaveCount(4);
  });

  test('a shift-click selects a range', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await getCheckbox(page, 4).click();
    await getCheckbox(page, 2).click({ modifiers: ['Shift'] });

    await expect(getCheckbox(page, 3)).toBeChecked();
    await expect(getCheckbox(page, 1)).not.toBeChecked();
  });

  test('Escape clears the selection', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await getCheckbox(page, 4).click();
    await expect(getCheckbox(page, 4)).toBeChecked();
    await page.keyboard.press('Escape');

    await expect(getCheckbox(page, 4)).not.toBeChecked();
  });

  test('ArrowDown moves the focus through the list', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await page.keyboard.press('ArrowDown');
    await page.keyboard.press('ArrowDown');

    await expect(getRow(page, 3)).toBeFocused();
  });

  test('ArrowDown opens the document after the open one', async ({ page, owner }) => {
    await openShortFolder(page, owner);
    await getRow(page, 3).click();
    await expect(page.getByRole('heading', { name: 'Invoice 3' })).toBeVisible();
    await page.keyboard.press('ArrowDown');

    await expect(page.getByRole('heading', { name: 'Invoice 2' })).toBeVisible();
  });

  test('Select all includes the pages that have not loaded', async ({ page, server, owner }) => {
    await openLongFolder(page, server, owner);
    await page.getByRole('checkbox', { name: 'Select all' }).click();

    await expect(page.getByText('120 selected')).toBeVisible();
  });

  for (const view of ['Table', 'Thumbnails']) {
    test(`${view} keeps an opened document in view as the list narrows`, async ({
      page,
      server,
      owner,
    }) => {
      await openLongFolder(page, server, owner);
      await page.getByRole('radio', { name: view, exact: true }).click();
      await scrollToRow(page, 60);
      await getRow(page, 60).click();
      await expect(page.getByRole('heading', { name: 'Invoice 60' })).toBeVisible();

      await expect(getRow(page, 60)).toBeInViewport();
    });
  }
});

test('Back returns to the same position in a long folder', async ({ page, server, owner }) => {
  await openLongFolder(page, server, owner);
  await scrollToRow(page, 60);
  await getRow(page, 60).click();
  await expect(page.getByRole('heading', { name: 'Invoice 60' })).toBeVisible();

  await page.goBack();

  await expect(getRow(page, 60)).toBeInViewport();
});

test('after a long press, a tap selects instead of opening', async ({ page, owner }) => {
  await openShortFolder(page, owner);
  await getRow(page, 4).click({ delay: LONG_PRESS_MS });
  await getRow(page, 2).click();

  await expect(page.getByText('2 selected')).toBeVisible();
});
