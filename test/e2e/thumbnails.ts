import { expect, type Page } from '@playwright/test';

export function getThumbnails(page: Page) {
  return page.locator('img[src*="size=thumb"]');
}

/** Waits until the page has `count` thumbnails, and each has finished downloading. */
export async function waitForThumbnails(page: Page, count: number) {
  await expect(getThumbnails(page)).toHaveCount(count);
  for (const thumbnail of await getThumbnails(page).all()) {
    await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
    await expect(thumbnail).toHaveJSProperty('complete', true);
  }
}
