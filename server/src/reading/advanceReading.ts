import { and, count, eq, inArray, isNull } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { documents, type DocumentRow } from '../documents/tables';
import { buildCurrentPageFilter, FILE_PAGE_JOIN } from '../pages/queries';
import { filePages, pages } from '../pages/tables';
import { screenDocument } from '../screening/screenDocument';
import { indexDocumentText } from '../search/textIndexing';
import type { BusinessKeys } from '../storage/keyStore';
import { loadDocumentTexts } from './pageText';

/** Indexing covers all of a document's pages, so doing it after each page would be quadratic. */
const MAX_INDEX_UPDATE_COUNT = 25;

/**
 * Locks and returns the documents that have a row for a page of the file. Removed pages count,
 * because a concurrent transaction may be restoring one.
 */
export async function lockFileDocuments(
  transaction: Transaction,
  fileId: string,
): Promise<DocumentRow[]> {
  const hasFilePage = inArray(
    documents.id,
    transaction.select({ id: pages.documentId }).from(pages).where(eq(pages.fileId, fileId)),
  );
  const lockedDocuments = await transaction
    .select()
    .from(documents)
    .where(hasFilePage)
    .orderBy(documents.id)
    .for('update');
  // A split or merge that committed during the wait for a lock is not in that statement's snapshot.
  const isComplete = (await transaction.$count(documents, hasFilePage)) === lockedDocuments.length;
  return isComplete ? lockedDocuments : lockFileDocuments(transaction, fileId);
}

async function countPendingPages(transaction: Transaction, documentId: string): Promise<number> {
  const [pending] = await transaction
    .select({ pageCount: count() })
    .from(pages)
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(and(buildCurrentPageFilter(documentId), isNull(filePages.textSource)));
  return pending?.pageCount ?? 0;
}

/** True after each page of a short document, at intervals in a long one, and after the last page. */
export async function isIndexUpdateDue(
  transaction: Transaction,
  document: DocumentRow,
): Promise<boolean> {
  const pageInterval = Math.ceil(document.pageCount / MAX_INDEX_UPDATE_COUNT);
  return (
    pageInterval <= 1 || (await countPendingPages(transaction, document.id)) % pageInterval === 0
  );
}

/**
 * Indexes the text that a document's current pages have so far. If no page is pending, it also
 * screens the document and marks it as read. The transaction must hold the document's row lock.
 */
export async function advanceReading(
  transaction: Transaction,
  keys: BusinessKeys,
  document: DocumentRow,
  now: Date,
): Promise<void> {
  await indexDocumentText(transaction, keys, document.id);
  if ((await countPendingPages(transaction, document.id)) > 0) return;

  const pageTexts = await loadDocumentTexts(transaction, keys, document.id);
  await screenDocument(transaction, document, pageTexts, now);
  await transaction.update(documents).set({ reading: 'done' }).where(eq(documents.id, document.id));
}
