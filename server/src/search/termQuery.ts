import { getBusinessTerm, getFolderTerm } from './indexing';
import type { TermCondition } from './nameTerms';
import { OVERFLOW_TERM } from './textTerms';

/** The cost of a GIN lookup is quadratic in its terms. Further words are checked row by row. */
const MAX_LOOKUP_CLAUSE_COUNT = 12;

/** How one query word can match a document. */
export interface WordCriterion {
  nameCondition: TermCondition;
  /** A condition on hashed terms. */
  textCondition: TermCondition;
  /** The visible folders whose name contains the word. */
  folderIds: string[];
}

export interface SearchScope {
  businessId: string;
  /** A folder's id or `BASKET_FILTER`. */
  folderId?: string;
}

/** A query in PostgreSQL's `tsquery` syntax, in two forms. */
export interface TermQuery {
  /** Selects exactly the matching rows, in any business. */
  filter: string;
  /** Selects a superset of one business's matching rows, for the GIN index. */
  lookup: string;
  /** The hashed terms in `filter`. If there are any, every matching row has one of them. */
  textTerms: string[];
}

/** Terms need no escaping: neither tokens nor hashes contain a quote or backslash. */
export function formatCondition(condition: TermCondition): string {
  const alternatives = condition.map((terms) => terms.map((term) => `'${term}'`).join(' & '));
  return `(${alternatives.join(' | ')})`;
}

/**
 * Every word must match the document or its folder's name, and at least one must match the document.
 * "acme insurance" finds "Acme certificate" in Insurance; "insurance" does not.
 */
function buildClauses(
  criteria: WordCriterion[],
  getCondition: (criterion: WordCriterion) => TermCondition,
): string[] {
  const conditions = criteria.map((criterion) => [
    ...getCondition(criterion),
    ...criterion.folderIds.map((folderId) => [getFolderTerm(folderId)]),
  ]);
  if (criteria.every(({ folderIds }) => folderIds.length > 0)) {
    conditions.push(criteria.flatMap(getCondition));
  }
  return conditions.map(formatCondition);
}

function formatLookup(clauses: string[]): string {
  return clauses.slice(0, MAX_LOOKUP_CLAUSE_COUNT).join(' & ');
}

function applyScope({ businessId, folderId }: SearchScope, query: TermQuery): TermQuery {
  const folderClauses = folderId ? [`'${getFolderTerm(folderId)}'`] : [];
  return {
    filter: [...folderClauses, query.filter].join(' & '),
    lookup: [`'${getBusinessTerm(businessId)}'`, ...folderClauses, query.lookup].join(' & '),
    textTerms: query.textTerms,
  };
}

/** Selects the documents that match without their page text. */
export function buildNameQuery(scope: SearchScope, criteria: WordCriterion[]): TermQuery {
  const clauses = buildClauses(criteria, ({ nameCondition }) => nameCondition);
  return applyScope(scope, {
    filter: clauses.join(' & '),
    lookup: formatLookup(clauses),
    textTerms: [],
  });
}

/** Selects the documents that match with their page text and that `buildNameQuery` omits. */
export function buildTextQuery(scope: SearchScope, criteria: WordCriterion[]): TermQuery {
  const clauses = buildClauses(criteria, ({ nameCondition, textCondition }) => [
    ...nameCondition,
    ...textCondition,
  ]);
  const textConditions = criteria.flatMap(({ textCondition }) => textCondition);
  // Without this clause the lookup would also fetch every name hit.
  const anyTextClause = formatCondition(textConditions);
  const lookup = formatLookup([...clauses, anyTextClause]);
  return applyScope(scope, {
    filter: `${clauses.join(' & ')} & !(${buildNameQuery(scope, criteria).filter})`,
    lookup: `('${OVERFLOW_TERM}' | ${lookup})`,
    textTerms: textConditions.flat(),
  });
}
