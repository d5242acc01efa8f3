import {
  flattenPages,
  withDocument,
  withMemory,
  withPage,
  type Pdfium,
} from '../../pages/decoder/pdfium';
import type { TextLayer } from '../types';
import { needsOcr } from './needsOcr';
import { measureGraphics } from './pageGraphics';

/** Several times a page of small print. It bounds what a crafted page costs to store and index. */
const MAX_PAGE_CHARACTER_COUNT = 100_000;
/** A character is at most two UTF-16 code units. */
const MAX_CHARACTER_BYTES = 4;
const CODE_UNIT_BYTES = 2;
/** PDFium joins a word that is hyphenated across two lines, and marks the joint with U+FFFE. */
const HYPHENATION_MARK = '\uFFFE';

function extractText(library: Pdfium, page: number): string {
  const textPage = library.FPDFText_LoadPage(page);
  if (!textPage) throw new Error('FPDFText_LoadPage failed');
  try {
    const characterCount = Math.min(
      library.FPDFText_CountChars(textPage),
      MAX_PAGE_CHARACTER_COUNT,
    );
    return withMemory(library, (characterCount + 1) * MAX_CHARACTER_BYTES, (pointer) => {
      // The returned count includes a terminating NUL.
      const codeUnitCount = library.FPDFText_GetText(textPage, 0, characterCount, pointer) - 1;
      const bytes = library.pdfium.HEAPU8.subarray(
        pointer,
        pointer + codeUnitCount * CODE_UNIT_BYTES,
      );
      return Buffer.from(bytes).toString('utf16le');
    });
  } finally {
    library.FPDFText_ClosePage(textPage);
  }
}

export function extractTextLayers(bytes: Uint8Array, pageIndexes: number[]): Promise<TextLayer[]> {
  return withDocument(bytes, (document) => {
    const { library } = document;
    flattenPages(document, pageIndexes);
    return pageIndexes.map((pageIndex) =>
      withPage(document, pageIndex, (page) => {
        const text = extractText(library, page)
          .replaceAll('\r\n', '\n')
          .replaceAll(HYPHENATION_MARK, '-')
          .trim();
        return { pageIndex, text, needsOcr: needsOcr(text, measureGraphics(library, page)) };
      }),
    );
  });
}
