import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { buildCurrentPageFilter, FILE_PAGE_JOIN } from '../pages/queries';
import { filePages, pages } from '../pages/tables';
import { decryptPageText, type FilePageId } from '../reading/pageCipher';
import type { BusinessKeys } from '../storage/keyStore';
import { buildTermVector } from './indexing';
import { searchDocuments, searchPages } from './tables';
import { buildTextTokens, hashToken, MAX_VECTOR_TERM_COUNT, OVERFLOW_TERM } from './textTerms';
import { TOKENIZER_VERSION } from './tokenizer';

/** Hashing is synchronous, so this bounds the time for which it blocks requests. */
const PAGE_BATCH_SIZE = 5;

const SEARCH_PAGE_JOIN = and(
  eq(searchPages.fileId, pages.fileId),
  eq(searchPages.filePageIndex, pages.filePageIndex),
);

interface UnindexedPage extends FilePageId {
  textSource: string | null;
  encryptedText: Buffer | null;
}

const CURRENT_PAGE_FILTER = buildCurrentPageFilter(sql.placeholder('documentId'));

/** Selects the current pages that have text and a missing or outdated index row. */
const getUnindexedPagesQuery = memoizePreparedQuery((executor, keyVersion: number) => {
  const isOutdated = sql`(${searchPages.textSource}, ${searchPages.keyVersion}, ${searchPages.tokenizerVersion})
    is distinct from (${filePages.textSource}, ${keyVersion}, ${TOKENIZER_VERSION})`;
  return executor
    .select({
      fileId: pages.fileId,
      filePageIndex: pages.filePageIndex,
      textSource: filePages.textSource,
      encryptedText: filePages.encryptedText,
    })
    .from(pages)
    .innerJoin(filePages, FILE_PAGE_JOIN)
    .leftJoin(searchPages, SEARCH_PAGE_JOIN)
    .where(and(CURRENT_PAGE_FILTER, isNotNull(filePages.encryptedText), isOutdated));
});

/** Creates or replaces the index rows of the pages in `batch`. A damaged page keeps its row. */
export async function indexPages(
  executor: QueryExecutor,
  keys: BusinessKeys,
  batch: UnindexedPage[],
): Promise<void> {
  const versions = { keyVersion: keys.version, tokenizerVersion: TOKENIZER_VERSION };
  const rows = batch.flatMap((page) => {
    const text = decryptPageText(keys, page);
    if (text === undefined) return [];
    const tokens = [...buildTextTokens(text)];
    const terms = tokens.slice(0, MAX_VECTOR_TERM_COUNT).map((token) => hashToken(keys, token));
    return {
      fileId: page.fileId,
      filePageIndex: page.filePageIndex,
      textSource: page.textSource,
      terms: buildTermVector(terms),
      ...versions,
    };
  });
  if (rows.length === 0) return;
  await executor
    .insert(searchPages)
    .values(rows)
    .onConflictDoUpdate({
      target: [searchPages.fileId, searchPages.filePageIndex],
      set: { terms: sql`excluded.terms`, textSource: sql`excluded.text_source`, ...versions },
    });
}

/** Sets the document's text terms to the union of its current pages' terms. */
const getMergeTermsQuery = memoizePreparedQuery((executor) => {
  const maxCount = sql`${MAX_VECTOR_TERM_COUNT}::integer`;
  const mergedTerms = sql`(
    select coalesce(array_agg(term), '{}') as page_terms
    from (
      select distinct unnest(tsvector_to_array(${searchPages.terms})) collate "C" as term
      from ${pages} join ${searchPages} on ${SEARCH_PAGE_JOIN}
      where ${CURRENT_PAGE_FILTER}
    ) as distinct_terms
  ) as merged`;
  return executor
    .update(searchDocuments)
    .set({
      textTerms: sql`array_to_tsvector(case when cardinality(page_terms) > ${maxCount}
        then array_append(page_terms[:${maxCount}], ${OVERFLOW_TERM}) else page_terms end)`,
      overflowTerms: sql`nullif(page_terms[${maxCount} + 1:], '{}')`,
    })
    .from(mergedTerms)
    .where(eq(searchDocuments.documentId, sql.placeholder('documentId')));
});

/**
 * Indexes the text that the document's current pages have so far. Call it with the document's row
 * locked, in every transaction that changes those pages or their text.
 */
export async function indexDocumentText(
  executor: QueryExecutor,
  keys: BusinessKeys,
  documentId: string,
): Promise<void> {
  const unindexedPages = await getUnindexedPagesQuery(executor, keys.version).execute({
    documentId,
  });
  for (let start = 0; start < unindexedPages.length; start += PAGE_BATCH_SIZE) {
    await indexPages(executor, keys, unindexedPages.slice(start, start + PAGE_BATCH_SIZE));
  }
  await getMergeTermsQuery(executor).execute({ documentId });
}
