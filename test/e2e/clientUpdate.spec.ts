import { appendFile, cp } from 'node:fs/promises';
import { expect, test } from './fixtures';
import { provideServer } from './workerFixtures';
import { waitForServiceWorker } from './serviceWorker';

test.use({
  serviceWorkers: 'allow',
  // Serves a copy of the client, because the test modifies it.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires an object pattern.
  server: async ({}, use, testInfo) => {
    const webRoot = testInfo.outputPath('web');
    await cp(String(process.env.WEB_ROOT), webRoot, { recursive: true });
    await provideServer({ webRoot }, use);
  },
});

test('a new version of the client waits until the user presses Update', async ({
  page,
}, testInfo) => {
  const isUpdateWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  await page.goto('/app/');
  await waitForServiceWorker(page);
  await appendFile(testInfo.outputPath('web', 'serviceWorker.js'), '\n// Next version');
  await page.reload();
  const updateButton = page.getByRole('button', { name: 'Update' });
  await expect(updateButton).toBeVisible();
  expect(await isUpdateWaiting()).toBe(true);

  // API requests that pass through the old worker would keep it from being replaced.
  await page.evaluate(() => setInterval(() => void fetch('/health').catch(() => {}), 10));
  await Promise.all([page.waitForEvent('load'), updateButton.click()]);

  expect(await isUpdateWaiting()).toBe(false);
});
