import { type SQL, sql } from 'drizzle-orm';
import { buildIndexedTerms, searchDocuments } from './tables';
import type { TermQuery } from './termQuery';

/** Returns the placeholder values of `buildTermFilter` and `buildLookupFilter`. */
export function getTermValues({
  nameFilter,
  textFilter,
  lookup,
}: TermQuery): Record<string, unknown> {
  return { nameFilter, ...textFilter, lookup };
}

/** Returns the condition that the GIN index serves. It selects a superset of the matches. */
export function buildLookupFilter(): SQL {
  const lookup = sql`${sql.placeholder('lookup')}::tsquery`;
  // The subquery hides the terms from the planner. Given them, it overestimates the matches of a
  // long list of alternatives and chooses a sequential scan.
  return sql`${buildIndexedTerms(searchDocuments)} @@ (select ${lookup})`;
}

/** Returns a row's page terms, with those of its overflow terms that the query names. */
function buildTextVector(): SQL {
  const { textTerms, overflowTerms } = searchDocuments;
  return sql`case when ${overflowTerms} is null then ${textTerms}
    else ${textTerms} || array_to_tsvector(array(
      select term from unnest(${sql.placeholder('textTerms')}::text[]) as term
      where term = any(${overflowTerms})))
    end`;
}

/**
 * Returns the exact condition of a `TermQuery` on a row of `search_documents`. It calls the function
 * behind `@@`, which no index serves, so it cannot change the chosen plan.
 */
export function buildTermFilter(hasTextFilter: boolean): SQL {
  const { terms } = searchDocuments;
  const nameFilter = sql`ts_match_vq(${terms}, ${sql.placeholder('nameFilter')}::tsquery)`;
  if (!hasTextFilter) return nameFilter;

  // The two vectors are matched separately, because concatenating them costs ten times as much.
  // Name conditions come last, since a typo-tolerant one has dozens of terms.
  const textVector = buildTextVector();
  const unmatchedWords = sql`
    select from unnest(
      ${sql.placeholder('nameClauses')}::tsquery[], ${sql.placeholder('textClauses')}::tsquery[]
    ) as word(name_clause, text_clause)
    where not (ts_match_vq(${textVector}, text_clause) or ts_match_vq(${terms}, name_clause))`;
  return sql`case when ts_match_vq(${textVector}, ${sql.placeholder('anyTextClause')}::tsquery)
    then not exists (${unmatchedWords}) and ${nameFilter}
    else false end`;
}
