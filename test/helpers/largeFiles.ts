import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { MAX_FILE_BYTES, MAX_PAGES_PER_DOCUMENT } from '@drawerful/contract';
import sharp from 'sharp';
import { createJpeg, createPdf } from './files';

/** The size of a 200-megapixel phone camera's photo. */
const LARGE_IMAGE_SIZE = { width: 16_320, height: 12_240 };
const PDF_OVERHEAD_BYTES = 10_000;

/** Returns the picture of `createJpeg` at 200 megapixels, for the caller to encode. */
export function createLargeImage() {
  const width = LARGE_IMAGE_SIZE.width / 2;
  const height = LARGE_IMAGE_SIZE.height / 2;
  return sharp({ create: { width, height, channels: 3, background: 'red' } }).extend({
    right: width,
    bottom: height,
    background: 'white',
  });
}

/** Returns the same picture in 1024-pixel tiles, encoded with libheif. */
export function readLargeHeicFixture() {
  return readFile(new URL('../fixtures/marker-200-megapixels.heic', import.meta.url));
}

/** Generates a PDF of the JPEG `scan`, which a stream of random bytes fills to the size limit. */
export async function createMaxSizePdf(scan: Uint8Array) {
  const pdf = await PDFDocument.create();
  const image = await pdf.embedJpg(new Uint8Array(scan));
  pdf.addPage([612, 792]).drawImage(image, { width: 612, height: 792 });
  const padding = randomBytes(MAX_FILE_BYTES - scan.length - PDF_OVERHEAD_BYTES);
  pdf.context.register(pdf.context.stream(padding));
  return Buffer.from(await pdf.save());
}

/** Returns a JPEG whose header declares 225 megapixels. */
export async function createOversizedJpeg() {
  const jpeg = await createJpeg();
  const frameHeaderOffset = jpeg.lastIndexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(15_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(15_000, frameHeaderOffset + 7);
  return jpeg;
}

export function createOverlongPdf() {
  return createPdf({ pageTexts: Array(MAX_PAGES_PER_DOCUMENT + 1).fill('') });
}
