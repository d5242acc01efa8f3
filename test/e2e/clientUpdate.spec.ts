import { appendFile, cp } from 'node:fs/promises';
import path from 'node:path';
import { startTestServer } from '../helpers/server';
import { expect, test } from '@playwright/test';
import { waitForServiceWorker } from './serviceWorker';

test.use({ serviceWorkers: 'allow' });

test('a new version of the client waits until the user presses Update', async ({
  page,
}, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  await cp(String(process.env.WEB_ROOT), webRoot, { recursive: true });
  const server = await startTestServer({ webRoot });
  const isUpdateWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);

  try {
    await page.goto(`${server.url}/app/`);
    await waitForServiceWorker(page);
    await appendFile(path.join(webRoot, 'serviceWorker.js'), '\n// Next version');
    await page.reload();
    const updateButton = page.getByRole('button', { name: 'Update' });
    await expect(updateButton).toBeVisible();
    expect(await isUpdateWaiting()).toBe(true);

    await Promise.all([page.waitForEvent('load'), updateButton.click()]);

    expect(await isUpdateWaiting()).toBe(false);
  } finally {
    await server.close();
  }
});
