import { buffer } from 'node:stream/consumers';
import { PDFDocument } from '@cantoo/pdf-lib';
import { createJpeg } from '@drawerful/test/helpers/files';
import { findMarkerQuadrant } from '@drawerful/test/helpers/pages';
import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { extractTextLayers } from '../../reading/pdf/textLayer';
import { withDocument } from '../decoder/pdfium';
import { renderPdfPage } from '../decoder/pdfRendering';
import { generateScanPdf } from './generateScanPdf';

const JPEG = await createJpeg();

function createSection(jpeg = JPEG, page = {}) {
  const file = { loadBytes: vi.fn(async () => jpeg) };
  return { file, pages: [{ pageIndex: 0, rotation: 0, ...page }] };
}

function createWordLayout(text) {
  return { words: [{ text, left: 0.5, top: 0.6, width: 0.3, height: 0.05 }], textRotation: 0 };
}

function buildPdf(sections, title = 'Scan') {
  return buffer(generateScanPdf(title, sections));
}

async function findRenderedMarker(section) {
  const options = { pageIndex: 0, rotation: 0, size: 'thumb' };
  return findMarkerQuadrant(await renderPdfPage(await buildPdf([section]), options));
}

test('the cross-reference table is valid', async () => {
  const pdf = await buildPdf([
    createSection(JPEG, { wordLayout: createWordLayout('Łódź') }),
    createSection(),
  ]);

  const isValid = await withDocument(pdf, ({ library, handle }) =>
    library.FPDF_DocumentHasValidCrossReferenceTable(handle),
  );

  expect(isValid).toBe(true);
});

test('each page has its own words', async () => {
  const words = ['Invoice', 'Счёт', 'Łódź'];
  const pdf = await buildPdf(
    words.map((word) => createSection(JPEG, { wordLayout: createWordLayout(word) })),
  );

  const layers = await extractTextLayers(pdf, [0, 1, 2]);

  expect(layers.map(({ text }) => text)).toEqual(words);
});

test('a title with PDF syntax stays text', async () => {
  const title = 'Café 🧾 ) >> /OpenAction (';

  const pdf = await PDFDocument.load(await buildPdf([createSection()], title));

  expect(pdf.getTitle()).toBe(title);
});

test("a page's rotation is added to its EXIF orientation", async () => {
  const section = createSection(await createJpeg({ orientation: 6 }), { rotation: 90 });

  expect(await findRenderedMarker(section)).toBe('bottom-right');
});

test('a JPEG with invalid EXIF data is not rotated', async () => {
  const jpeg = await createJpeg({ orientation: 6 });
  jpeg.write('Exif\0\0XX', jpeg.indexOf('Exif'));

  expect(await findRenderedMarker(createSection(jpeg))).toBe('top-left');
});

test('a CMYK JPEG is not inverted', async () => {
  const jpeg = await sharp(JPEG).toColorspace('cmyk').jpeg().toBuffer();

  expect(await findRenderedMarker(createSection(jpeg))).toBe('top-left');
});

test('a file is not loaded until the previous page has been consumed', async () => {
  const sections = [createSection(), createSection()];

  await generateScanPdf('Scan', sections).next();

  expect(sections[1].file.loadBytes).not.toHaveBeenCalled();
});
