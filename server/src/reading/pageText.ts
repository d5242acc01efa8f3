import { and, inArray, isNull } from 'drizzle-orm';
import type { QueryExecutor } from '../db/types';
import { FILE_PAGE_JOIN } from '../pages/queries';
import { filePages, pages } from '../pages/tables';
import type { BusinessKeys } from '../storage/keyStore';
import { decryptPageText, type FilePageId } from './pageCipher';
import type { PageContent } from './types';

export interface PageText {
  /** The page's index in its document. */
  index: number;
  /** Empty or partial while `source` is null. */
  text: string;
  /** Null while the page is pending. */
  source: PageContent['source'] | null;
  confidence: number;
}

export interface EncryptedPageText extends FilePageId, Omit<PageText, 'text'> {
  documentId: string;
  encryptedText: Buffer | null;
}

/** Returns the documents' current pages in position order, to be decrypted as they are needed. */
export async function listEncryptedTexts(
  executor: QueryExecutor,
  documentIds: string[],
): Promise<EncryptedPageText[]> {
  return executor
    .select({
      documentId: pages.documentId,
      index: pages.index,
      fileId: pages.fileId,
      filePageIndex: pages.filePageIndex,
      source: filePages.textSource,
      confidence: filePages.textConfidence,
      encryptedText: filePages.encryptedText,
    })
    .from(pages)
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(and(inArray(pages.documentId, documentIds), isNull(pages.removedAt)))
    .orderBy(pages.documentId, pages.position);
}

/** Returns one entry for each current page, in position order. The caller authorizes. */
export async function loadDocumentTexts(
  executor: QueryExecutor,
  keys: BusinessKeys,
  documentId: string,
): Promise<PageText[]> {
  const rows = await listEncryptedTexts(executor, [documentId]);
  return rows.map((row) => {
    const { index, source, confidence } = row;
    const text = decryptPageText(keys, row);
    // Screening would take empty text with its stored confidence for a blank page, and release it.
    if (text === undefined) return { index, text: '', source: 'unreadable', confidence: 0 };
    return { index, text, source, confidence };
  });
}
