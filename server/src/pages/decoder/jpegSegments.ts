const MARKER_PREFIX = 0xff;
const STUFFED_BYTE = 0x00;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;
const EXIF_APPLICATION = 0xe1;
const LAST_APPLICATION = 0xef;
const COMMENT = 0xfe;
const START_OF_FRAME_CODES = [
  0xc0, 0xc1, 0xc2, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf,
];
const MARKER_BYTES = 2;
const SEGMENT_HEADER_BYTES = 4;
/** A photo has a few dozen. The limit bounds the memory that a file of empty segments takes. */
export const MAX_SEGMENT_COUNT = 50_000;

/** The identifiers of the application segments that define the image's color space. */
const COLOR_SEGMENT_IDENTIFIERS = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];
const EXIF_IDENTIFIER = 'Exif\0\0';

export interface JpegImage {
  width: number;
  height: number;
  /** Bits per sample. */
  precision: number;
  componentCount: number;
  exifData: Buffer | undefined;
  /**
   * The file without EXIF, XMP, IPTC and comments. It also lacks everything after the image, where
   * phones append depth maps and video clips that have metadata of their own.
   */
  chunks: Buffer[];
}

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
    if (segments.length > MAX_SEGMENT_COUNT) {
      throw new Error(`The JPEG exceeds MAX_SEGMENT_COUNT=${MAX_SEGMENT_COUNT}`);
    }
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

function findExifData(segments: Segment[]): Buffer | undefined {
  return segments
    .filter(({ code }) => code === EXIF_APPLICATION)
    .map(({ bytes }) => bytes.subarray(SEGMENT_HEADER_BYTES))
    .find((payload) => payload.toString('latin1', 0, EXIF_IDENTIFIER.length) === EXIF_IDENTIFIER);
}

/** Reads the markers only. The result's buffers are views of `jpeg`. */
export function parseJpeg(jpeg: Uint8Array): JpegImage {
  const segments = listSegments(jpeg);
  const frameSegment = segments.find(({ code }) => START_OF_FRAME_CODES.includes(code));
  if (!frameSegment) throw new Error('The JPEG has no start-of-frame segment');
  const frameHeader = frameSegment.bytes.subarray(SEGMENT_HEADER_BYTES);
  const keptSegments = segments.filter((segment) => !isMetadataSegment(segment));
  return {
    precision: frameHeader.readUInt8(0),
    height: frameHeader.readUInt16BE(1),
    width: frameHeader.readUInt16BE(3),
    componentCount: frameHeader.readUInt8(5),
    exifData: findExifData(segments),
    chunks: [Buffer.of(MARKER_PREFIX, START_OF_IMAGE), ...keptSegments.map(({ bytes }) => bytes)],
  };
}
