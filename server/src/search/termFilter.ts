import { type SQL, sql } from 'drizzle-orm';
import { buildIndexedTerms, searchDocuments } from './tables';
import { formatCondition, type TermQuery } from './termQuery';

/** Returns the placeholder values of `buildTermFilter` and `buildLookupFilter`. */
export function getTermValues({ filter, lookup, textTerms }: TermQuery): Record<string, unknown> {
  const anyTextTerm = formatCondition(textTerms.map((term) => [term]));
  return { filter, lookup, textTerms, anyTextTerm };
}

/** Returns the condition that the GIN index serves. It selects a superset of the matches. */
export function buildLookupFilter(): SQL {
  const lookup = sql`${sql.placeholder('lookup')}::tsquery`;
  // The subquery hides the terms from the planner. Given them, it overestimates the matches of a
  // long list of alternatives and chooses a sequential scan.
  return sql`${buildIndexedTerms(searchDocuments)} @@ (select ${lookup})`;
}

/**
 * Returns the exact condition of a `TermQuery` on a row of `search_documents`. It calls the function
 * behind `@@`, which no index serves, so it cannot change the chosen plan.
 */
export function buildTermFilter(hasTextTerms: boolean): SQL {
  const { terms, textTerms, overflowTerms } = searchDocuments;
  const filter = sql`${sql.placeholder('filter')}::tsquery`;
  if (!hasTextTerms) return sql`ts_match_vq(${terms}, ${filter})`;

  const indexedTerms = buildIndexedTerms(searchDocuments);
  const matchingOverflowTerms = sql`array_to_tsvector(array(
    select term from unnest(${sql.placeholder('textTerms')}::text[]) as term
    where term = any(${overflowTerms})))`;
  // Concatenating a row's vectors costs far more than a match, so rows without a page hit skip it.
  return sql`case
    when ${overflowTerms} is not null
      then ts_match_vq(${indexedTerms} || ${matchingOverflowTerms}, ${filter})
    when ts_match_vq(${textTerms}, ${sql.placeholder('anyTextTerm')}::tsquery)
      then ts_match_vq(${indexedTerms}, ${filter})
    else false end`;
}
