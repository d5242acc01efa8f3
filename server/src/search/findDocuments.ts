import type { SearchQuery } from '@drawerful/contract';
import { and, count, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import type { QueryExecutor } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import { buildTypeFilters } from '../documents/typeFilters';
import { buildIndexedTerms, searchDocuments } from './tables';
import { buildTermFilter } from './termFilter';
import type { TermQuery } from './termQuery';

/*
 * There are two plans for "the newest matches", and both give the same rows:
 *   scan    reads index rows newest first until the page is full; fast when matches are frequent
 *   lookup  fetches every match through the GIN index and sorts; fast when matches are rare
 * PostgreSQL's statistics are not per business, so the plan is chosen here, from a sample.
 */

export const SAMPLE_ROW_COUNT = 600;
/** Below 1% of the sample, a scan would read more rows than a lookup among 100,000 documents. */
const MIN_SCAN_MATCH_COUNT = 6;
/** A scan stops after this multiple of the row count that the sample predicts it needs. */
const SCAN_MARGIN = 3;

const SORT_ORDER = [desc(searchDocuments.paperDate), desc(searchDocuments.arrivalNumber)];

export type SortKey = Pick<DocumentRow, 'paperDate' | 'arrivalNumber'>;

export interface FindRequest extends Pick<SearchQuery, 'type' | 'from' | 'to'> {
  termQuery: TermQuery;
  /** Only documents that sort after this key are returned. */
  after?: SortKey;
  limit: number;
}

function buildCursorFilter(after: SortKey | undefined): SQL | undefined {
  if (!after) return undefined;
  return sql`(${searchDocuments.paperDate}, ${searchDocuments.arrivalNumber})
    < (${after.paperDate}, ${after.arrivalNumber})`;
}

/** The subquery matches the type's partial index, so a rare type is cheap with any search word. */
function buildTypeFilter(actor: Actor, type: FindRequest['type']): SQL | undefined {
  if (type === 'all') return undefined;
  return sql`${searchDocuments.documentId} in (
    select ${documents.id} from ${documents}
    where ${eq(documents.businessId, actor.businessId)} and ${documents.deletedAt} is null
      and ${buildTypeFilters(documents)[type]})`;
}

function buildRowFilter(actor: Actor, { after, type, from, to }: FindRequest): SQL | undefined {
  return and(
    buildTypeFilter(actor, type),
    buildCursorFilter(after),
    from ? gte(searchDocuments.paperDate, from) : undefined,
    to ? lte(searchDocuments.paperDate, to) : undefined,
  );
}

/** Selects the business's next `maxRowCount` index rows (null: all), each with an `is_match` flag. */
function buildScan(actor: Actor, request: FindRequest, maxRowCount: number | null): SQL {
  return sql`
    select document_id, paper_date, arrival_number,
      ${buildTermFilter(request.termQuery)} as is_match
    from ${searchDocuments}
    where ${and(eq(searchDocuments.businessId, actor.businessId), buildRowFilter(actor, request))}
    order by ${sql.join(SORT_ORDER, sql`, `)}
    limit ${maxRowCount}`;
}

/** Selects all remaining matches, with the same columns and order as `buildScan`. */
function buildLookup(actor: Actor, request: FindRequest): SQL {
  const { termQuery } = request;
  const indexedTerms = buildIndexedTerms(searchDocuments);
  // The subquery hides the terms from the planner. Given them, it overestimates the matches of a
  // long list of alternatives and chooses a sequential scan.
  const lookupFilter = sql`${indexedTerms} @@ (select ${termQuery.lookup}::tsquery)`;
  const termFilter = buildTermFilter(termQuery);
  return sql`
    select document_id, paper_date, arrival_number, true as is_match
    from ${searchDocuments}
    where ${and(lookupFilter, buildRowFilter(actor, request), termFilter)}
    order by ${sql.join(SORT_ORDER, sql`, `)}`;
}

/** The lateral join checks visibility one candidate at a time, and only until `limit` is reached. */
function selectVisibleDocuments(
  executor: QueryExecutor,
  actor: Actor,
  candidates: SQL,
  limit: number,
): Promise<DocumentRow[]> {
  const visibleIds = sql`
    select candidates.document_id
    from (${candidates}) as candidates
    cross join lateral (
      select from ${documents}
      where ${documents.id} = candidates.document_id and ${buildDocumentVisibility(actor)}
      limit 1
    ) as visible_document
    where candidates.is_match
    order by candidates.paper_date desc, candidates.arrival_number desc
    limit ${limit}`;
  return executor
    .select()
    .from(documents)
    .where(sql`${documents.id} = any(array(${visibleIds}))`)
    .orderBy(desc(documents.paperDate), desc(documents.arrivalNumber));
}

async function countSample(
  executor: QueryExecutor,
  sample: SQL,
): Promise<{ rowCount: number; matchCount: number }> {
  const [counts = { rowCount: 0, matchCount: 0 }] = await executor
    .select({
      rowCount: count(),
      matchCount: sql`count(*) filter (where is_match)`.mapWith(Number),
    })
    .from(sql`(${sample}) as sample`);
  return counts;
}

/** Returns the first `limit` matching documents that `actor` may see, newest first. */
export async function findDocuments(
  executor: QueryExecutor,
  actor: Actor,
  request: FindRequest,
): Promise<DocumentRow[]> {
  const { limit } = request;
  const sample = buildScan(actor, request, SAMPLE_ROW_COUNT);
  const { rowCount, matchCount } = await countSample(executor, sample);

  if (rowCount < SAMPLE_ROW_COUNT) {
    return selectVisibleDocuments(executor, actor, buildScan(actor, request, null), limit);
  }
  if (matchCount >= MIN_SCAN_MATCH_COUNT) {
    const maxRowCount = Math.ceil((SCAN_MARGIN * limit * rowCount) / matchCount);
    const scan = buildScan(actor, request, maxRowCount);
    const rows = await selectVisibleDocuments(executor, actor, scan, limit);
    if (rows.length === limit) return rows;
  }
  return selectVisibleDocuments(executor, actor, buildLookup(actor, request), limit);
}
