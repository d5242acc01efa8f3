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

/** A condition on a row's page terms. Every clause is in PostgreSQL's `tsquery` syntax. */
interface TextFilter {
  /** Holds if the page text has at least one query word. */
  anyTextClause: string;
  /** For each query word, the name clause or the text clause at its index must hold. */
  nameClauses: string[];
  textClauses: string[];
  /** The hashed terms in `textClauses`. */
  textTerms: string[];
}

/** A row matches if it satisfies `nameFilter` and, if there is one, `textFilter`. */
export interface TermQuery {
  /** A `tsquery` on the row's name and folder terms. */
  nameFilter: string;
  textFilter?: TextFilter;
  /** A `tsquery` for the GIN index, which selects a superset of one business's matching rows. */
  lookup: string;
}

/** Terms need no escaping: neither tokens nor hashes contain a quote or backslash. */
export function formatCondition(condition: TermCondition): string {
  const alternatives = condition.map((terms) => terms.map((term) => `'${term}'`).join(' & '));
  return `(${alternatives.join(' | ')})`;
}

function buildNameOrFolderCondition({ nameCondition, folderIds }: WordCriterion): TermCondition {
  return [...nameCondition, ...folderIds.map((folderId) => [getFolderTerm(folderId)])];
}

/**
 * Every word must match the document or its folder's name, and at least one must match the document.
 * "acme insurance" finds "Acme certificate" in Insurance; "insurance" does not.
 */
function buildNameHitClauses(criteria: WordCriterion[]): string[] {
  const conditions = criteria.map(buildNameOrFolderCondition);
  if (criteria.every(({ folderIds }) => folderIds.length > 0)) {
    conditions.push(criteria.flatMap(({ nameCondition }) => nameCondition));
  }
  return conditions.map(formatCondition);
}

function formatLookup(clauses: string[]): string {
  return clauses.slice(0, MAX_LOOKUP_CLAUSE_COUNT).join(' & ');
}

function applyScope({ businessId, folderId }: SearchScope, query: TermQuery): TermQuery {
  const folderClauses = folderId ? [`'${getFolderTerm(folderId)}'`] : [];
  return {
    ...query,
    nameFilter: [...folderClauses, query.nameFilter].join(' & '),
    lookup: [`'${getBusinessTerm(businessId)}'`, ...folderClauses, query.lookup].join(' & '),
  };
}

/** Selects the documents that match without their page text. */
export function buildNameQuery(scope: SearchScope, criteria: WordCriterion[]): TermQuery {
  const clauses = buildNameHitClauses(criteria);
  return applyScope(scope, { nameFilter: clauses.join(' & '), lookup: formatLookup(clauses) });
}

/** Selects the documents that match with their page text and that `buildNameQuery` omits. */
export function buildTextQuery(scope: SearchScope, criteria: WordCriterion[]): TermQuery {
  const wordClauses = criteria.map((criterion) =>
    formatCondition([...buildNameOrFolderCondition(criterion), ...criterion.textCondition]),
  );
  const textConditions = criteria.map(({ textCondition }) => textCondition);
  const anyTextClause = formatCondition(textConditions.flat());
  return applyScope(scope, {
    nameFilter: `!(${buildNameHitClauses(criteria).join(' & ')})`,
    textFilter: {
      anyTextClause,
      nameClauses: criteria.map(buildNameOrFolderCondition).map(formatCondition),
      textClauses: textConditions.map(formatCondition),
      textTerms: textConditions.flat(2),
    },
    // Without `anyTextClause` the lookup would also fetch every name hit.
    lookup: `('${OVERFLOW_TERM}' | ${formatLookup([...wordClauses, anyTextClause])})`,
  });
}
