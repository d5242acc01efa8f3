import sharp, { type Sharp } from 'sharp';
import { encodePreview } from './images';
import { flattenPages, PdfPasswordError, withDocument, withPage, type Pdfium } from './pdfium';
import { fitPreviewSize, LETTER_SIZE, scaleSize } from './sizes';
import type { RenderOptions, Size } from './types';

const POINTS_PER_INCH = 72;
const DEFAULT_DPI = 200;
const LARGE_DPI = 450;
const CHANNEL_COUNT = 4;
const WITHOUT_ALPHA = 0;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_ANNOT = 0x01;
/** RGB instead of BGR. */
const FPDF_REVERSE_BYTE_ORDER = 0x10;

/** A page smaller than US Letter is enlarged, because the viewer shows all pages at one width. */
function getRenderSize(library: Pdfium, page: number, options: RenderOptions): Size {
  const width = library.FPDF_GetPageWidthF(page);
  const height = library.FPDF_GetPageHeightF(page);
  const enlargement = Math.max(1, LETTER_SIZE.height / Math.max(width, height));
  const pixelsPerPoint = (options.size === 'large' ? LARGE_DPI : DEFAULT_DPI) / POINTS_PER_INCH;
  return fitPreviewSize(scaleSize({ width, height }, enlargement * pixelsPerPoint), options.size);
}

export function drawPage(library: Pdfium, page: number, { width, height }: Size): Sharp {
  const bitmap = library.FPDFBitmap_Create(width, height, WITHOUT_ALPHA);
  if (!bitmap) throw new Error(`FPDFBitmap_Create failed for width=${width} height=${height}`);
  try {
    const flags = FPDF_ANNOT | FPDF_REVERSE_BYTE_ORDER;
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    const pointer = library.FPDFBitmap_GetBuffer(bitmap);
    const pixels = library.pdfium.HEAPU8.slice(pointer, pointer + width * height * CHANNEL_COUNT);
    return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } }).removeAlpha();
  } finally {
    library.FPDFBitmap_Destroy(bitmap);
  }
}

async function renderUnlockedPage(bytes: Uint8Array, options: RenderOptions): Promise<Uint8Array> {
  const image = await withDocument(bytes, (document) => {
    const { library } = document;
    flattenPages(document, [options.pageIndex]);
    return withPage(document, options.pageIndex, (page) =>
      drawPage(library, page, getRenderSize(library, page, options)),
    );
  });
  return encodePreview(image, options.rotation);
}

export async function renderPdfPage(
  bytes: Uint8Array,
  options: RenderOptions,
): Promise<Uint8Array> {
  try {
    return await renderUnlockedPage(bytes, options);
  } catch (error) {
    if (!(error instanceof PdfPasswordError)) throw error;
    const { createPasswordPlaceholder } = await import('./passwordPlaceholder');
    return renderUnlockedPage(await createPasswordPlaceholder(), options);
  }
}
