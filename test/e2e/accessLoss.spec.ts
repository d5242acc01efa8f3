import { addMember, setLock, setMemberAccess, uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { expect, signIn, test } from './fixtures';

const DOCUMENT_NAME = 'Bonus schedule';

test('a 403 on a page image removes the open document', async ({ page, server, owner }) => {
  const member = await addMember(server, owner);
  const files = [await createPdf({ pageTexts: ['One', 'Two', 'Three'] })];
  const { id } = await uploadDocument(owner, {
    name: DOCUMENT_NAME,
    folderId: owner.folderIds.AP,
    files,
  });
  // The viewer's other reads and polls must not be the first requests to get a 403.
  await page.route(/\/documents\/[^/]+\/(dates|duplicate|metadata|reading|review-items)/, (route) =>
    route.abort(),
  );
  await signIn(page, member, `/app/documents/${id}`);
  const pageImages = page.locator(`img[src*="${id}"]`);
  await expect(pageImages.nth(0)).toHaveJSProperty('complete', true);
  await expect(pageImages.nth(1)).toHaveJSProperty('complete', true);
  await setLock(server, 'document', id, [owner]);

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(page.getByText("This paper isn't available")).toBeVisible();
  await expect(pageImages).toHaveCount(0);
  await expect(page.getByText(DOCUMENT_NAME)).toHaveCount(0);
  await expect(page).not.toHaveTitle(new RegExp(DOCUMENT_NAME));
});

test("a displayed page is not in the browser's HTTP cache", async ({ page, owner }) => {
  const { id } = await uploadDocument(owner);
  await signIn(page, owner, `/app/documents/${id}`);
  const pageImage = page.getByRole('img', { name: /^Page 1 of/ });
  await expect(pageImage).toHaveJSProperty('complete', true);

  const isCached = await pageImage.evaluate((image: HTMLImageElement) =>
    fetch(image.src, { cache: 'only-if-cached', mode: 'same-origin' }).then(
      (response) => response.ok,
      () => false,
    ),
  );

  expect(isCached).toBe(false);
});

test("a 403 removes a demoted owner's controls", async ({ page, server, owner }) => {
  const secondOwner = await addMember(server, owner, { role: 'owner' });
  await signIn(page, secondOwner);
  await page.getByRole('button', { name: 'Add drawer' }).click();
  await page.getByRole('textbox').fill('Archive');
  await setMemberAccess(server, secondOwner, { role: 'member' });

  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await expect(page.getByText('Your access has changed')).toBeVisible();
  await expect(page.getByText('Add drawer')).toHaveCount(0);
});
