import { expect, signIn, test } from './fixtures';

test.describe('shortcuts', { tag: '@desktop' }, () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner, '/app/basket');
    await expect(page.getByRole('navigation').getByText('Insurance')).toBeVisible();
  });

  test('"/" opens Search with the field focused', async ({ page }) => {
    await page.keyboard.press('/');

    await expect(page.getByRole('searchbox')).toBeFocused();
    await expect(page.getByRole('searchbox')).toHaveValue('');
  });

  test('"/" on Search refocuses the field and keeps the query', async ({ page }) => {
    await page.goto('/app/search?q=lease');
    await expect(page.getByRole('searchbox')).not.toBeFocused();
    await page.keyboard.press('/');

    await expect(page.getByRole('searchbox')).toBeFocused();
    await expect(page.getByRole('searchbox')).toHaveValue('lease');
  });

  test('shortcut characters are text in a text field', async ({ page }) => {
    await page.keyboard.press('/');
    await page.getByRole('searchbox').pressSequentially('3/4?');

    await expect(page.getByRole('searchbox')).toHaveValue('3/4?');
  });

  test('"?" lists the keys', async ({ page }) => {
    await page.keyboard.press('?');

    await expect(page.getByRole('dialog').getByText('File and open the next')).toBeVisible();
  });

  test('single-key shortcuts stay off after a reload', async ({ page }) => {
    await page.keyboard.press('?');
    const shortcutsSwitch = page.getByRole('switch', { name: 'Single-key shortcuts' });
    await shortcutsSwitch.click();
    await expect(shortcutsSwitch).not.toBeChecked();
    await page.reload();
    await expect(page.getByRole('heading', { name: 'Filing Basket' })).toBeVisible();
    await page.keyboard.press('/');

    await expect(page.getByRole('heading', { name: 'Filing Basket' })).toBeVisible();
    await expect(page).toHaveURL(/\/app\/basket$/);
  });
});
