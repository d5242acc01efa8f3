import type { Page } from '@playwright/test';
import { listNames } from '../helpers/cabinet';
import { createJpeg, createPdf } from '../helpers/files';
import { expect, signIn, test } from './fixtures';
import { waitForServiceWorker } from './serviceWorker';
import { shareFiles } from './shareTarget';

test.use({ serviceWorkers: 'allow' });

function confirmShare(page: Page) {
  return page.getByRole('button', { name: 'Send to Filing Basket' }).click();
}

test.describe('signed in', () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner);
    await waitForServiceWorker(page);
  });

  test('acceptance 10: a shared PDF reaches the Filing Basket with source "share"', async ({
    page,
    owner,
  }) => {
    await shareFiles(page, { 'Café 請求書.pdf': await createPdf() });
    await confirmShare(page);

    await expect(page.getByText('Sent to Filing Basket')).toBeVisible();
    expect((await owner.get('/basket')).body.items).toMatchObject([
      { name: 'Café 請求書', status: 'basket', source: 'share' },
    ]);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: /Café 請求書/ })).toBeVisible();
  });

  test('an unsupported file is refused and the others are sent', async ({ page, owner }) => {
    await shareFiles(page, { 'Budget.pdf': Buffer.from('PK'), 'Receipt.jpg': await createJpeg() });
    await confirmShare(page);

    await expect(page.getByText("This file type can't be filed.")).toBeVisible();
    await expect.poll(() => listNames(owner, '/basket')).toEqual(['Receipt']);
  });

  test('a file shared offline is sent once after a restart', async ({ page, context, owner }) => {
    await context.setOffline(true);
    await shareFiles(page, { 'Lease.pdf': await createPdf() });
    await confirmShare(page);
    await expect(page.getByText(/^Saved on this device/)).toBeVisible();

    await page.reload();
    await context.setOffline(false);

    await expect.poll(() => listNames(owner, '/basket')).toEqual(['Lease']);
  });

  test('a posted file that the member declines is not sent', async ({ page, owner }) => {
    await shareFiles(page, { 'Forged invoice.pdf': await createPdf() });

    await page.getByRole('button', { name: "Don't send" }).click();

    await expect(page.getByText('Nothing was sent.')).toBeVisible();
    expect(await listNames(owner, '/basket')).toEqual([]);
  });
});

test('a share while signed out asks for sign-in', async ({ page }) => {
  await page.goto('/app/');
  await waitForServiceWorker(page);

  await shareFiles(page, { 'Lease.pdf': await createPdf() });

  await expect(page.getByText('Open the app and sign in first.')).toBeVisible();
});
