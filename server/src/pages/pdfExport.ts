import { Readable } from 'node:stream';
import { buildFileName } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import type { DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { decryptWordLayout } from '../reading/pageCipher';
import type { FileStore } from '../storage/fileStore';
import type { BusinessKeys } from '../storage/keyStore';
import type { SourceFile } from './decoder';
import type { PdfSection } from './decoder/types';
import { createSourceFile, getOriginalLocation } from './originals';
import { listExportSources, type ExportSource } from './queries';
import type { FileRow } from './tables';

/** Files up to this total size are decrypted whole, so damage fails before the response starts. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;
/** The markers of a larger JPEG are parsed in a worker, so that they cannot delay other requests. */
const MAX_SCAN_BYTES = 8 * 1024 * 1024;

export interface DocumentPdf {
  content: Readable;
  /** Undefined if the PDF is generated while it is sent. */
  byteCount?: number;
}

function groupIntoSections(keys: BusinessKeys, sources: ExportSource[]): PdfSection<FileRow>[] {
  const sections: PdfSection<FileRow>[] = [];
  for (const { file, filePageIndex, rotation, encryptedWordLayout } of sources) {
    const wordLayout = decryptWordLayout(keys, {
      fileId: file.id,
      filePageIndex,
      encryptedWordLayout,
    });
    const page = { pageIndex: filePageIndex, rotation, wordLayout };
    const lastSection = sections.at(-1);
    if (lastSection?.file.id === file.id) lastSection.pages.push(page);
    else sections.push({ file, pages: [page] });
  }
  return sections;
}

function isUneditedPdf({ file, pages }: PdfSection<FileRow>): boolean {
  return (
    file.mediaType === 'application/pdf' &&
    pages.length === file.pageCount &&
    pages.every((page, position) => page.pageIndex === position && page.rotation === 0)
  );
}

async function openOriginal(fileStore: FileStore, file: FileRow): Promise<Readable> {
  const location = getOriginalLocation(file);
  if (file.byteCount > MAX_BUFFERED_BYTES) return fileStore.openFile(location);
  return Readable.from([await fileStore.readFile(location)]);
}

function countSectionBytes(sections: PdfSection<{ byteCount: number }>[]): number {
  return sections.reduce((total, { file }) => total + file.byteCount, 0);
}

function isScan({ file }: PdfSection<FileRow>): boolean {
  return file.mediaType === 'image/jpeg' && file.byteCount <= MAX_SCAN_BYTES;
}

/** JPEGs are copied into a PDF without decoding, so they need no decoder process. */
async function buildScanPdf(
  title: string,
  sections: PdfSection<SourceFile>[],
): Promise<DocumentPdf> {
  // Imported on first use, so that an idle server does not hold it.
  const { generateScanPdf } = await import('./scanPdf/generateScanPdf');
  const generator = generateScanPdf(title, sections);
  if (countSectionBytes(sections) > MAX_BUFFERED_BYTES)
    return { content: Readable.from(generator) };

  const chunks: Uint8Array[] = [];
  for await (const chunk of generator) chunks.push(chunk);
  const byteCount = chunks.reduce((total, chunk) => total + chunk.length, 0);
  return { content: Readable.from(chunks), byteCount };
}

/** Returns the file that is sent as it is, which keeps signatures and fillable forms valid. */
function findWholeOriginal([section, ...otherSections]: PdfSection<FileRow>[]):
  FileRow | undefined {
  if (!section || otherSections.length > 0) return undefined;
  return section.file.needsPassword || isUneditedPdf(section) ? section.file : undefined;
}

/** Returns the current pages of `document`, grouped by file. Throws if it has none. */
export async function loadPdfSections(
  { database, keyStore }: Dependencies,
  document: DocumentRow,
): Promise<PdfSection<FileRow>[]> {
  const sources = await listExportSources(database, document.id);
  if (sources.length === 0) {
    throw new ApiError('page_not_found', { message: 'This paper has no pages yet.' });
  }
  return groupIntoSections(await keyStore.getBusinessKeys(document.businessId), sources);
}

/** True if `buildPdf` takes little memory, starts no process and leaves no file open. */
export function isLightweightPdf(sections: PdfSection<FileRow>[]): boolean {
  return (
    countSectionBytes(sections) <= MAX_BUFFERED_BYTES &&
    (findWholeOriginal(sections) !== undefined || sections.every(isScan))
  );
}

/** The caller authorizes and audits. */
export async function buildPdf(
  { fileStore, decoder }: Dependencies,
  title: string,
  sections: PdfSection<FileRow>[],
): Promise<DocumentPdf> {
  const original = findWholeOriginal(sections);
  if (original) {
    return { content: await openOriginal(fileStore, original), byteCount: original.byteCount };
  }

  const sourceSections = sections.map(({ file, pages }) => ({
    file: createSourceFile(fileStore, file),
    pages,
  }));
  if (sections.every(isScan)) return buildScanPdf(title, sourceSections);

  const pdf = await decoder.assemblePdf(title, sourceSections);
  return { content: Readable.from([pdf]), byteCount: pdf.length };
}

/**
 * Returns the PDF of a `document` that `actor` may see, and writes a "share" event. The PDF is
 * built unless `prebuiltPdf` is given.
 */
export async function shareVisibleDocumentPdf(
  dependencies: Dependencies,
  actor: Actor,
  document: DocumentRow,
  prebuiltPdf?: DocumentPdf,
): Promise<DocumentPdf> {
  const { database, clock } = dependencies;
  const pdf =
    prebuiltPdf ??
    (await buildPdf(dependencies, document.name, await loadPdfSections(dependencies, document)));
  try {
    await recordAuditEvent(database, {
      actor,
      action: 'share',
      subjectType: 'document',
      subjectId: document.id,
      at: clock.now(),
    });
  } catch (error) {
    pdf.content.destroy();
    throw error;
  }
  return pdf;
}

/** Returns a document's PDF and writes a "share" event. */
export async function shareDocumentPdf(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<DocumentPdf & { fileName: string }> {
  const document = await loadVisibleDocument(dependencies.database, actor, documentId);
  const pdf = await shareVisibleDocumentPdf(dependencies, actor, document);
  return { ...pdf, fileName: buildFileName(document.name, 'pdf') };
}
