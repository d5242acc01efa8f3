import type { PageMatch } from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { decryptPageText } from '../reading/pageCipher';
import type { BusinessKeys } from '../storage/keyStore';
import { buildSnippet } from './snippet';
import { formatCondition } from './termQuery';
import { buildTextCondition, hashCondition } from './textTerms';
import { compactText, compactToken, joinParts, type Word } from './tokenizer';

interface WordMatcher {
  token: string;
  /** The plaintext tokens to highlight. */
  textTokens: string[];
  /** A `tsquery` that selects the pages with the word. */
  pageQuery: string;
}

interface PageRequest {
  documentId: string;
  /** In order of preference. */
  pageQueries: string[];
}

function buildMatcher(keys: BusinessKeys, word: Word): WordMatcher {
  const condition = buildTextCondition(word);
  return {
    token: joinParts(word.parts),
    textTokens: condition.flat(),
    pageQuery: formatCondition(hashCondition(keys, condition)),
  };
}

/** Sorts the words that `name` does not already show first, and then longer words first. */
function rankMatchers(matchers: WordMatcher[], name: string): WordMatcher[] {
  const compactName = compactText(name);
  const getScore = ({ token }: WordMatcher): number =>
    compactName.includes(compactToken(token)) ? 0 : token.length;
  return matchers.toSorted((left, right) => getScore(right) - getScore(left));
}

/** Prefers a page with every word, and otherwise a page with the best-ranked word. */
function listPageQueries(rankedMatchers: WordMatcher[]): string[] {
  const wordQueries = rankedMatchers.map(({ pageQuery }) => pageQuery);
  return [...new Set([wordQueries.join(' & '), ...wordQueries])];
}

/** Selects each document's first page for its first query that matches. Later pages are not read. */
const getMatchingPagesQuery = memoizePreparedQuery((executor) =>
  executor.select({
    documentId: sql<string>`request."documentId"`,
    pageIndex: sql<number>`page.index`,
    pageNumber: sql<number>`page.number`,
    fileId: sql<string>`page.file_id`,
    filePageIndex: sql<number>`page.file_page_index`,
    encryptedText: sql<Buffer>`(select encrypted_text from file_pages
      where file_id = page.file_id and index = page.file_page_index)`,
  }).from(sql`
    json_to_recordset(${sql.placeholder('requests')})
      as request("documentId" uuid, "pageQueries" tsquery[])
    cross join lateral (
      select first_page.*
      from unnest(request."pageQueries") with ordinality as candidate(query, rank)
      cross join lateral (
        select * from (
          select index, position, file_id, file_page_index,
            row_number() over (order by position)::integer as number
          from pages
          where document_id = request."documentId" and removed_at is null
        ) as current_page
        where (select overflow_terms is not null or text_terms @@ candidate.query
            from search_documents where document_id = request."documentId")
          and (select terms @@ candidate.query from search_pages
            where file_id = current_page.file_id and file_page_index = current_page.file_page_index)
        order by position
        limit 1
      ) as first_page
      order by candidate.rank
      limit 1
    ) as page`),
);

/** Returns page matches by document id, decrypting one page per document. The caller authorizes. */
export async function findPageMatches(
  executor: QueryExecutor,
  keys: BusinessKeys,
  documents: Pick<DocumentRow, 'id' | 'name'>[],
  words: Word[],
): Promise<Map<string, PageMatch>> {
  const matches = new Map<string, PageMatch>();
  if (documents.length === 0) return matches;

  const matchers = words.map((word) => buildMatcher(keys, word));
  const matchersById = new Map(documents.map(({ id, name }) => [id, rankMatchers(matchers, name)]));
  const requests: PageRequest[] = Array.from(matchersById, ([documentId, rankedMatchers]) => ({
    documentId,
    pageQueries: listPageQueries(rankedMatchers),
  }));
  const pages = await getMatchingPagesQuery(executor).execute({
    requests: JSON.stringify(requests),
  });
  for (const page of pages) {
    const { documentId, pageIndex, pageNumber } = page;
    const tokensByWord = (matchersById.get(documentId) ?? []).map(({ textTokens }) => textTokens);
    const snippet = buildSnippet(decryptPageText(keys, page) ?? '', tokensByWord);
    if (snippet) matches.set(documentId, { pageIndex, pageNumber, ...snippet });
  }
  return matches;
}
