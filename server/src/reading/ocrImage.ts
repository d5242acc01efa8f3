import sharp, { type Sharp } from 'sharp';
import { openImage } from '../pages/decoder/images';
import type { EncodedFile } from '../pages/decoder/types';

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
  if (file.mediaType === 'image/heic') {
    const { pipeline } = await openImage(file);
    return encodeLosslessly(pipeline);
  }
  return file.bytes;
}
