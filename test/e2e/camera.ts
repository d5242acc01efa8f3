import type { Page } from '@playwright/test';
import { test as base, expect } from './fixtures';

/** The context options of a touch device, where Scan opens the camera at once. */
export const CAMERA_OPTIONS = { hasTouch: true, permissions: ['camera'] };

/** The `test` of fixtures.ts with `CAMERA_OPTIONS`. */
export const test = base.extend(CAMERA_OPTIONS);

export function getScanner(page: Page) {
  return page.getByRole('dialog', { name: 'Scanner' });
}

export function getScannerButton(page: Page, name: string) {
  return getScanner(page).getByRole('button', { name, exact: true });
}

/** Closes the open scanner. Pages that were kept stay in the scan. */
export async function closeScanner(page: Page) {
  await getScannerButton(page, 'Close scanner').click();
  await expect(getScanner(page)).toBeHidden();
}

/** Captures and keeps `pageCount` pages in the open scanner, then closes it. */
export async function scanPages(page: Page, pageCount: number) {
  for (let index = 0; index < pageCount; index += 1) {
    await getScannerButton(page, 'Take picture').click();
    await getScannerButton(page, 'Keep page').click();
  }
  await getScannerButton(page, 'Done').click();
  await expect(getScanner(page)).toBeHidden();
}
