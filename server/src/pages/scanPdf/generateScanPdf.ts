import { constants, deflateSync } from 'node:zlib';
import type { WordLayout } from '../../reading/types';
import type { SourceFile } from '../decoder';
import type { PdfSection } from '../decoder/types';
import { buildUnicodeMap, FONT_ENTRIES, getFontName } from './invisibleFonts';
import { buildInvisibleText } from './invisibleText';
import { buildJpegPage, IMAGE_NAME } from './jpegPage';
import { encodePdfText, type PdfDictionary, type PdfReference } from './pdfSyntax';
import { PdfWriter } from './pdfWriter';

const DEFLATE_OPTIONS = { level: constants.Z_BEST_SPEED };
const EMPTY_WORD_LAYOUT: WordLayout = { words: [], textRotation: 0 };

interface ScanPdf {
  writer: PdfWriter;
  pageTreeReference: PdfReference;
  fontsByBlockIndex: Map<number, PdfReference>;
}

function writeFont(writer: PdfWriter, blockIndex: number): PdfReference {
  const unicodeMap = writer.writeStream({}, [Buffer.from(buildUnicodeMap(blockIndex))]);
  return writer.writeDictionary({ ...FONT_ENTRIES, ToUnicode: unicodeMap });
}

/** Writes the fonts that no earlier page used, and returns a page's font resources. */
function writeFonts({ writer, fontsByBlockIndex }: ScanPdf, blockIndexes: number[]): PdfDictionary {
  const resources: PdfDictionary = {};
  for (const blockIndex of blockIndexes) {
    const font = fontsByBlockIndex.get(blockIndex) ?? writeFont(writer, blockIndex);
    fontsByBlockIndex.set(blockIndex, font);
    resources[getFontName(blockIndex)] = font;
  }
  return resources;
}

function writePage(
  pdf: ScanPdf,
  jpeg: Uint8Array,
  { rotation, wordLayout = EMPTY_WORD_LAYOUT }: PdfSection['pages'][number],
): PdfReference {
  const { writer } = pdf;
  const { size, content, imageEntries, imageChunks } = buildJpegPage(jpeg);
  const text = buildInvisibleText(wordLayout, { rotation: 0, cropBox: { x: 0, y: 0, ...size } });
  const compressedContent = deflateSync(`${content}\n${text.content}`, DEFLATE_OPTIONS);
  return writer.writeDictionary({
    Type: 'Page',
    Parent: pdf.pageTreeReference,
    MediaBox: [0, 0, size.width, size.height],
    Rotate: rotation,
    Resources: {
      XObject: { [IMAGE_NAME]: writer.writeStream(imageEntries, imageChunks) },
      Font: writeFonts(pdf, text.blockIndexes),
    },
    Contents: writer.writeStream({ Filter: 'FlateDecode' }, [compressedContent]),
  });
}

/** Yields the searchable PDF of `sections`, which must all be JPEGs. Loads one file at a time. */
export async function* generateScanPdf(
  title: string,
  sections: PdfSection<Pick<SourceFile, 'loadBytes'>>[],
): AsyncGenerator<Uint8Array> {
  const writer = new PdfWriter();
  const pageTreeReference = writer.reserveReference();
  const pdf: ScanPdf = { writer, pageTreeReference, fontsByBlockIndex: new Map() };
  const pageReferences: PdfReference[] = [];

  for (const { file, pages } of sections) {
    const jpeg = await file.loadBytes();
    for (const page of pages) pageReferences.push(writePage(pdf, jpeg, page));
    yield* writer.takeChunks();
  }

  const pageTree = { Type: 'Pages', Kids: pageReferences, Count: pageReferences.length };
  writer.writeDictionary(pageTree, pageTreeReference);
  writer.writeTrailer({
    Root: writer.writeDictionary({ Type: 'Catalog', Pages: pageTreeReference }),
    Info: writer.writeDictionary({
      Title: encodePdfText(title),
      Producer: encodePdfText('Drawerful'),
    }),
  });
  yield* writer.takeChunks();
}
