import type { Page } from '@playwright/test';
import { uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { getButton } from './buttons';
import { expect, signIn, test } from './fixtures';

async function openPdf(page: Page, owner, { pageCount = 3, pageNumber = 1 } = {}) {
  const pageTexts = Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}`);
  const document = await uploadDocument(owner, {
    folderId: owner.folderIds.AP,
    name: 'Lease',
    files: [await createPdf({ pageTexts })],
  });
  await signIn(page, owner, `/app/documents/${document.id}?page=${pageNumber}`);
}

function getPageImage(page: Page, pageNumber: number) {
  return page.getByRole('img', { name: `Page ${pageNumber} of Lease` });
}

async function getPageWidth(page: Page, pageNumber: number) {
  return (await getPageImage(page, pageNumber).boundingBox()).width;
}

test('a thumbnail in Go to page shows its page', async ({ page, owner }) => {
  await openPdf(page, owner);
  await getButton(page, /^Go to page/).click();
  await getButton(page, 'Show page 3').click();

  await expect(getPageImage(page, 3)).toBeInViewport({ ratio: 0.9 });
});

test.describe('the wide viewer', { tag: '@desktop' }, () => {
  test('the thumbnail panel scrolls to the displayed page', async ({ page, owner }) => {
    await openPdf(page, owner, { pageCount: 500, pageNumber: 420 });

    await expect(getButton(page, 'Showing page 420')).toBeInViewport();
  });

  test('the right arrow key shows the next page', async ({ page, owner }) => {
    await openPdf(page, owner);
    await expect(getPageImage(page, 1)).toBeVisible();
    await page.keyboard.press('ArrowRight');

    await expect(getPageImage(page, 2)).toBeInViewport({ ratio: 0.9 });
  });

  test('a layout event from before a page turn keeps the new page', async ({ page, owner }) => {
    await openPdf(page, owner);
    await getButton(page, 'Hide thumbnails').waitFor();
    // React Native for Web reports a layout in a timeout, which the paused clock holds back.
    await page.clock.pauseAt(Date.now() + 5_000);
    await getButton(page, 'Hide thumbnails').click();
    await getButton(page, 'Next page').click();
    await page.clock.runFor(1_000);

    await expect(getPageImage(page, 2)).toBeInViewport({ ratio: 0.9 });
  });

  test('Fit width applies to the next page, from its top', async ({ page, owner }) => {
    await openPdf(page, owner);
    await getButton(page, 'Hide thumbnails').click();
    const fittedWidth = await getPageWidth(page, 1);
    await getButton(page, 'Fit width').click();
    await getButton(page, 'Next page').click();

    const pagerBox = await page.getByRole('region', { name: 'Pages' }).boundingBox();
    await expect(getPageImage(page, 2)).toBeInViewport({ ratio: 0.5 });
    expect(await getPageWidth(page, 2)).toBeGreaterThan(fittedWidth);
    expect((await getPageImage(page, 2).boundingBox()).y).toBeCloseTo(pagerBox.y, 0);
  });

  test('a zoomed page stays visible if its large image fails', async ({ page, owner }) => {
    await page.route(/size=large/, (route) => route.abort());
    await openPdf(page, owner);
    const failure = page.waitForEvent('requestfailed', (request) =>
      request.url().includes('size=large'),
    );
    await getButton(page, 'Zoom in').click({ clickCount: 4, delay: 100 });
    await failure;

    await expect(getPageImage(page, 1)).toHaveJSProperty('naturalWidth', 1700);
  });
});
