import { uploadDocument } from '../helpers/cabinet';
import { getButton } from './buttons';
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

test('with Reduce Motion, a toast is opaque in its first frame', async ({ page, owner }) => {
  await signIn(page, owner);
  await getButton(page, 'Add drawer').click();
  await page.getByRole('textbox').fill('Archive');
  const firstOpacity = page.waitForFunction(() => {
    const containers = [...document.querySelectorAll('[data-testid=toastAnimatedContainer]')];
    const container = containers.find(({ textContent }) => textContent);
    return container && getComputedStyle(container).opacity;
  });

  await getButton(page, 'Add').click();

  expect(await (await firstOpacity).jsonValue()).toBe('1');
});

test("a folder's filter chips fit on one row", { tag: '@desktop' }, async ({ page, owner }) => {
  await uploadDocument(owner, { folderId: owner.folderIds.AP });
  await signIn(page, owner, `/app/folders/${owner.folderIds.AP}`);
  const chips = page.getByRole('radiogroup', { name: 'Type of paper' }).getByRole('radio');

  const firstBounds = await chips.first().boundingBox();
  const lastBounds = await chips.last().boundingBox();

  expect(lastBounds).toMatchObject({ y: firstBounds?.y });
});

test('an icon-only button has a tooltip', { tag: '@desktop' }, async ({ page, owner }) => {
  await signIn(page, owner);
  const button = getButton(page, 'More actions for Main');

  await button.hover();

  await expect(button).toHaveAttribute('title', 'More actions for Main');
});

test("a long press opens a drawer's menu", async ({ page, owner }) => {
  await signIn(page, owner);

  await getButton(page, /^Main/).hover();
  await page.mouse.down();

  await expect(getButton(page, 'Rename drawer')).toBeVisible();
});

test('the Scan button does not cover the focused control', async ({ page, owner }) => {
  await page.setViewportSize({ width: 390, height: 772 });
  await signIn(page, owner);
  await getButton(page, /^Main/).click();

  await getButton(page, /^Insurance/).focus();
  for (let pressCount = 0; pressCount < 3; pressCount++) await page.keyboard.press('Tab');

  const menuButton = getButton(page, 'More actions for Licenses & Permits');
  await expect(menuButton).toBeFocused();
  const menuBottom = await menuButton.evaluate((element) => element.getBoundingClientRect().bottom);
  const scanTop = await getButton(page, 'Scan').evaluate(
    (element) => element.getBoundingClientRect().top,
  );
  expect(menuBottom).toBeLessThanOrEqual(scanTop);
});
