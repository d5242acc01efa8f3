import {
  concatTransformationMatrix,
  popGraphicsState,
  pushGraphicsState,
  scale,
  type PDFDocument,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { openImage } from './images';
import { stripJpegMetadata } from './jpegSegments';
import { LETTER_SIZE } from './sizes';
import type { EncodedFile, Size } from './types';

type Matrix = [number, number, number, number, number, number];

const EXPORT_JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };
const MAX_JPEG_SIDE_PIXELS = 65_500;
/** Optimizing Huffman tables buffers the whole image, at six bytes a pixel. */
const MAX_OPTIMIZED_PIXELS = 16_000_000;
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

interface EmbeddableJpeg {
  jpeg: Uint8Array;
  orientationMatrix: Matrix;
  uprightSize: Size;
}

/** A JPEG keeps its compressed data; other formats are converted. */
async function prepareJpeg(file: EncodedFile): Promise<EmbeddableJpeg> {
  const { pipeline, size } = await openImage(file);
  if (file.mediaType === 'image/jpeg') {
    const { orientation = 1 } = await pipeline.metadata();
    return {
      jpeg: stripJpegMetadata(file.bytes),
      orientationMatrix: ORIENTATION_MATRICES[orientation] ?? IDENTITY_MATRIX,
      uprightSize: size,
    };
  }
  const jpeg = await pipeline
    .resize(MAX_JPEG_SIDE_PIXELS, MAX_JPEG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({
      ...EXPORT_JPEG_OPTIONS,
      optimizeCoding: size.width * size.height <= MAX_OPTIMIZED_PIXELS,
    })
    .toBuffer();
  return { jpeg, orientationMatrix: IDENTITY_MATRIX, uprightSize: size };
}

/** Returns the largest page of the image's shape that fits US Letter, portrait or landscape. */
function getPageSize({ width, height }: Size): Size {
  const pointsPerPixel = Math.min(
    LETTER_SIZE.width / Math.min(width, height),
    LETTER_SIZE.height / Math.max(width, height),
  );
  return { width: width * pointsPerPixel, height: height * pointsPerPixel };
}

/** Appends a page that the upright image fills. */
export async function appendImagePage(pdf: PDFDocument, file: EncodedFile): Promise<PDFPage> {
  const { jpeg, orientationMatrix, uprightSize } = await prepareJpeg(file);
  // Copied, because pdf-lib reads from the start of the array's underlying buffer.
  const image = await pdf.embedJpg(new Uint8Array(jpeg));
  const { width, height } = getPageSize(uprightSize);

  const page = pdf.addPage([width, height]);
  page.pushOperators(
    pushGraphicsState(),
    scale(width, height),
    concatTransformationMatrix(...orientationMatrix),
  );
  page.drawImage(image, { width: 1, height: 1 });
  page.pushOperators(popGraphicsState());
  return page;
}
