import type { Sharp } from 'sharp';
import { flattenPages, withDocument, withPage } from '../../pages/decoder/pdfium';
import { drawPage } from '../../pages/decoder/pdfRendering';
import { scaleSize } from '../../pages/decoder/sizes';

/** US Letter at 250 dpi. A fixed area, because a scanned page's declared size is often arbitrary. */
const PIXEL_COUNT = 2125 * 2750;
const MAX_SIDE_PIXELS = 8192;

export function rasterizePage(bytes: Uint8Array, pageIndex: number): Promise<Sharp> {
  return withDocument(bytes, (document) => {
    const { library } = document;
    flattenPages(document, [pageIndex]);
    return withPage(document, pageIndex, (page) => {
      const width = library.FPDF_GetPageWidthF(page);
      const height = library.FPDF_GetPageHeightF(page);
      const scale = Math.min(
        Math.sqrt(PIXEL_COUNT / (width * height)),
        MAX_SIDE_PIXELS / Math.max(width, height),
      );
      return drawPage(library, page, scaleSize({ width, height }, scale));
    });
  });
}
