const MARKER_PREFIX = 0xff;
const STUFFED_BYTE = 0x00;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;
const LAST_APPLICATION = 0xef;
const COMMENT = 0xfe;
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;

/** The identifiers of the application segments that define the image's color space. */
const COLOR_SEGMENT_IDENTIFIERS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

interface Segment {
  code: number;
  /** Including the marker. */
  bytes: Buffer;
}

/** Returns the offset of the next segment's marker, skipping entropy-coded data and fill bytes. */
function findMarker(jpeg: Buffer, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && offset + 1 < jpeg.length) {
    const code = jpeg.readUInt8(offset + 1);
    const isRestart = code >= FIRST_RESTART && code <= LAST_RESTART;
    if (code !== STUFFED_BYTE && code !== MARKER_PREFIX && !isRestart) return offset;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  return jpeg.length;
}

/** Returns the segments after the start marker, up to and including the end marker. */
function listSegments(bytes: Uint8Array): Segment[] {
  const jpeg = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const segments: Segment[] = [];

  let offset = findMarker(jpeg, MARKER_BYTES);
  while (offset < jpeg.length) {
    const code = jpeg.readUInt8(offset + 1);
    if (code === END_OF_IMAGE) {
      return [...segments, { code, bytes: jpeg.subarray(offset, offset + MARKER_BYTES) }];
    }
    if (offset + SEGMENT_HEADER_BYTES > jpeg.length) break;
    const declaredEnd = offset + MARKER_BYTES + jpeg.readUInt16BE(offset + MARKER_BYTES);
    const nextOffset = findMarker(jpeg, declaredEnd);
    // A scan's declared length covers its header only; its data extends to the next marker.
    const endOffset = code === START_OF_SCAN ? nextOffset : declaredEnd;
    segments.push({ code, bytes: jpeg.subarray(offset, endOffset) });
    offset = nextOffset;
  }
  return segments;
}

function isMetadataSegment({ code, bytes }: Segment): boolean {
  if (code === COMMENT) return true;
  if (code < FIRST_APPLICATION || code > LAST_APPLICATION) return false;
  const payload = bytes.toString('latin1', SEGMENT_HEADER_BYTES);
  return !COLOR_SEGMENT_IDENTIFIERS.some((identifier) => payload.startsWith(identifier));
}

/** True if the image is one scan that the end marker follows, as cameras and scanners write it. */
export function hasSingleCompleteScan(jpeg: Uint8Array): boolean {
  const codes = listSegments(jpeg).map((segment) => segment.code);
  const scanIndex = codes.indexOf(START_OF_SCAN);
  return scanIndex !== -1 && codes[scanIndex + 1] === END_OF_IMAGE;
}

/**
 * Removes EXIF, XMP, IPTC and comments without re-encoding. It also removes everything after the
 * image, where phones append depth maps and video clips that have metadata of their own.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Buffer {
  const keptSegments = listSegments(jpeg).filter((segment) => !isMetadataSegment(segment));
  return Buffer.concat([
    Buffer.of(MARKER_PREFIX, START_OF_IMAGE),
    ...keptSegments.map((segment) => segment.bytes),
  ]);
}
