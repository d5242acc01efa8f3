import { getBusinessTerm, getFolderTerm } from './indexing';
import type { TermCondition } from './nameTerms';

/** The cost of a GIN lookup is quadratic in its terms. Further words are checked row by row. */
const MAX_LOOKUP_CLAUSE_COUNT = 12;

/** How one query word can match a document. */
export interface WordCriterion {
  nameCondition: TermCondition;
  /** The visible folders whose name contains the word. */
  folderIds: string[];
}

/** A query in PostgreSQL's `tsquery` syntax, in two forms. */
export interface TermQuery {
  /** Selects exactly the matching rows, in any business. */
  filter: string;
  /** Selects a superset of one business's matching rows, for the GIN index. */
  lookup: string;
}

/** Terms need no escaping: the tokenizer emits no quote or backslash. */
function formatCondition(condition: TermCondition): string {
  const alternatives = condition.map((terms) => terms.map((term) => `'${term}'`).join(' & '));
  return `(${alternatives.join(' | ')})`;
}

/**
 * Every word must match the document's name or its folder's name, and at least one must match the
 * document's name. "acme insurance" finds "Acme certificate" in Insurance; "insurance" does not.
 */
export function buildTermQuery(businessId: string, criteria: WordCriterion[]): TermQuery {
  const conditions = criteria.map(({ nameCondition, folderIds }) => [
    ...nameCondition,
    ...folderIds.map((folderId) => [getFolderTerm(folderId)]),
  ]);
  if (criteria.every(({ folderIds }) => folderIds.length > 0)) {
    conditions.push(criteria.flatMap(({ nameCondition }) => nameCondition));
  }

  const clauses = conditions.map(formatCondition);
  const businessClause = formatCondition([[getBusinessTerm(businessId)]]);
  return {
    filter: clauses.join(' & '),
    lookup: [businessClause, ...clauses.slice(0, MAX_LOOKUP_CLAUSE_COUNT)].join(' & '),
  };
}
