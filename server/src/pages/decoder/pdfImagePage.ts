import { PDFName, type PDFDocument, type PDFPage } from '@cantoo/pdf-lib';
import { buildJpegPage, IMAGE_NAME } from '../scanPdf/jpegPage';
import { openImage } from './images';
import type { EncodedFile } from './types';

const EXPORT_JPEG_OPTIONS = { quality: 92, chromaSubsampling: '4:4:4' };
const MAX_JPEG_SIDE_PIXELS = 65_500;
/** Optimizing Huffman tables buffers the whole image, at six bytes a pixel. */
const MAX_OPTIMIZED_PIXELS = 16_000_000;

async function convertToJpeg(file: EncodedFile): Promise<Uint8Array> {
  const { pipeline, size } = await openImage(file);
  return pipeline
    .resize(MAX_JPEG_SIDE_PIXELS, MAX_JPEG_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({
      ...EXPORT_JPEG_OPTIONS,
      optimizeCoding: size.width * size.height <= MAX_OPTIMIZED_PIXELS,
    })
    .toBuffer();
}

/** Appends a page that the upright image fills. */
export async function appendImagePage(pdf: PDFDocument, file: EncodedFile): Promise<PDFPage> {
  const { context } = pdf;
  const jpeg = file.mediaType === 'image/jpeg' ? file.bytes : await convertToJpeg(file);
  const { size, content, imageEntries, imageChunks } = buildJpegPage(jpeg);
  const imageRef = context.register(context.stream(Buffer.concat(imageChunks), imageEntries));

  const page = pdf.addPage([size.width, size.height]);
  page.node.setXObject(PDFName.of(IMAGE_NAME), imageRef);
  page.node.addContentStream(context.register(context.stream(content)));
  return page;
}
