import type { Page } from '@playwright/test';
import { listNames, requireSuccess, uploadDocument } from '../helpers/cabinet';
import { listEvents } from '../helpers/pages';
import { expect, signIn, test } from './fixtures';

function getNameField(page: Page) {
  return page.getByRole('textbox', { name: 'Name' });
}

/** Uploads "Entry 1" to "Entry `count`", opens the Sort screen and returns them in list order. */
async function openSortScreen(page: Page, owner, count: number) {
  const documents = [];
  for (let number = count; number >= 1; number--) {
    documents.unshift(await uploadDocument(owner, { name: `Entry ${number}` }));
  }
  await signIn(page, owner, '/app/basket/sort');
  await page.getByRole('radio', { name: 'AP', exact: true }).waitFor();
  await expect(page.getByRole('img', { name: 'Page 1 of Entry 1' })).toBeVisible();
  return documents;
}

/** Each "\n" presses Enter. */
function fileByKeyboard(page: Page, name: string, folderQuery: string) {
  return page.keyboard.type(`${name}\n${folderQuery}\n`);
}

function listFolderNames(owner, folderName: string) {
  return listNames(owner, `/folders/${owner.folderIds[folderName]}/documents`);
}

test.describe('with a keyboard', { tag: '@desktop' }, () => {
  test('files 20 entries with no mouse and no pause between them', async ({ page, owner }) => {
    const names = Array.from({ length: 20 }, (_, index) => `Bill ${index + 1}`);
    await openSortScreen(page, owner, names.length);
    for (const [index, name] of names.entries()) {
      await fileByKeyboard(page, name, index < 10 ? 'ap' : 'ins');
    }

    await expect(page.getByText('You filed 20 papers.')).toBeVisible();
    expect(await listFolderNames(owner, 'AP')).toEqual(names.slice(0, 10));
    expect(await listFolderNames(owner, 'Insurance')).toEqual(names.slice(10));
  });

  test('a failed save returns with the typed name and folder', async ({ page, owner }) => {
    const [first] = await openSortScreen(page, owner, 2);
    await page.route(`**/documents/${first.id}`, (route) => route.abort(), { times: 1 });
    await fileByKeyboard(page, 'Lease', 'ap');
    await expect(page.getByText("“Lease” wasn't filed.")).toBeVisible();
    await page.keyboard.press('Shift+Enter');

    await expect(getNameField(page)).toHaveValue('Lease');
    await expect(page.getByRole('radio', { name: 'AP', exact: true })).toBeChecked();
  });

  test('Undo reopens the last entry, which can be filed elsewhere', async ({ page, owner }) => {
    await openSortScreen(page, owner, 2);
    await fileByKeyboard(page, 'Lease', 'ap');
    await page.getByRole('button', { name: 'Undo' }).press('Enter');
    await expect(getNameField(page)).toHaveValue('Lease');
    await page.keyboard.type('\nins\n');

    await expect.poll(() => listFolderNames(owner, 'Insurance')).toEqual(['Lease']);
  });

  test('Undo restores the stored name, folder and sensitivity', async ({ page, owner }) => {
    const [{ id }] = await openSortScreen(page, owner, 1);
    await fileByKeyboard(page, 'Lease', 'hr');
    await page.getByRole('button', { name: 'Undo' }).press('Enter');
    await getNameField(page).waitFor();

    const { body } = await owner.get(`/documents/${id}`);

    expect(body).toMatchObject({ name: 'Entry 1', folderId: null, sensitive: false });
  });

  test('Undo keeps a sensitive mark that was set after the filing', async ({ page, owner }) => {
    const [{ id }] = await openSortScreen(page, owner, 1);
    await fileByKeyboard(page, 'Lease', 'ap');
    await page.getByText('You filed 1 paper.').waitFor();
    await requireSuccess(owner.patch(`/documents/${id}`, { sensitive: true }));
    await page.getByRole('button', { name: 'Undo' }).press('Enter');

    await expect(page.getByRole('switch', { name: 'Sensitive' })).toBeChecked();
  });

  test('an unmatched folder query files nothing', async ({ page, owner }) => {
    await openSortScreen(page, owner, 1);
    await fileByKeyboard(page, 'Lease', 'apz');

    await expect(page.getByText('Choose a folder to file this in.')).toBeVisible();
    expect(await listNames(owner, '/basket')).toEqual(['Entry 1']);
  });

  test('arrow keys select a folder', async ({ page, owner }) => {
    await openSortScreen(page, owner, 1);
    for (const key of ['ArrowDown', 'ArrowDown', 'ArrowDown', 'ArrowUp']) {
      await page.keyboard.press(key);
    }

    await expect(page.getByRole('radio').nth(1)).toBeChecked();
  });

  test('passing over a sensitive folder leaves no mark', async ({ page, owner }) => {
    const [document] = await openSortScreen(page, owner, 1);
    await page.keyboard.type('\nhr');
    await expect(page.getByRole('switch', { name: 'Sensitive' })).toBeChecked();
    await page.keyboard.press('ControlOrMeta+a');
    await page.keyboard.type('ap\n');

    await expect(page.getByText('You filed 1 paper.')).toBeVisible();
    expect((await owner.get(`/documents/${document.id}`)).body.sensitive).toBe(false);
  });

  test('skipped entries are offered again at the end', async ({ page, owner }) => {
    await openSortScreen(page, owner, 2);
    await page.keyboard.press('Shift+Enter');
    await fileByKeyboard(page, 'Lease', 'ap');
    await page.getByRole('button', { name: 'Sort skipped papers' }).press('Enter');

    await expect(getNameField(page)).toHaveValue('Entry 1');
  });

  test('an entry that was not shown has no view event', async ({ page, owner }) => {
    const [, second] = await openSortScreen(page, owner, 2);

    expect(await listEvents(owner, second.id, 'view')).toEqual([]);
  });

  test('an entry that a colleague filed cannot be filed again', async ({ page, owner }) => {
    const [, second] = await openSortScreen(page, owner, 2);
    // Keeps the list stale, as it is between two polls.
    await page.route('**/basket?*', (route) => route.abort());
    await requireSuccess(owner.patch(`/documents/${second.id}`, { folderId: owner.folderIds.AP }));
    await page.keyboard.press('Shift+Enter');

    await expect(page.getByText('This paper has left the basket')).toBeVisible();
  });

  test('Escape returns to the basket that opened Sort', async ({ page, owner }) => {
    await uploadDocument(owner);
    await signIn(page, owner, '/app/basket');
    await page.getByRole('button', { name: 'Sort the basket' }).press('Enter');
    await expect(getNameField(page)).toBeFocused();
    await page.keyboard.press('Escape');

    await expect(page).toHaveURL(/\/app\/basket$/);
  });
});

test('files an entry by touch', async ({ page, owner }) => {
  await openSortScreen(page, owner, 2);
  await page.getByRole('radio', { name: 'AP', exact: true }).click();
  await page.getByRole('button', { name: 'File in AP' }).click();

  await expect(page.getByText('Filed “Entry 1” in AP')).toBeVisible();
  await expect(getNameField(page)).toHaveValue('Entry 2');
});
