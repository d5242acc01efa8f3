import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createPdf } from '../helpers/files';
import { chooseFiles } from './filePicker';
import { expect, test } from './fixtures';
import { describeAtBothWidths } from './viewports';

test.use({ reducedMotion: 'no-preference' });

describeAtBothWidths(() => {
  test('a new user files a paper, finds it and downloads it unchanged', async ({ page }) => {
    const pdf = await createPdf({ pageTexts: ['Diesel', 'Terms'] });
    const pressButton = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).click();

    await test.step('sign up', async () => {
      await page.goto('/');
      await pressButton('Sign up');
      await page.getByRole('textbox', { name: 'Your name' }).fill('Rosa Alvarez');
      await page
        .getByRole('textbox', { name: 'E-mail address' })
        .fill(`${randomUUID()}@example.com`);
      await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
      await pressButton('Create account');
    });

    await test.step('create a business', async () => {
      await page.getByLabel('Business name').fill('Test Co');
      await pressButton('Create business');
    });

    await test.step('upload and file a PDF', async () => {
      await pressButton('Scan');
      await chooseFiles(page, 'Choose files', { 'Fuel invoice.pdf': pdf });
      await pressButton('Finish');
      await pressButton(/^Folder/);
      await page.getByRole('radio', { name: /^AP/ }).click();
      const uploadResponse = page.waitForResponse(
        (response) => response.request().method() === 'PUT',
      );
      await pressButton('File now');
      await uploadResponse;
    });

    await test.step('find and read it', async () => {
      await page.goto('/app/search');
      await page.getByRole('searchbox').fill('fuel');
      await page.getByRole('button', { name: /^Fuel invoice/ }).click();
      await expect(page.getByText('1 of 2')).toBeVisible();
    });

    await test.step('download it', async () => {
      const downloadEvent = page.waitForEvent('download');
      await pressButton('Share');
      const download = await downloadEvent;
      expect(download.suggestedFilename()).toBe('Fuel invoice.pdf');
      expect(await readFile(await download.path())).toEqual(pdf);
    });
  });
});
