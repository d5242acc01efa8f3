/// <reference lib="dom" />
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import type { ApiClient } from '../helpers/apiClient';
import { getPixel } from '../helpers/pages';
import { getButton } from './buttons';
import { closeScanner, getScanner, getScannerButton, scanPages, test } from './camera';
import { FRAME_SIZE, PAGE_MARKERS, PAGE_SIZE } from './cameraVideo';
import { expect, signIn } from './fixtures';
import { waitForServiceWorker } from './serviceWorker';

async function keepPageAndClose(page: Page) {
  await getScannerButton(page, 'Keep page').click();
  await getScannerButton(page, 'Done').click();
}

async function sendToBasket(page: Page) {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Send to Filing Basket').click();
}

async function downloadFirstPage(client: ApiClient): Promise<Uint8Array> {
  const listBasket = async () => (await client.get('/basket')).body.items;
  await expect.poll(listBasket).toMatchObject([{ status: 'basket' }]);
  const [document] = await listBasket();
  return (await client.get(`/documents/${document.id}/pages/0`)).body;
}

/** Checks that `image` has the page's size, and each marker at its position on the flat page. */
async function expectFlattenedPage(image: Uint8Array) {
  const { width, height } = await sharp(image).metadata();
  expect(width / PAGE_SIZE.width).toBeCloseTo(1, 1);
  expect(height / PAGE_SIZE.height).toBeCloseTo(1, 1);
  for (const { rgb, x, y } of PAGE_MARKERS) {
    const pixel = await getPixel(image, Math.round(x * width), Math.round(y * height));
    expect(pixel.map((channel) => (channel < 128 ? 0 : 255))).toEqual(rgb);
  }
}

function getTopLeftCornerX(page: Page) {
  return getScannerButton(page, 'Top-left corner').evaluate(
    (handle) => handle.getBoundingClientRect().x,
  );
}

function getVideoTrack(page: Page) {
  return page
    .getByLabel('Camera view')
    .evaluateHandle((video: HTMLVideoElement) => (video.srcObject as MediaStream).getTracks()[0]);
}

function getPlaybackTime(page: Page) {
  return page.getByLabel('Camera view').evaluate((video: HTMLVideoElement) => video.currentTime);
}

test.describe('the open scanner', () => {
  test.beforeEach(async ({ page, owner }) => {
    await signIn(page, owner);
    await getButton(page, 'Scan').click();
    await expect(page.getByRole('img', { name: 'Page outline' })).toBeVisible();
  });

  test('crops and flattens a tilted page', async ({ page, owner }) => {
    await scanPages(page, 1);
    await sendToBasket(page);

    await expectFlattenedPage(await downloadFirstPage(owner));
  });

  test('keeps the full frame after Whole picture', async ({ page, owner }) => {
    await getScannerButton(page, 'Take picture').click();
    await getScannerButton(page, 'Whole picture').click();
    await keepPageAndClose(page);
    await sendToBasket(page);

    expect(await sharp(await downloadFirstPage(owner)).metadata()).toMatchObject(FRAME_SIZE);
  });

  test('moves a corner with the arrow keys', async ({ page }) => {
    await getScannerButton(page, 'Take picture').click();
    const initialX = await getTopLeftCornerX(page);

    await getScannerButton(page, 'Top-left corner').press('Shift+ArrowLeft');

    await expect.poll(() => getTopLeftCornerX(page)).toBeLessThan(initialX - 10);
  });

  test('moves a corner by dragging', async ({ page }) => {
    await getScannerButton(page, 'Take picture').click();
    const initialX = await getTopLeftCornerX(page);

    await getScannerButton(page, 'Top-left corner').hover();
    await page.mouse.down();
    await page.mouse.move(20, 200);
    await page.mouse.up();

    await expect.poll(() => getTopLeftCornerX(page)).toBeLessThan(initialX - 20);
  });

  test('keeps the picture and reports a page that cannot be stored', async ({ page }) => {
    await getScannerButton(page, 'Take picture').click();
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full.', 'QuotaExceededError');
      };
    });

    await getScannerButton(page, 'Keep page').click();

    await expect(getScanner(page).getByRole('alert')).toContainText("This page couldn't be saved.");
    await expect(getScannerButton(page, 'Keep page')).toBeEnabled();
  });

  test('restarts a camera that stopped', async ({ page }) => {
    const videoTrack = await getVideoTrack(page);
    await videoTrack.evaluate((track) => track?.dispatchEvent(new Event('ended')));

    await getScannerButton(page, 'Try again').click();

    await expect(getScannerButton(page, 'Take picture')).toBeEnabled();
  });

  test('releases the camera when it closes without a page', async ({ page }) => {
    const videoTrack = await getVideoTrack(page);

    await closeScanner(page);

    await expect.poll(() => videoTrack.evaluate((track) => track?.readyState)).toBe('ended');
  });

  test('keeps playing the same camera stream for the next document', async ({ page }) => {
    const firstTrack = await getVideoTrack(page);

    await scanPages(page, 1);
    await sendToBasket(page);

    const nextTrack = await getVideoTrack(page);
    expect(await nextTrack.evaluate((track, first) => track === first, firstTrack)).toBe(true);
    const startTime = await getPlaybackTime(page);
    await expect.poll(() => getPlaybackTime(page)).toBeGreaterThan(startTime);
  });

  test("closes on the browser's Back button", async ({ page }) => {
    await page.goBack();

    await expect(getScanner(page)).toBeHidden();
  });
});

test.describe('without touch', { tag: '@desktop' }, () => {
  test.use({ hasTouch: false });

  test('the webcam starts only on request', async ({ page, owner }) => {
    await signIn(page, owner, '/app/scan');
    await expect(getButton(page, 'Choose files')).toBeVisible();
    await expect(getScanner(page)).toBeHidden();

    await getButton(page, 'Use camera').click();

    await expect(getScannerButton(page, 'Take picture')).toBeEnabled();
  });
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a tilted page is flattened after a cold start offline', async ({
    page,
    context,
    owner,
  }) => {
    await signIn(page, owner);
    await waitForServiceWorker(page);
    await page.close();
    await context.setOffline(true);

    const offlinePage = await context.newPage();
    await offlinePage.goto('/app/');
    await getButton(offlinePage, 'Scan').click();
    await scanPages(offlinePage, 1);
    await sendToBasket(offlinePage);
    await context.setOffline(false);

    await expectFlattenedPage(await downloadFirstPage(owner));
  });
});
