import type { Actor } from '../access/actor';
import type { Dependencies } from '../dependencies';
import { type DocumentPdf, shareVisibleDocumentPdf } from '../pages/pdfExport';
import type { PathAllocator } from './archivePaths';
import type { ExportResult } from './indexCsv';
import type { LocatedDocument } from './queries';
import type { ZipEntry } from './zipWriter';

/** Yields the chunks of `content`. On a read error, calls `onError` and ends normally. */
async function* readUntilError(
  content: AsyncIterable<Uint8Array>,
  onError: (error: unknown) => void,
): AsyncGenerator<Uint8Array> {
  try {
    yield* content;
  } catch (error) {
    onError(error);
  }
}

/**
 * Yields the document's ZIP entry, if it has one, and returns the result. A document that cannot be
 * read is reported in the result, so that it does not stop the export of the others.
 */
export async function* generateDocumentEntry(
  dependencies: Dependencies,
  actor: Actor,
  locatedDocument: LocatedDocument,
  pathAllocator: PathAllocator,
  prefetchedPdf: DocumentPdf | undefined,
): AsyncGenerator<ZipEntry, ExportResult> {
  const { document } = locatedDocument;
  if (document.pageCount === 0) return { problem: 'noPages' };

  function logFailure(error: unknown): void {
    dependencies.logger.error({ err: error, documentId: document.id }, 'Document export failed');
  }

  const pdf = await shareVisibleDocumentPdf(dependencies, actor, document, prefetchedPdf).catch(
    logFailure,
  );
  if (!pdf) return { problem: 'assemblyFailed' };

  const path = pathAllocator.allocatePath(locatedDocument, document.name);
  let readError: unknown;
  try {
    const content = readUntilError(pdf.content, (error) => (readError = error));
    // A PDF's streams are already compressed.
    yield { path, content, isCompressed: false };
  } finally {
    pdf.content.destroy();
  }
  if (readError) {
    logFailure(readError);
    return { path, problem: 'readFailed' };
  }
  const isUploadComplete = document.status === 'filed' || document.status === 'basket';
  return { path, problem: isUploadComplete ? undefined : 'incompleteUpload' };
}
