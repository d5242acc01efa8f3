import { activateControls } from './accessibility/keyboard';
import { expect, signIn, test } from './fixtures';

// More presses than the sheet has controls, so that the focus must wrap around.
const TAB_PRESS_COUNT = 6;

test.beforeEach(({ page, owner }) => signIn(page, owner));

for (const key of ['Tab', 'Shift+Tab']) {
  test(`${key} keeps the focus inside an open sheet`, async ({ page }) => {
    await activateControls(page, ['Add drawer']);
    await expect(page.getByRole('textbox')).toBeFocused();

    for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount += 1) {
      await page.keyboard.press(key);
      await expect(page.locator('[role="dialog"]:focus-within')).toBeVisible();
    }
  });
}

test('a sidebar link moves the focus to its screen', { tag: '@desktop' }, async ({ page }) => {
  await page.getByRole('navigation').getByRole('link', { name: /^AP\b/ }).press('Enter');

  await expect(page.getByRole('heading', { name: 'AP', exact: true })).toBeVisible();
  await expect(page.locator('main:focus-within')).toBeVisible();
});

test('Space selects a tab', async ({ page }) => {
  await page.getByRole('tab', { name: 'Account' }).press('Space');

  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
});

test('ArrowLeft on the first tab wraps to the last', async ({ page }) => {
  await page.getByRole('tab', { name: 'Cabinet' }).press('ArrowLeft');

  await expect(page.getByRole('tab', { name: 'Account' })).toBeFocused();
});

test('an arrow key focuses the next radio without selecting it', async ({ page }) => {
  await page.goto('/app/export');

  await page.getByRole('radio', { name: 'Any date' }).press('ArrowDown');

  await expect(page.getByRole('radio', { name: 'This year', checked: false })).toBeFocused();
});
