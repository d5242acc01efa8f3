import { listNames, type MemberClient, uploadDocument } from '../helpers/cabinet';
import { getButton } from './buttons';
import { expect, signIn, test } from './fixtures';

function fileDocument(owner: MemberClient, name: string) {
  return uploadDocument(owner, { name, folderId: owner.folderIds.AP });
}

test('results follow the typed text and name their folder', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await fileDocument(owner, 'Acme lease');
  await signIn(page, owner, '/app/search');
  await page.getByRole('searchbox').pressSequentially('acme inv', { delay: 130 });
  await expect(getButton(page, /Acme invoice.*AP/)).toBeVisible();
  await expect(getButton(page, /Acme lease/)).toBeHidden();
});

test('the toolbar counts the results', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await fileDocument(owner, 'Acme lease');
  await signIn(page, owner, '/app/search?q=acme');
  await expect(page.getByText('2 papers found')).toBeVisible();
});

test('the query survives a reload', async ({ page, owner }) => {
  await fileDocument(owner, 'AT&T 100% refund');
  await signIn(page, owner, '/app/search');
  await page.getByRole('searchbox').fill('AT&T 100%');
  await expect(page).toHaveURL(/q=AT%26T/);
  await page.reload();
  await expect(page.getByRole('searchbox')).toHaveValue('AT&T 100%');
  await expect(getButton(page, /AT&T 100% refund/)).toBeVisible();
});

test('a folder result opens the folder', async ({ page, owner }) => {
  await signIn(page, owner, '/app/search?q=insur');
  await getButton(page, /Insurance/).click();
  await expect(page).toHaveURL(new RegExp(owner.folderIds.Insurance));
});

test('a submitted search becomes a chip that repeats it', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  await page.getByRole('searchbox').press('Enter');
  await getButton(page, 'Clear search').click();
  await getButton(page, 'acme').click();
  await expect(getButton(page, /Acme invoice/)).toBeVisible();
});

test('opening a result records the search', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, /Acme invoice/).click();
  await expect
    .poll(async () => (await owner.get('/search/recent')).body.items)
    .toMatchObject([{ query: 'acme' }]);
});

test('scrolling reaches results after the first page', async ({ page, owner }) => {
  await fileDocument(owner, 'Receipt oldest');
  await Promise.all(
    Array.from({ length: 31 }, (_, index) => fileDocument(owner, `Receipt ${index}`)),
  );
  await signIn(page, owner, '/app/search?q=receipt');
  await getButton(page, /Receipt/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(getButton(page, /Receipt oldest/)).toBeInViewport({ timeout: 300 });
  }).toPass();
});

test('a result opens beside the list', { tag: '@desktop' }, async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, /Acme invoice/).click();
  await expect(page.getByRole('img', { name: 'Page 1 of Acme invoice' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the folder filter survives a reload', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await uploadDocument(owner, { name: 'Acme check', folderId: owner.folderIds.Bank });
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, 'Folder: Any folder').click();
  await page.getByRole('radio', { name: 'Bank' }).click();
  await expect(page).toHaveURL(/folderId=/);
  await page.reload();
  await expect(getButton(page, /Acme/)).toHaveText([/Acme check/]);
});

test('the type filter narrows the results', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme lease');
  await uploadDocument(owner, { name: 'Acme bill', dueDate: '2030-01-15' });
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, 'Type: Any type').click();
  await page.getByRole('radio', { name: 'Bills' }).click();
  await expect(getButton(page, /Acme/)).toHaveText([/Acme bill/]);
});

test('the date filter narrows the results', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme lease');
  await uploadDocument(owner, { name: 'Acme quote', paperDate: '2019-06-01' });
  await signIn(page, owner, '/app/search?q=acme&from=2019-01-01&to=2019-12-31');
  await expect(getButton(page, /Acme/)).toHaveText([/Acme quote/]);
});

test('Clear filters removes the filters from the URL', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme lease');
  await signIn(page, owner, '/app/search?q=acme&type=bills');
  await getButton(page, 'Clear filters').click();
  await expect(getButton(page, /Acme lease/)).toBeVisible();
  await expect(page).toHaveURL(/search\?q=acme$/);
});

test('invalid filters in the URL are ignored', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme lease');
  await signIn(page, owner, '/app/search?q=acme&type=x&folderId=1&from=2026-13-40');
  await expect(getButton(page, /Acme lease/)).toBeVisible();
});

test('a bulk action applies to the selected results', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await fileDocument(owner, 'Lease');
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Nothing found')).toBeVisible();
  expect(await listNames(owner, `/folders/${owner.folderIds.AP}/documents`)).toEqual(['Lease']);
});

test('Select all is aligned with the results', { tag: '@desktop' }, async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  const resultBox = await page.getByRole('checkbox', { name: 'Select Acme invoice' }).boundingBox();
  const selectAllBox = await page.getByRole('checkbox', { name: 'Select all' }).boundingBox();

  // A precision of -1 allows 5 px, which covers the card's border.
  expect(selectAllBox?.x).toBeCloseTo(resultBox?.x ?? NaN, -1);
});

test('another search clears the selection', { tag: '@desktop' }, async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  const checkbox = page.getByRole('checkbox', { name: 'Select Acme invoice' });
  await checkbox.check();
  await page.getByRole('searchbox').fill('invoice');

  await expect(checkbox).not.toBeChecked();
});

test('ArrowDown in the search field focuses the first result', async ({ page, owner }) => {
  await fileDocument(owner, 'Acme invoice');
  await signIn(page, owner, '/app/search?q=acme');
  await getButton(page, /Acme invoice/).focus();
  await page.getByRole('searchbox').press('ArrowDown');

  await expect(getButton(page, /Acme invoice/)).toBeFocused();
});
