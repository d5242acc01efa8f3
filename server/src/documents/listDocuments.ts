import type { DocumentSummary, ListResponse, SortedDocumentListQuery } from '@drawerful/contract';
import { and, asc, desc, eq, getTableColumns, gt, isNull, lt, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import { buildDocumentListFilter } from '../access/visibility';
import { memoizeQuery } from '../db/queryCache';
import type { Dependencies } from '../dependencies';
import { buildKeysetPage } from '../http/pagination';
import { serializeDocumentSummaries } from './serializers';
import { buildSortKeys } from './sortKeys';
import { documents } from './tables';
import { buildTypeFilters } from './typeFilters';

/** A long name exceeds the cursor's padding, so `arrivalNumber` needs a fixed width of its own. */
const ARRIVAL_NUMBER_WIDTH = String(Number.MAX_SAFE_INTEGER).length;

const ORDER_OPERATORS = {
  asc: { applyOrder: asc, isAfter: gt },
  desc: { applyOrder: desc, isAfter: lt },
};

/** The part of a request that determines the SQL text. Ids, positions and limits are placeholders. */
interface QueryShape extends Pick<SortedDocumentListQuery, 'type' | 'sort' | 'order'> {
  isBasket: boolean;
  hasCursor: boolean;
}

const getListQuery = memoizeQuery((executor, actor: Actor, shape: QueryShape) => {
  const sortKey = buildSortKeys(documents, shape.order)[shape.sort];
  const { applyOrder, isAfter } = ORDER_OPERATORS[shape.order];
  const folderFilter = shape.isBasket
    ? isNull(documents.folderId)
    : eq(documents.folderId, sql.placeholder('folderId'));
  const cursorFilter = isAfter(
    sql`(${sortKey}, ${documents.arrivalNumber})`,
    sql`(${sql.placeholder('sortValue')}, ${sql.placeholder('arrivalNumber')})`,
  );
  // `folderId` is constant, but the planner does not infer that from IS NULL and would add a sort.
  const sortOrder = [documents.folderId, sortKey, documents.arrivalNumber].map(applyOrder);
  return executor
    .select({ ...getTableColumns(documents), sortValue: sql<string>`(${sortKey})::text` })
    .from(documents)
    .where(
      and(
        buildDocumentListFilter(actor),
        folderFilter,
        buildTypeFilters(documents)[shape.type],
        shape.hasCursor ? cursorFilter : undefined,
      ),
    )
    .orderBy(...sortOrder)
    .limit(sql.placeholder('limit'));
});

/** Lists the visible documents in `folderId` (null: the Filing Basket) by `sort`, then by arrival. */
export async function listDocuments(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  folderId: string | null,
  { cursor, limit, type, sort, order }: SortedDocumentListQuery,
): Promise<ListResponse<DocumentSummary>> {
  if (folderId !== null) await loadVisibleFolder(database, actor, folderId);
  const positionSchema = z.tuple([z.string(), z.string(), z.literal(sort), z.literal(order)]);
  const [sortValue, arrivalNumber] = cursor ? cursorCodec.decodeCursor(cursor, positionSchema) : [];

  const shape = { type, sort, order, isBasket: folderId === null, hasCursor: Boolean(cursor) };
  const query = getListQuery(database, actor, shape);
  const rows = await query.execute({ folderId, sortValue, arrivalNumber, limit: limit + 1 });

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, (row) => [
    row.sortValue,
    String(row.arrivalNumber).padStart(ARRIVAL_NUMBER_WIDTH, '0'),
    sort,
    order,
  ]);
  return { items: await serializeDocumentSummaries(database, actor, items), nextCursor };
}
