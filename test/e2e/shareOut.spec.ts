import type { Page } from '@playwright/test';
import { uploadDocument, type MemberClient } from '../helpers/cabinet';
import { expect, signIn, test } from './fixtures';

const DOCUMENT_NAME = 'Żółć 請求書 🧾 "1/2" #3 50%';
const EXPECTED_FILE_NAME = 'Żółć 請求書 🧾 -1-2- #3 50%.pdf';

test.use({ hasTouch: true });

/** Chromium on Linux has no Web Share. Returns the array that records each shared file's name. */
async function installFakeWebShare(page: Page) {
  const sharedNames: string[] = [];
  await page.exposeFunction('recordShare', (name: string) => void sharedNames.push(name));
  await page.addInitScript(`
    navigator.canShare = () => true;
    navigator.share = ({ files }) => recordShare(files[0].name);`);
  return sharedNames;
}

async function shareDocument(page: Page, owner: MemberClient) {
  const { id } = await uploadDocument(owner, { name: DOCUMENT_NAME });
  await signIn(page, owner, `/app/documents/${id}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
}

test('Web Share receives a PDF named after the document', async ({ page, owner }) => {
  const sharedNames = await installFakeWebShare(page);

  await shareDocument(page, owner);

  await expect.poll(() => sharedNames).toEqual([EXPECTED_FILE_NAME]);
});

test('an expired user activation asks for a second tap', async ({ page, owner }) => {
  const sharedNames = await installFakeWebShare(page);
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'userActivation', { value: { isActive: false } });
  });
  await shareDocument(page, owner);

  await page.getByRole('button', { name: 'Share now' }).click();

  await expect.poll(() => sharedNames).toEqual([EXPECTED_FILE_NAME]);
});

test('without Web Share the PDF is downloaded under the same name', async ({ page, owner }) => {
  const download = page.waitForEvent('download', { timeout: 0 });

  await shareDocument(page, owner);

  expect((await download).suggestedFilename()).toBe(EXPECTED_FILE_NAME);
});
