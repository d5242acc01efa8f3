import { createOwner, uploadDocument } from '@drawerful/test/helpers/cabinet';
import { createJpeg } from '@drawerful/test/helpers/files';
import { createTextScan, waitForReading } from '@drawerful/test/helpers/reading';
import { startTestServer } from '@drawerful/test/helpers/server';
import { expect, onTestFinished, test } from 'vitest';
import { extractTextLayers } from '../reading/pdf/textLayer';
import { assembleSections } from './decoder/pdfAssembly';
import { renderPdfPage } from './decoder/pdfRendering';

async function assembleScan(text, textRotation = 0) {
  const words = [{ text, left: 0.5, top: 0.6, width: 0.3, height: 0.05 }];
  const file = { mediaType: 'image/jpeg', bytes: await createJpeg() };
  const page = { pageIndex: 0, rotation: 0, wordLayout: { words, textRotation } };
  return assembleSections('Scan', [{ file, pages: [page] }]);
}

async function extractFirstPageText(pdf) {
  const [layer] = await extractTextLayers(pdf, [0]);
  return layer.text;
}

test('the PDF of a read scan contains its text', async () => {
  const server = await startTestServer({ readsPages: true });
  onTestFinished(() => server.close());
  const owner = await createOwner(server);
  const scan = await createTextScan('Deliver the turbine on Monday');
  const { id } = await uploadDocument(owner, { files: [scan] });
  await waitForReading(server, id);

  const { body: pdf } = await owner.get(`/documents/${id}/pdf`);

  expect(await extractFirstPageText(pdf)).toContain('Deliver the turbine on Monday');
});

test.each(['(1,284.50€)', 'Łódź', 'Счёт', '請求書', '𠮷田', 'חשבונית', 'فاتورة'])(
  'the recognized word %s can be extracted',
  async (word) => {
    expect(await extractFirstPageText(await assembleScan(word))).toBe(word);
  },
);

test.each([90, 180, 270])('a word with textRotation=%i can be extracted', async (textRotation) => {
  expect(await extractFirstPageText(await assembleScan('Invoice', textRotation))).toBe('Invoice');
});

test('recognized words do not change the rendered page', async () => {
  const options = { pageIndex: 0, rotation: 0, size: 'thumb' };

  const withText = await renderPdfPage(await assembleScan('Invoice'), options);

  expect(withText).toEqual(await renderPdfPage(await assembleScan(''), options));
});
