import { isDeepStrictEqual } from 'node:util';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import type { DocumentRow } from '../documents/tables';
import { buildPdf, type DocumentPdf, isLightweightPdf, loadPdfSections } from '../pages/pdfExport';

/** How many documents after the current one are built while that one is written. */
const PREFETCH_COUNT = 3;

interface PrefetchResult {
  document: DocumentRow;
  pdf: DocumentPdf;
}

export interface PdfPrefetch {
  documentId: string;
  /** Returns undefined if no PDF was built, or if `currentDocument` has changed since. */
  findPdf(currentDocument: DocumentRow): Promise<DocumentPdf | undefined>;
}

async function buildLightweightPdf(
  dependencies: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<PrefetchResult | undefined> {
  const document = await loadVisibleDocument(dependencies.database, actor, documentId);
  const sections = await loadPdfSections(dependencies, document);
  if (!isLightweightPdf(sections)) return undefined;
  return { document, pdf: await buildPdf(dependencies, document.name, sections) };
}

function startPrefetch(dependencies: Dependencies, actor: Actor, documentId: string): PdfPrefetch {
  // After a failure, the PDF is built again in its turn, and that attempt reports the error.
  const pendingResult = buildLightweightPdf(dependencies, actor, documentId).catch(() => undefined);
  return {
    documentId,
    async findPdf(currentDocument) {
      const result = await pendingResult;
      return isDeepStrictEqual(result?.document, currentDocument) ? result?.pdf : undefined;
    },
  };
}

/**
 * Yields a prefetch for each of `documentIds`, in order. A prefetch writes no audit event and holds
 * only memory, so it can be abandoned. The caller checks access again before it uses a PDF.
 */
export function* prefetchPdfs(
  dependencies: Dependencies,
  actor: Actor,
  documentIds: string[],
): Generator<PdfPrefetch> {
  const prefetches: PdfPrefetch[] = [];
  for (const documentId of documentIds) {
    prefetches.push(startPrefetch(dependencies, actor, documentId));
    if (prefetches.length > PREFETCH_COUNT) yield* prefetches.splice(0, 1);
  }
  yield* prefetches;
}
