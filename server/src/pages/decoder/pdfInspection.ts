import { MAX_PAGES_PER_DOCUMENT } from '@drawerful/contract';
import {
  PdfFormatError,
  PdfPasswordError,
  withDocument,
  withMemory,
  type PdfiumDocument,
} from './pdfium';
import { LETTER_SIZE, scaleSize } from './sizes';
import type { InspectionResult, Size } from './types';

const FLOAT_BYTES = 4;
/** Far above any real page, and within the range of the `width` and `height` columns. */
const MAX_PAGE_SIDE_POINTS = 1_000_000;

/**
 * PDFium repairs a truncated file and shows the lost pages as blank. A complete file has no object
 * after its last `startxref`, although mail and web servers sometimes append other bytes.
 */
function isTruncated(bytes: Uint8Array): boolean {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const trailerOffset = buffer.lastIndexOf('startxref');
  return (
    trailerOffset === -1 || /\d\s\d{1,5}\sobj\b/.test(buffer.toString('latin1', trailerOffset))
  );
}

/** Reads the page's dictionary only, so a long PDF is inspected without parsing its content. */
function getPageSize({ library, handle }: PdfiumDocument, pageIndex: number): Size {
  return withMemory(library, 2 * FLOAT_BYTES, (pointer) => {
    if (!library.FPDF_GetPageSizeByIndexF(handle, pageIndex, pointer)) {
      throw new PdfFormatError(`FPDF_GetPageSizeByIndexF failed for pageIndex=${pageIndex}`);
    }
    const width = library.pdfium.getValue(pointer, 'float');
    const height = library.pdfium.getValue(pointer + FLOAT_BYTES, 'float');
    const scale = Math.min(1, MAX_PAGE_SIDE_POINTS / Math.max(width, height));
    return scaleSize({ width, height }, scale);
  });
}

function inspectPages(document: PdfiumDocument): InspectionResult {
  const pageCount = document.library.FPDF_GetPageCount(document.handle);
  if (pageCount < 1) return { errorCode: 'unreadable_file' };
  if (pageCount > MAX_PAGES_PER_DOCUMENT) return { errorCode: 'too_many_pages' };
  const pageSizes = Array.from({ length: pageCount }, (_, index) => getPageSize(document, index));
  return { needsPassword: false, pageSizes };
}

export async function inspectPdf(bytes: Uint8Array): Promise<InspectionResult> {
  if (isTruncated(bytes)) return { errorCode: 'unreadable_file' };
  try {
    return await withDocument(bytes, inspectPages);
  } catch (error) {
    if (error instanceof PdfPasswordError) return { needsPassword: true, pageSizes: [LETTER_SIZE] };
    if (error instanceof PdfFormatError) return { errorCode: 'unreadable_file' };
    throw error;
  }
}
