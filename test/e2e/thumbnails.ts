import type { Page } from '@playwright/test';

/** Locates the thumbnails that have finished downloading. */
export function getThumbnails(page: Page) {
  return page.locator('img[src^="data:image/jpeg"]');
}
