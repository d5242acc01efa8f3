import { hasSingleCompleteScan } from './jpegSegments';

/** Enough for a camera's metadata, the image's tables and its first rows. */
const HEAD_BYTES = 96 * 1024;
const MARKER_PREFIX = 0xff;
const END_MARKER = Buffer.of(MARKER_PREFIX, 0xd9);
/** A photo of about 10 MB has this many. It bounds the time for which parsing blocks requests. */
const MAX_MARKER_PREFIX_COUNT = 50_000;

function isCheapToParse(jpeg: Buffer): boolean {
  let offset = -1;
  for (let prefixCount = 0; prefixCount < MAX_MARKER_PREFIX_COUNT; prefixCount += 1) {
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
    if (offset === -1) return true;
  }
  return false;
}

/**
 * Returns bytes that `inspectImage` judges as it would `bytes`, and that are cheaper to copy to a
 * worker. It decodes only the first rows of a JPEG with one complete scan, so the rest of that scan
 * is omitted. Any other JPEG is returned whole.
 */
export function createJpegExcerpt(bytes: Uint8Array): Uint8Array {
  const jpeg = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  if (jpeg.length <= HEAD_BYTES || !isCheapToParse(jpeg)) return bytes;
  const excerpt = Buffer.concat([jpeg.subarray(0, HEAD_BYTES), END_MARKER]);
  return hasSingleCompleteScan(jpeg) && hasSingleCompleteScan(excerpt) ? excerpt : bytes;
}
