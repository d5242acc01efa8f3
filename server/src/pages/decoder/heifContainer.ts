const BOX_HEADER_BYTES = 8;
const LARGE_BOX_HEADER_BYTES = 16;
/** The values of a box's 32-bit size field that are not sizes. */
const SIZE_TO_END_OF_FILE = 0;
const SIZE_IN_64_BIT_FIELD = 1;
/** The boxes that hold the image. Some phones append other data, which need not be a valid box. */
const IMAGE_BOX_TYPES = new Set(['meta', 'mdat']);

/** libheif decodes a truncated tiled image without an error and leaves the lost tiles blank. */
export function isHeifTruncated(bytes: Uint8Array): boolean {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  let hasMediaData = false;
  while (offset + LARGE_BOX_HEADER_BYTES <= file.length) {
    const sizeField = file.readUInt32BE(offset);
    if (sizeField === SIZE_TO_END_OF_FILE) return false;
    const type = file.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES);
    offset +=
      sizeField === SIZE_IN_64_BIT_FIELD
        ? Math.max(Number(file.readBigUInt64BE(offset + BOX_HEADER_BYTES)), LARGE_BOX_HEADER_BYTES)
        : sizeField;
    if (offset > file.length && IMAGE_BOX_TYPES.has(type)) return true;
    hasMediaData ||= type === 'mdat';
  }
  return !hasMediaData;
}
