import sharp, { type Sharp } from 'sharp';
import { openImage } from '../pages/decoder/images';
import type { EncodedFile } from '../pages/decoder/types';
import { MAX_SIDE_PIXELS } from './ocr/decodePage';

// Pages are read in parallel by processes, so more threads would only add CPU time.
sharp.concurrency(1);

function encodeLosslessly(image: Sharp): Promise<Uint8Array> {
  return image.toColorspace('b-w').png({ compressionLevel: 0 }).toBuffer();
}

/** Returns a file's page as a JPEG or PNG, the formats that OCR takes. */
export async function createOcrImage(file: EncodedFile, pageIndex: number): Promise<Uint8Array> {
  if (file.mediaType === 'application/pdf') {
    const { rasterizePage } = await import('./pdf/rasterizePage');
    return encodeLosslessly(await rasterizePage(file.bytes, pageIndex));
  }
  // A JPEG or PNG is opened too, because that checks it against the worker's memory budget.
  const { pipeline } = await openImage(file);
  if (file.mediaType !== 'image/heic') return file.bytes;
  return encodeLosslessly(
    pipeline.resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true }),
  );
}
