import { decodePDFRawStream, PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import type { MediaType, Rotation } from '@drawerful/contract';
import { createFormPdf, createJpeg, createPdf, createPng } from '@drawerful/test/helpers/files';
import { findMarkerQuadrant, getPixel, hasDarkPixels } from '@drawerful/test/helpers/pages';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { createDecoder } from '.';

/** Where each EXIF orientation displays the stored image's top-left quadrant. */
const ORIENTATION_CASES = [
  [1, 'top-left'],
  [2, 'top-right'],
  [3, 'bottom-right'],
  [4, 'bottom-left'],
  [5, 'top-left'],
  [6, 'top-right'],
  [7, 'bottom-right'],
  [8, 'bottom-left'],
] as const;

const decoder = createDecoder();
afterAll(() => decoder.close());

function renderPage(mediaType: MediaType, bytes: Uint8Array, rotation: Rotation = 0) {
  const file = { mediaType, byteCount: bytes.length, loadBytes: async () => bytes };
  return decoder.renderPage(file, { pageIndex: 0, rotation, size: 'full' });
}

/** Assembles a PDF from the first page of one file. */
async function assembleFirstPage(mediaType: MediaType, bytes: Uint8Array) {
  const file = { mediaType, byteCount: bytes.length, loadBytes: async () => bytes };
  return Buffer.from(
    await decoder.assemblePdf('Title', [{ file, pages: [{ pageIndex: 0, rotation: 0 }] }]),
  );
}

/** Returns a 4 by 4 grid that is 0 where the image is red and 255 elsewhere. */
async function getMarkerGrid(image: Uint8Array) {
  const grid = sharp(image).resize(4, 4, { fit: 'fill' }).threshold(160).extractChannel(0);
  return [...(await grid.raw().toBuffer())];
}

describe('rendering', () => {
  test.each(ORIENTATION_CASES)(
    'EXIF orientation %i puts the marker at the %s',
    async (orientation, expected) => {
      const image = await renderPage('image/jpeg', await createJpeg({ orientation }));

      expect(await findMarkerQuadrant(image)).toBe(expected);
      expect((await sharp(image).metadata()).width).toBe(orientation < 5 ? 300 : 400);
    },
  );

  test.each([2, 5, 6])('a rotation applies after EXIF orientation %i', async (orientation) => {
    const jpeg = await createJpeg({ orientation });
    const expected = await sharp(await renderPage('image/jpeg', jpeg))
      .rotate(90)
      .toBuffer();

    const image = await renderPage('image/jpeg', jpeg, 90);

    expect(await findMarkerQuadrant(image)).toBe(await findMarkerQuadrant(expected));
  });

  test('a page image has no EXIF metadata', async () => {
    const image = await renderPage('image/jpeg', await createJpeg());

    expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('transparency is rendered on white', async () => {
    const image = await renderPage('image/png', await createPng({ background: 'transparent' }));

    expect(await getPixel(image, 290, 390)).toEqual([255, 255, 255]);
  });

  test('a CMYK JPEG keeps its colors', async () => {
    const cmykJpeg = await sharp(await createJpeg())
      .toColorspace('cmyk')
      .jpeg()
      .toBuffer();

    const [red, green, blue] = await getPixel(await renderPage('image/jpeg', cmykJpeg), 10, 10);

    expect(red).toBeGreaterThan(200);
    expect(Math.max(green, blue)).toBeLessThan(70);
  });
});

describe.each([true, false])('a form value with hasAppearance=%s', (hasAppearance) => {
  test.each([
    ['Timbuktu', true],
    ['', false],
  ])('%j renders with dark pixels: %s', async (value, expected) => {
    const pdf = await createFormPdf(value, { hasAppearance });

    expect(await hasDarkPixels(await renderPage('application/pdf', pdf))).toBe(expected);
  });

  test('is kept by assembly', async () => {
    const pdf = await assembleFirstPage(
      'application/pdf',
      await createFormPdf('Timbuktu', { hasAppearance }),
    );

    expect(await hasDarkPixels(await renderPage('application/pdf', pdf))).toBe(true);
  });
});

describe('assembly from JPEGs', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'EXIF orientation %i is placed upright',
    async (orientation) => {
      // A marker that is not symmetric about the diagonal distinguishes mirroring from rotation.
      const jpeg = await sharp(await createJpeg({ width: 200, height: 100 }))
        .extend({ bottom: 100, background: 'white' })
        .withMetadata({ orientation })
        .toBuffer();
      const expected = await getMarkerGrid(await sharp(jpeg).autoOrient().toBuffer());

      const pdf = await assembleFirstPage('image/jpeg', jpeg);

      expect(expected.filter((value) => value === 0)).toHaveLength(2);
      expect(await getMarkerGrid(await renderPage('application/pdf', pdf))).toEqual(expected);
    },
  );

  test.each([false, true])(
    'scan data is copied unchanged with progressive=%s',
    async (progressive) => {
      const jpeg = await sharp(await createJpeg())
        .jpeg({ progressive })
        .toBuffer();
      const scanData = jpeg.subarray(jpeg.indexOf(Buffer.of(0xff, 0xda)));

      expect((await assembleFirstPage('image/jpeg', jpeg)).includes(scanData)).toBe(true);
    },
  );

  test('EXIF metadata is removed', async () => {
    const jpeg = await createJpeg({ description: 'Home address' });

    expect(jpeg.includes('Home address')).toBe(true);
    expect((await assembleFirstPage('image/jpeg', jpeg)).includes('Home address')).toBe(false);
  });

  test('data after the end of the image is removed', async () => {
    const jpeg = Buffer.concat([await createJpeg(), Buffer.from('Motion photo clip')]);

    expect((await assembleFirstPage('image/jpeg', jpeg)).includes('Motion photo clip')).toBe(false);
  });
});

describe('assembly from PDFs', () => {
  async function readFlateStreams(pdfBytes: Uint8Array) {
    const { context } = await PDFDocument.load(pdfBytes);
    const streams = context
      .enumerateIndirectObjects()
      .map(([, object]) => object)
      .filter((object) => object instanceof PDFRawStream);
    return Buffer.concat(streams.map((stream) => decodePDFRawStream(stream).decode())).toString();
  }

  function encodePdfText(text: string) {
    return Buffer.from(text).toString('hex').toUpperCase();
  }

  test('a PDF with an owner password keeps its text', async () => {
    const source = await createPdf({ pageTexts: ['Lease'], ownerPassword: 'owner' });

    const pdf = await assembleFirstPage('application/pdf', source);

    expect(await readFlateStreams(pdf)).toContain(encodePdfText('Lease'));
  });

  test("shared resources do not bring another page's image", async () => {
    const jpegs = [await createJpeg(), await createJpeg()];
    const source = await PDFDocument.create();
    const sharedResources = source.context.register(source.context.obj({ XObject: {} }));
    for (const jpeg of jpegs) {
      const page = source.addPage();
      page.node.set(PDFName.of('Resources'), sharedResources);
      page.drawImage(await source.embedJpg(new Uint8Array(jpeg)));
    }

    const pdf = await assembleFirstPage('application/pdf', await source.save());

    expect(jpegs.map((jpeg) => pdf.includes(jpeg))).toEqual([true, false]);
  });

  test("a link does not bring its target page's text", async () => {
    const source = await PDFDocument.load(await createPdf({ pageTexts: ['Cover', 'Salaries'] }));
    const [cover, target] = source.getPages();
    const link = { Type: 'Annot', Subtype: 'Link', Rect: [0, 0, 9, 9], Dest: [target.ref, 'Fit'] };
    cover.node.addAnnot(source.context.register(source.context.obj(link)));

    const content = await readFlateStreams(
      await assembleFirstPage('application/pdf', await source.save()),
    );

    expect(content).toContain(encodePdfText('Cover'));
    expect(content).not.toContain(encodePdfText('Salaries'));
  });
});
