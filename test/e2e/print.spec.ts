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

test("Print prints an audited copy of the document's PDF", async ({ page, owner }) => {
  const pdf = await createPdf();
  const { id } = await uploadDocument(owner, { folderId: owner.folderIds.AP, files: [pdf] });
  await signIn(page, owner, `/app/documents/${id}`);

  await page.getByRole('button', { name: 'Print' }).click();

  const byteCount = await page
    .locator('iframe[data-printed]')
    .evaluate(async (frame: HTMLIFrameElement) => (await (await fetch(frame.src)).blob()).size);
  expect(byteCount).toBe(pdf.length);
  expect(await listEvents(owner, id, 'share')).toHaveLength(1);
});
