import { expect, signIn, test } from './fixtures';

test('opening a sheet logs no console warning', async ({ page, owner }) => {
  const warnings: string[] = [];
  await signIn(page, owner);
  page.on('console', (message) => {
    if (message.type() === 'warning') warnings.push(message.text());
  });

  await page.getByRole('button', { name: 'Add drawer' }).click();

  await expect(page.getByRole('dialog')).toBeVisible();
  expect(warnings).toEqual([]);
});

test("a folder's filter chips fit on one row", { tag: '@desktop' }, async ({ page, owner }) => {
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
  const chips = page.getByRole('radiogroup', { name: 'Type of paper' }).getByRole('radio');

  const firstBounds = await chips.first().boundingBox();
  const lastBounds = await chips.last().boundingBox();

  expect(lastBounds).toMatchObject({ y: firstBounds?.y });
});
