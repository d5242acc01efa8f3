import { and, count, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor, Transaction } from '../db/types';
import { documents, type DocumentRow } from '../documents/tables';
import { buildCurrentPageFilter, FILE_PAGE_JOIN } from '../pages/queries';
import { filePages, pages } from '../pages/tables';
import { screenDocument } from '../screening/screenDocument';
import { indexDocumentText } from '../search/textIndexing';
import type { BusinessKeys } from '../storage/keyStore';
import { loadDocumentTexts } from './pageText';

/** Indexing covers all of a document's pages, so doing it after each page would be quadratic. */
const MAX_INDEX_UPDATE_COUNT = 25;

function buildFileDocumentFilter(executor: QueryExecutor): SQL {
  const isFilePage = eq(pages.fileId, sql.placeholder('fileId'));
  return inArray(
    documents.id,
    executor.select({ id: pages.documentId }).from(pages).where(isFilePage),
  );
}

const getLockQuery = memoizePreparedQuery((executor) =>
  executor
    .select()
    .from(documents)
    .where(buildFileDocumentFilter(executor))
    .orderBy(documents.id)
    .for('update'),
);

const getDocumentCountQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ documentCount: count() })
    .from(documents)
    .where(buildFileDocumentFilter(executor)),
);

const getPendingCountQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ pageCount: count() })
    .from(pages)
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .where(
      and(buildCurrentPageFilter(sql.placeholder('documentId')), isNull(filePages.textSource)),
    ),
);

const getMarkReadQuery = memoizePreparedQuery((executor) =>
  executor
    .update(documents)
    .set({ reading: 'done' })
    .where(eq(documents.id, sql.placeholder('documentId'))),
);

/**
 * Locks and returns the documents that have a row for a page of the file. Removed pages count,
 * because a concurrent transaction may be restoring one.
 */
export async function lockFileDocuments(
  transaction: Transaction,
  fileId: string,
): Promise<DocumentRow[]> {
  const lockedDocuments = await getLockQuery(transaction).execute({ fileId });
  // A split or merge that committed during the wait for a lock is not in that statement's snapshot.
  const [current] = await getDocumentCountQuery(transaction).execute({ fileId });
  const isComplete = current?.documentCount === lockedDocuments.length;
  return isComplete ? lockedDocuments : lockFileDocuments(transaction, fileId);
}

async function countPendingPages(transaction: Transaction, documentId: string): Promise<number> {
  const [pending] = await getPendingCountQuery(transaction).execute({ documentId });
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

  if (document.holdReason === 'unread') {
    const pageTexts = await loadDocumentTexts(transaction, keys, document.id);
    await screenDocument(transaction, document, pageTexts, now);
  }
  await getMarkReadQuery(transaction).execute({ documentId: document.id });
}
