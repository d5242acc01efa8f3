import { expect, type Page } from '@playwright/test';

/** Waits until the shell is precached. Needs `test.use({ serviceWorkers: 'allow' })`. */
export async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 45_000 })
    .toBe('activated');
}

/** Returns every record in the app's IndexedDB store as JSON. */
export function readStoredRecords(page: Page) {
  return page.evaluate(
    () =>
      new Promise<string>((resolve) => {
        const openRequest = indexedDB.open('drawerful');
        openRequest.onsuccess = () => {
          const database = openRequest.result;
          const readRequest = database.transaction('records').objectStore('records').getAll();
          readRequest.onsuccess = () => resolve(JSON.stringify(readRequest.result));
          database.close();
        };
      }),
  );
}

/** Waits until the persisted query cache contains `text`. */
export async function waitForCachedText(page: Page, text: string) {
  await expect.poll(() => readStoredRecords(page)).toContain(text);
}
