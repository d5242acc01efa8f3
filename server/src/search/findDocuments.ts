import type { SearchQuery } from '@drawerful/contract';
import { and, count, desc, eq, gte, lte, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import { memoizePreparedQuery, memoizeQuery, type QueryBuilder } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { documentCounts, type DocumentRow, documents } from '../documents/tables';
import { buildTypeFilters } from '../documents/typeFilters';
import { searchDocuments } from './tables';
import { buildLookupFilter, buildTermFilter, getTermValues } from './termFilter';
import type { TermQuery } from './termQuery';

/*
 * There are two plans for "the newest matches", and both give the same rows:
 *   scan    reads index rows newest first until the page is full; fast when matches are frequent
 *   lookup  fetches every match through the GIN index and sorts; fast when matches are rare
 * PostgreSQL's statistics are not per business, so the plan is chosen here, from a sample.
 */

export const SAMPLE_ROW_COUNT = 600;
/** Measured: a lookup spends as long on one match as a scan does on this many rows. */
const SCAN_ROWS_PER_LOOKUP_MATCH = 1.5;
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

/** The part of a request that determines the SQL text. Terms and limits are placeholders. */
interface QueryShape extends Omit<FindRequest, 'termQuery' | 'limit'> {
  hasTextFilter: boolean;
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

function buildRowFilter(actor: Actor, { after, type, from, to }: QueryShape): SQL | undefined {
  return and(
    buildTypeFilter(actor, type),
    buildCursorFilter(after),
    from ? gte(searchDocuments.paperDate, from) : undefined,
    to ? lte(searchDocuments.paperDate, to) : undefined,
  );
}

/**
 * Selects the business's next index rows, each with an `is_match` flag. The `maxRowCount`
 * placeholder limits them (null: all). The subquery hides that limit from the planner, which would
 * read and sort every row if its statistics put the business below it.
 */
function buildScan(actor: Actor, shape: QueryShape): SQL {
  return sql`
    select document_id, paper_date, arrival_number,
      ${buildTermFilter(shape.hasTextFilter)} as is_match
    from ${searchDocuments}
    where ${and(eq(searchDocuments.businessId, actor.businessId), buildRowFilter(actor, shape))}
    order by ${sql.join(SORT_ORDER, sql`, `)}
    limit (select ${sql.placeholder('maxRowCount')}::integer)`;
}

/** Selects all remaining matches, with the same columns and order as `buildScan`. */
function buildLookup(actor: Actor, shape: QueryShape): SQL {
  const termFilter = buildTermFilter(shape.hasTextFilter);
  return sql`
    select document_id, paper_date, arrival_number, true as is_match
    from ${searchDocuments}
    where ${and(buildLookupFilter(), buildRowFilter(actor, shape), termFilter)}
    order by ${sql.join(SORT_ORDER, sql`, `)}`;
}

const PLAN_BUILDERS = { scan: buildScan, lookup: buildLookup };
type Plan = keyof typeof PLAN_BUILDERS;

/** The lateral join checks visibility one candidate at a time, and only until `limit` is reached. */
function buildMatchFilter(actor: Actor, candidates: SQL): SQL {
  return sql`${documents.id} = any(array(
    select candidates.document_id
    from (${candidates}) as candidates
    cross join lateral (
      select from ${documents}
      where ${documents.id} = candidates.document_id and ${buildDocumentVisibility(actor)}
      limit 1
    ) as visible_document
    where candidates.is_match
    order by candidates.paper_date desc, candidates.arrival_number desc
    limit ${sql.placeholder('limit')}))`;
}

function buildMatchesQuery(
  executor: QueryExecutor,
  actor: Actor,
  shape: QueryShape,
  plan: Plan,
): QueryBuilder<DocumentRow[]> {
  return executor
    .select()
    .from(documents)
    .where(buildMatchFilter(actor, PLAN_BUILDERS[plan](actor, shape)))
    .orderBy(desc(documents.paperDate), desc(documents.arrivalNumber));
}

const getMatchesQuery = memoizeQuery(buildMatchesQuery);
const getPreparedMatchesQuery = memoizePreparedQuery(buildMatchesQuery);

const getSampleQuery = memoizeQuery((executor, actor: Actor, shape: QueryShape) =>
  executor
    .select({
      rowCount: count(),
      matchCount: sql`count(*) filter (where is_match)`.mapWith(Number),
      documentCount: sql`(select coalesce(sum(document_count), 0) from ${documentCounts}
        where business_id = ${actor.businessId})`.mapWith(Number),
    })
    .from(sql`(${buildScan(actor, shape)}) as sample`),
);

/** Returns the first `limit` matching documents that `actor` may see, newest first. */
export async function findDocuments(
  executor: QueryExecutor,
  actor: Actor,
  { termQuery, limit, after, type, from, to }: FindRequest,
): Promise<DocumentRow[]> {
  const shape = { after, type, from, to, hasTextFilter: termQuery.textFilter !== undefined };
  const termValues = getTermValues(termQuery);

  function selectMatches(plan: Plan, maxRowCount: number | null = null): Promise<DocumentRow[]> {
    // The best way to run a scan or a type filter depends on the business's size.
    const isPlanReusable = plan === 'lookup' && type === 'all';
    const getQuery = isPlanReusable ? getPreparedMatchesQuery : getMatchesQuery;
    return getQuery(executor, actor, shape, plan).execute({ ...termValues, limit, maxRowCount });
  }

  const sampleQuery = getSampleQuery(executor, actor, shape);
  const [sample] = await sampleQuery.execute({ ...termValues, maxRowCount: SAMPLE_ROW_COUNT });
  const { rowCount = 0, matchCount = 0, documentCount = 0 } = sample ?? {};
  if (rowCount < SAMPLE_ROW_COUNT) return matchCount > 0 ? selectMatches('scan') : [];

  const matchRate = matchCount / rowCount;
  const scanRowCount = limit / matchRate;
  const lookupMatchCount = documentCount * matchRate;
  if (scanRowCount < lookupMatchCount * SCAN_ROWS_PER_LOOKUP_MATCH) {
    const rows = await selectMatches('scan', Math.ceil(SCAN_MARGIN * scanRowCount));
    if (rows.length === limit) return rows;
  }
  return selectMatches('lookup');
}
