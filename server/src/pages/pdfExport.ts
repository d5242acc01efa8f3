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
import type { PdfSection } from './decoder/types';
import { createSourceFile, getOriginalLocation } from './originals';
import { listExportSources, type ExportSource } from './queries';
import type { FileRow } from './tables';

/** An original up to this size is decrypted whole, so damage fails before the response starts. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface DocumentPdf {
  content: Readable;
  byteCount: number;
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

/** Returns the PDF of a document's current pages. The caller authorizes and audits. */
export async function buildDocumentPdf(
  { database, keyStore, fileStore, decoder }: Dependencies,
  document: DocumentRow,
): Promise<DocumentPdf> {
  const keys = await keyStore.getBusinessKeys(document.businessId);
  const sections = groupIntoSections(keys, await listExportSources(database, document.id));
  const [firstSection] = sections;
  if (!firstSection) {
    throw new ApiError('page_not_found', { message: 'This paper has no pages yet.' });
  }

  // The original bytes keep signatures and fillable forms valid.
  if (sections.length === 1 && (firstSection.file.needsPassword || isUneditedPdf(firstSection))) {
    const content = await openOriginal(fileStore, firstSection.file);
    return { content, byteCount: firstSection.file.byteCount };
  }

  const pdf = await decoder.assemblePdf(
    document.name,
    sections.map(({ file, pages }) => ({ file: createSourceFile(fileStore, file), pages })),
  );
  return { content: Readable.from([pdf]), byteCount: pdf.length };
}

/** Returns a document's PDF and writes a "share" event. */
export async function shareDocumentPdf(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<DocumentPdf & { fileName: string }> {
  const { database, clock } = dependencies;
  const document = await loadVisibleDocument(database, actor, documentId);
  const pdf = await buildDocumentPdf(dependencies, document);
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
  return { ...pdf, fileName: buildFileName(document.name, 'pdf') };
}
