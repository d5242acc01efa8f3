import type { Page } from '@playwright/test';
import { type MemberClient, requireSuccess } from '../helpers/cabinet';
import { downloadPageTexts, putPageLayout, uploadPdf } from '../helpers/pageTools';
import { clickButton } from './buttons';
import { expect, signIn, test } from './fixtures';

function selectPage(page: Page, pageNumber: number) {
  return page.getByRole('checkbox', { name: `Page ${pageNumber}`, exact: true }).click();
}

/** Returns the page texts of each PDF in AP, by document name. */
async function downloadFolderTexts(owner: MemberClient) {
  const { items } = await requireSuccess(owner.get(`/folders/${owner.folderIds.AP}/documents`));
  const textsByName: Record<string, string[]> = {};
  for (const { id, name } of items) textsByName[name] = await downloadPageTexts(owner, id);
  return textsByName;
}

test('a stack PDF splits into three documents with only their own pages', async ({
  page,
  owner,
}) => {
  const pageTexts = ['Invoice 1', 'Invoice 2', 'Payroll', 'Lease 1', 'Lease 2'];
  const { id } = await uploadPdf(owner, pageTexts, { name: 'Stack', folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/documents/${id}/pages`);

  await selectPage(page, 3);
  await selectPage(page, 4);
  await clickButton(page, 'Split here');
  await clickButton(page, 'Save');
  await page.getByRole('textbox', { name: 'Paper 3' }).fill('Lease');
  await clickButton(page, 'Split into 3 papers');
  await expect(page).not.toHaveURL(/pages$/);

  expect(await downloadFolderTexts(owner)).toEqual({
    Stack: ['Invoice 1', 'Invoice 2'],
    'Stack (2)': ['Payroll'],
    Lease: ['Lease 1', 'Lease 2'],
  });
});

test('the viewer shows a rotation without a reload', async ({ page, owner }) => {
  const { id } = await uploadPdf(owner, ['Invoice'], { folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/documents/${id}`);

  await clickButton(page, 'Edit pages');
  await selectPage(page, 1);
  await clickButton(page, 'Rotate');
  await clickButton(page, 'Save');

  const image = page.getByRole('img', { name: /^Page 1/ });
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth / element.naturalHeight),
    )
    .toBeGreaterThan(1);
});

test('dragging a page reorders the document', { tag: '@desktop' }, async ({ page, owner }) => {
  const { id } = await uploadPdf(owner, ['a', 'b', 'c']);
  await signIn(page, owner, `/app/documents/${id}/pages`);

  await page
    .getByRole('checkbox', { name: 'Page 3' })
    .dragTo(page.getByRole('checkbox', { name: 'Page 1' }));
  await clickButton(page, 'Save');
  await expect(page).not.toHaveURL(/pages$/);

  expect(await downloadPageTexts(owner, id)).toEqual(['c', 'a', 'b']);
});

test('Bring back restores a removed page to its position', async ({ page, owner }) => {
  const document = await uploadPdf(owner, ['a', 'b', 'c']);
  await requireSuccess(putPageLayout(owner, document, [0, 2]));
  await signIn(page, owner, `/app/documents/${document.id}/pages`);

  await clickButton(page, 'Bring back');
  await clickButton(page, 'Save');
  await expect(page).not.toHaveURL(/pages$/);

  expect(await downloadPageTexts(owner, document.id)).toEqual(['a', 'b', 'c']);
});

test(
  'selected documents merge in the chosen order',
  { tag: '@desktop' },
  async ({ page, owner }) => {
    const folderId = owner.folderIds.AP;
    await uploadPdf(owner, ['a'], { name: 'Front', folderId });
    await uploadPdf(owner, ['b'], { name: 'Back', folderId });
    await signIn(page, owner, `/app/folders/${folderId}`);

    await page.getByRole('checkbox', { name: 'Select Back' }).click();
    await page.getByRole('checkbox', { name: 'Select Front' }).click();
    await clickButton(page, 'Merge');
    await clickButton(page, 'Move Front earlier');
    await page.getByRole('textbox', { name: 'Name' }).fill('Lease');
    await clickButton(page, 'Merge into one paper');
    await expect(page.getByRole('checkbox', { name: 'Select Lease' })).toBeVisible();

    expect(await downloadFolderTexts(owner)).toEqual({ Lease: ['a', 'b'] });
  },
);
