import parseExif from 'exif-reader';
import { type JpegImage, parseJpeg } from '../decoder/jpegSegments';
import { LETTER_SIZE } from '../decoder/sizes';
import type { Size } from '../decoder/types';
import { formatPdfNumber } from './pdfSyntax';

type Matrix = [number, number, number, number, number, number];

/** The name by which a page's content refers to its image. */
export const IMAGE_NAME = 'Scan';

const UPRIGHT_ORIENTATION = 1;
/** The EXIF orientations that swap width and height. */
const TRANSPOSED_ORIENTATIONS = [5, 6, 7, 8];
const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** For each EXIF orientation but 1, the transform of the unit square that sets the image upright. */
const ORIENTATION_MATRICES: Record<number, Matrix> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, -1, -1, 0, 1, 1],
  6: [0, -1, 1, 0, 0, 1],
  7: [0, 1, 1, 0, 0, 0],
  8: [0, 1, -1, 0, 1, 0],
};

type ImageEntries = Record<string, string | number | number[]>;

const COLOR_ENTRIES_BY_COMPONENT_COUNT: Record<number, ImageEntries> = {
  1: { ColorSpace: 'DeviceGray' },
  3: { ColorSpace: 'DeviceRGB' },
  // A CMYK JPEG stores inverted samples.
  4: { ColorSpace: 'DeviceCMYK', Decode: [1, 0, 1, 0, 1, 0, 1, 0] },
};

export interface JpegPage {
  /** In points. */
  size: Size;
  /** Content stream operators. */
  content: string;
  imageEntries: ImageEntries;
  imageChunks: Buffer[];
}

/** Returns `UPRIGHT_ORIENTATION` if `exifData` is missing or invalid, as previews do. */
function readOrientation(exifData: Buffer | undefined): number {
  if (!exifData) return UPRIGHT_ORIENTATION;
  try {
    return parseExif(exifData).Image?.Orientation ?? UPRIGHT_ORIENTATION;
  } catch {
    return UPRIGHT_ORIENTATION;
  }
}

/** Returns the largest page of the image's shape that fits US Letter, portrait or landscape. */
function getPageSize({ width, height }: Size): Size {
  const pointsPerPixel = Math.min(
    LETTER_SIZE.width / Math.min(width, height),
    LETTER_SIZE.height / Math.max(width, height),
  );
  return { width: width * pointsPerPixel, height: height * pointsPerPixel };
}

function buildImageEntries({ width, height, precision, componentCount }: JpegImage): ImageEntries {
  const colorEntries = COLOR_ENTRIES_BY_COMPONENT_COUNT[componentCount];
  if (!colorEntries) throw new Error(`No color space has componentCount=${componentCount}`);
  return {
    Type: 'XObject',
    Subtype: 'Image',
    Filter: 'DCTDecode',
    Width: width,
    Height: height,
    BitsPerComponent: precision,
    ...colorEntries,
  };
}

/** Describes a page that the upright image fills. It keeps its compressed data, but no metadata. */
export function buildJpegPage(jpeg: Uint8Array): JpegPage {
  const image = parseJpeg(jpeg);
  const orientation = readOrientation(image.exifData);
  const size = getPageSize(
    TRANSPOSED_ORIENTATIONS.includes(orientation)
      ? { width: image.height, height: image.width }
      : image,
  );
  const scaleMatrix = [size.width, 0, 0, size.height, 0, 0].map(formatPdfNumber);
  const orientationMatrix = ORIENTATION_MATRICES[orientation] ?? IDENTITY_MATRIX;
  return {
    size,
    content: `q ${scaleMatrix.join(' ')} cm ${orientationMatrix.join(' ')} cm /${IMAGE_NAME} Do Q`,
    imageEntries: buildImageEntries(image),
    imageChunks: image.chunks,
  };
}
