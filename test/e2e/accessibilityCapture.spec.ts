import type { Page } from '@playwright/test';
import { createJpeg, createPdf } from '../helpers/files';
import { auditView } from './accessibility/audit';
import { padName } from './accessibility/business';
import { activateControls, expectAccessibleModal } from './accessibility/keyboard';
import { closeScanner, getScannerButton, test } from './camera';
import { expect, signIn } from './fixtures';
import { waitForServiceWorker } from './serviceWorker';
import { shareFiles } from './shareTarget';
import { describeAtBothWidths } from './viewports';

/** Closes the scanner and adds two documents of one photo each. */
async function addTwoDrafts(page: Page) {
  await closeScanner(page);
  const chooser = page.waitForEvent('filechooser');
  await activateControls(page, ['Choose files']);
  const files = [
    { name: `${padName('Lease')}.jpg`, mimeType: 'image/jpeg', buffer: await createJpeg() },
    { name: `${padName('Permit')}.jpg`, mimeType: 'image/jpeg', buffer: await createJpeg() },
  ];
  await (await chooser).setFiles(files);
  await page.getByRole('button', { name: 'Edit page 1 of document 2' }).waitFor();
}

describeAtBothWidths(() => {
  test.beforeEach(({ page, owner }) => signIn(page, owner, '/app/scan'));

  test('the scanner is accessible', async ({ page }) => {
    await expect(getScannerButton(page, 'Take picture')).toBeEnabled();
    expect.soft(await auditView(page), 'capture step').toEqual([]);

    await activateControls(page, ['Take picture']);
    await getScannerButton(page, 'Keep page').waitFor();
    expect(await auditView(page), 'crop step').toEqual([]);
  });

  test('Scan is accessible', async ({ page }) => {
    await addTwoDrafts(page);

    expect.soft(await auditView(page)).toEqual([]);
    await expectAccessibleModal(page, ['Edit page 1 of document 1']);
    await expectAccessibleModal(page, ['More actions for document 1', 'Discard']);
  });

  test('Review Scan is accessible', async ({ page }) => {
    await addTwoDrafts(page);
    await activateControls(page, ['Finish']);

    expect.soft(await auditView(page)).toEqual([]);
    await expectAccessibleModal(page, [/^Preview document 1/]);
  });

  test('Sent is accessible with a received and a failed upload', async ({ page }) => {
    const json = { code: 'unreadable_file', message: 'This file is damaged.' };
    await page.route(/\/pages\/0(\?|$)/, (route) => route.fulfill({ status: 422, json }), {
      times: 1,
    });
    await addTwoDrafts(page);
    await activateControls(page, ['Finish', 'Send all to Filing Basket']);
    await page.getByText(json.message).first().waitFor({ state: 'attached' });
    await page.goto('/app/sent');
    await page.getByText(/^Received /).waitFor();

    expect.soft(await auditView(page)).toEqual([]);
    await expectAccessibleModal(page, ['Discard']);
  });

  test('the sign-out warning about unsent documents is accessible', async ({ page }) => {
    await addTwoDrafts(page);
    await page.goto('/app/account');

    await expectAccessibleModal(page, ['Sign out']);
  });
});

describeAtBothWidths(() => {
  test.use({ serviceWorkers: 'allow' });

  test('the signed-out sheet is accessible', async ({ page }) => {
    await page.goto('/app/');
    await waitForServiceWorker(page);
    await shareFiles(page, { 'Lease.pdf': await createPdf() });
    await page.getByRole('dialog').waitFor();

    expect(await auditView(page)).toEqual([]);
  });

  test('the confirmation sheet is accessible', async ({ page, owner }) => {
    await signIn(page, owner);
    await waitForServiceWorker(page);
    await shareFiles(page, { [`${padName('Lease')}.pdf`]: await createPdf() });
    await page.getByRole('dialog').waitFor();

    expect(await auditView(page)).toEqual([]);
  });
});
