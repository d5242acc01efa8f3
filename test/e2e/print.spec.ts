import { uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { listEvents } from '../helpers/pages';
import { expect, signIn } from './fixtures';
import { test } from './fullChromium';

// Headless Chromium has no print dialog, and terminates a renderer that prints a PDF.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    document.addEventListener(
      'load',
      ({ target }) => {
        if (!(target instanceof HTMLIFrameElement)) return;
        target.contentWindow.print = () => target.setAttribute('data-printed', '');
      },
      { capture: true },
    );
  }),
);

async function printPdf(page, owner, pdf: Buffer) {
  const document = await uploadDocument(owner, { folderId: owner.folderIds.AP, files: [pdf] });
  await signIn(page, owner, `/app/documents/${document.id}`);
  await page.getByRole('button', { name: 'Print' }).click();
  return document;
}

test("Print prints a frame that holds the document's PDF", async ({ page, owner }) => {
  const pdf = await createPdf();
  await printPdf(page, owner, pdf);

  const byteCount = await page
    .locator('iframe[data-printed]')
    .evaluate(async (frame: HTMLIFrameElement) => (await (await fetch(frame.src)).blob()).size);
  expect(byteCount).toBe(pdf.length);
});

test('Print writes a "share" event', async ({ page, owner }) => {
  const document = await printPdf(page, owner, await createPdf());

  await expect.poll(() => listEvents(owner, document.id, 'share')).toHaveLength(1);
});
