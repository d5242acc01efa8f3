import { degrees, PDFDocument, PDFName, type PDFPage, type PDFRef } from '@cantoo/pdf-lib';
import type { WordLayout } from '../../reading/types';
import { buildUnicodeMap, FONT_ENTRIES, getFontName } from '../scanPdf/invisibleFonts';
import { buildInvisibleText } from '../scanPdf/invisibleText';
import { appendImagePage } from './pdfImagePage';
import { flattenPages, saveDocument, withDocument, type PdfiumDocument } from './pdfium';
import { isolatePage } from './pdfPageIsolation';
import type { PdfSection } from './types';

/** Returns an unencrypted PDF of the given pages, with form values merged into their content. */
function extractPages(source: PdfiumDocument, pageIndexes: number[]): Uint8Array {
  const { library } = source;
  flattenPages(source, pageIndexes);
  const handle = library.FPDF_CreateNewDocument();
  try {
    const pageNumbers = pageIndexes.map((pageIndex) => pageIndex + 1).join(',');
    if (!library.FPDF_ImportPages(handle, source.handle, pageNumbers, 0)) {
      throw new Error(`FPDF_ImportPages failed for pageNumbers=${pageNumbers}`);
    }
    return saveDocument({ library, handle });
  } finally {
    library.FPDF_CloseDocument(handle);
  }
}

async function appendPdfPages(pdf: PDFDocument, { file, pages }: PdfSection): Promise<PDFPage[]> {
  const pageIndexes = pages.map((page) => page.pageIndex);
  const { extractedBytes, sourcePageCount } = await withDocument(file.bytes, (source) => ({
    extractedBytes: extractPages(source, pageIndexes),
    sourcePageCount: source.library.FPDF_GetPageCount(source.handle),
  }));

  const extracted = await PDFDocument.load(extractedBytes, { updateMetadata: false });
  if (pageIndexes.length < sourcePageCount) extracted.getPages().forEach(isolatePage);
  const copiedPages = await pdf.copyPages(extracted, extracted.getPageIndices());
  return copiedPages.map((page) => pdf.addPage(page));
}

function appendSection(pdf: PDFDocument, section: PdfSection): Promise<PDFPage[]> {
  return section.file.mediaType === 'application/pdf'
    ? appendPdfPages(pdf, section)
    : Promise.all(section.pages.map(() => appendImagePage(pdf, section.file)));
}

function registerFont({ context }: PDFDocument, blockIndex: number): PDFRef {
  const unicodeMapRef = context.register(context.stream(buildUnicodeMap(blockIndex)));
  return context.register(context.obj({ ...FONT_ENTRIES, ToUnicode: unicodeMapRef }));
}

/** `fontRefs` holds the document's fonts by block index, and receives any new ones. */
function drawInvisibleText(
  page: PDFPage,
  wordLayout: WordLayout,
  fontRefs: Map<number, PDFRef>,
): void {
  const { context } = page.doc;
  const geometry = { rotation: page.getRotation().angle, cropBox: page.getCropBox() };
  const { content, blockIndexes } = buildInvisibleText(wordLayout, geometry);
  for (const blockIndex of blockIndexes) {
    const fontRef = fontRefs.get(blockIndex) ?? registerFont(page.doc, blockIndex);
    fontRefs.set(blockIndex, fontRef);
    page.node.setFontDictionary(PDFName.of(getFontName(blockIndex)), fontRef);
  }
  page.node.addContentStream(context.register(context.flateStream(content)));
}

export async function assembleSections(title: string, sections: PdfSection[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.setProducer('Drawerful');
  const fontRefs = new Map<number, PDFRef>();

  for (const section of sections) {
    const appendedPages = await appendSection(pdf, section);
    appendedPages.forEach((page, index) => {
      const { rotation = 0, wordLayout } = section.pages[index] ?? {};
      if (wordLayout) drawInvisibleText(page, wordLayout, fontRefs);
      page.setRotation(degrees((page.getRotation().angle + rotation) % 360));
    });
  }
  // A worker has no other work to yield to.
  return pdf.save({ objectsPerTick: Infinity });
}
