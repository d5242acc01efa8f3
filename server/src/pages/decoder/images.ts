import type { Rotation } from '@drawerful/contract';
import sharp, { type Metadata, type Sharp, type SharpOptions } from 'sharp';
import { hasSingleCompleteScan } from './jpegSegments';
import { checkMemoryBudget, isMemoryBudgetError } from './memoryBudget';
import { checkPixelLimit, PixelLimitError } from './pixelLimit';
import { fitPreviewSize } from './sizes';
import type { EncodedFile, InspectionResult, RenderOptions, Size } from './types';

const PREVIEW_JPEG_QUALITY = 82;
const VALIDATION_SIDE_PIXELS = 64;
/** A JPEG coefficient, or a sample of a 16-bit PNG. */
const MAX_BYTES_PER_SAMPLE = 2;
/** An estimate of libvips' row caches. */
const STREAMED_BYTES_PER_PIXEL = 1;
const INPUT_OPTIONS: SharpOptions = {
  // The default also rejects harmless warnings, which some phone cameras' JPEGs cause.
  failOn: 'truncated',
  // `checkPixelLimit` applies the limit, with an error that can be told from a decoding failure.
  limitInputPixels: false,
};

// No input is decoded twice by one pipeline, so libvips' cache would only retain memory.
sharp.cache(false);

interface OpenImage {
  /** Upright, with transparency on white. */
  pipeline: Sharp;
  size: Size;
}

/** sharp's prebuilt binaries have no HEVC decoder. */
async function openHeic(bytes: Uint8Array): Promise<OpenImage> {
  const { decodeHeic } = await import('./heic');
  const { pixels, width, height, channels } = decodeHeic(bytes);
  return { pipeline: sharp(pixels, { raw: { width, height, channels } }), size: { width, height } };
}

/** libvips streams an image's rows, unless it is progressive, interlaced or a PNG to be rotated. */
function estimateDecodingBytes(metadata: Metadata): number {
  const { width, height, channels, format, isProgressive, orientation = 1 } = metadata;
  const isBuffered = isProgressive || (format === 'png' && orientation !== 1);
  const bytesPerPixel = isBuffered ? channels * MAX_BYTES_PER_SAMPLE : STREAMED_BYTES_PER_PIXEL;
  return width * height * bytesPerPixel;
}

async function openJpegOrPng(bytes: Uint8Array): Promise<OpenImage> {
  const pipeline = sharp(bytes, INPUT_OPTIONS).autoOrient();
  const metadata = await pipeline.metadata();
  checkPixelLimit(metadata);
  checkMemoryBudget(estimateDecodingBytes(metadata));
  return { pipeline, size: metadata.autoOrient };
}

export async function openImage({ mediaType, bytes }: EncodedFile): Promise<OpenImage> {
  const { pipeline, size } =
    mediaType === 'image/heic' ? await openHeic(bytes) : await openJpegOrPng(bytes);
  return { pipeline: pipeline.flatten({ background: 'white' }), size };
}

export async function inspectImage(file: EncodedFile): Promise<InspectionResult> {
  try {
    const { pipeline, size } = await openImage(file);
    // A truncated file has a valid header, so every row is decoded, at the lowest resolution.
    // If a JPEG's markers show that it is complete, one pixel proves that its tables are usable.
    const sample =
      file.mediaType === 'image/jpeg' && hasSingleCompleteScan(file.bytes)
        ? sharp(file.bytes, INPUT_OPTIONS).extract({ left: 0, top: 0, width: 1, height: 1 })
        : pipeline.resize(VALIDATION_SIDE_PIXELS, VALIDATION_SIDE_PIXELS, { fit: 'fill' });
    await sample.raw().toBuffer();
    return { needsPassword: false, pageSizes: [size] };
  } catch (error) {
    if (isMemoryBudgetError(error)) throw error;
    return { errorCode: error instanceof PixelLimitError ? 'image_too_large' : 'unreadable_file' };
  }
}

export function encodePreview(pipeline: Sharp, rotation: Rotation): Promise<Uint8Array> {
  return pipeline.rotate(rotation).jpeg({ quality: PREVIEW_JPEG_QUALITY }).toBuffer();
}

export async function renderImage(file: EncodedFile, options: RenderOptions): Promise<Uint8Array> {
  const { pipeline, size } = await openImage(file);
  const { width, height } = fitPreviewSize(size, options.size);
  // A square bound gives the same result whether sharp rotates before or after resizing.
  const longSide = Math.max(width, height);
  return encodePreview(pipeline.resize(longSide, longSide, { fit: 'inside' }), options.rotation);
}
