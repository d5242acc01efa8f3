import { type SQL, sql } from 'drizzle-orm';
import { buildIndexedTerms, searchDocuments } from './tables';
import { formatCondition, type TermQuery } from './termQuery';

/**
 * Returns the exact condition of `termQuery` on a row of `search_documents`. It calls the function
 * behind `@@`, which no index serves, so it cannot change the chosen plan.
 */
export function buildTermFilter(termQuery: TermQuery): SQL {
  const { terms, textTerms, overflowTerms } = searchDocuments;
  const filter = sql`${termQuery.filter}::tsquery`;
  if (termQuery.textTerms.length === 0) return sql`ts_match_vq(${terms}, ${filter})`;

  const indexedTerms = buildIndexedTerms(searchDocuments);
  const matchingOverflowTerms = sql`array_to_tsvector(array(
    select term from unnest(${sql.param(termQuery.textTerms)}::text[]) as term
    where term = any(${overflowTerms})))`;
  // Concatenating a row's vectors costs far more than a match, so rows without a page hit skip it.
  const anyTextTerm = formatCondition(termQuery.textTerms.map((term) => [term]));
  return sql`case
    when ${overflowTerms} is not null
      then ts_match_vq(${indexedTerms} || ${matchingOverflowTerms}, ${filter})
    when ts_match_vq(${textTerms}, ${anyTextTerm}::tsquery)
      then ts_match_vq(${indexedTerms}, ${filter})
    else false end`;
}
