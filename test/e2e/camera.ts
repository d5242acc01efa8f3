import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findChromium } from '@drawerful/dev/src/chromium';
import type { Page } from '@playwright/test';
import { createTiltedPageVideo } from './cameraVideo';
import { test as base, expect } from './fixtures';

/** The `test` of fixtures.ts on a touch device whose camera is allowed and shows a tilted page. */
export const test = base.extend({
  hasTouch: true,
  permissions: ['camera'],
  launchOptions: [
    async ({ launchOptions }, use) => {
      const videoDirectory = await mkdtemp(path.join(tmpdir(), 'drawerful-camera-'));
      const videoPath = path.join(videoDirectory, 'page.mjpeg');
      await writeFile(videoPath, await createTiltedPageVideo());
      await use({
        ...launchOptions,
        executablePath: findChromium(),
        args: [
          ...(launchOptions.args ?? []),
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${videoPath}`,
          '--deny-permission-prompts',
        ],
      });
      await rm(videoDirectory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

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
