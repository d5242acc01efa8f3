import type { DocumentSummary, ListResponse, SortedDocumentListQuery } from '@drawerful/contract';
import { and, asc, desc, eq, getTableColumns, gt, isNull, lt, type SQL, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Actor } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import { buildDocumentVisibility } from '../access/visibility';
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

/** Lists the visible documents in `folderId` (null: the Filing Basket) by `sort`, then by arrival. */
export async function listDocuments(
  { database, cursorCodec }: Dependencies,
  actor: Actor,
  folderId: string | null,
  { cursor, limit, type, sort, order }: SortedDocumentListQuery,
): Promise<ListResponse<DocumentSummary>> {
  if (folderId !== null) await loadVisibleFolder(database, actor, folderId);
  const sortKey = buildSortKeys(documents, order)[sort];
  const { applyOrder, isAfter } = ORDER_OPERATORS[order];

  function buildCursorFilter(encodedPosition: string): SQL {
    const positionSchema = z.tuple([z.string(), z.string(), z.literal(sort), z.literal(order)]);
    const [sortValue, arrivalNumber] = cursorCodec.decodeCursor(encodedPosition, positionSchema);
    return isAfter(
      sql`(${sortKey}, ${documents.arrivalNumber})`,
      sql`(${sortValue}, ${arrivalNumber})`,
    );
  }

  const rows = await database
    .select({ ...getTableColumns(documents), sortValue: sql<string>`(${sortKey})::text` })
    .from(documents)
    .where(
      and(
        buildDocumentVisibility(actor),
        folderId === null ? isNull(documents.folderId) : eq(documents.folderId, folderId),
        buildTypeFilters(documents)[type],
        cursor ? buildCursorFilter(cursor) : undefined,
      ),
    )
    // `folderId` is constant, but the planner does not infer that from IS NULL and would add a sort.
    .orderBy(
      applyOrder(documents.folderId),
      applyOrder(sortKey),
      applyOrder(documents.arrivalNumber),
    )
    .limit(limit + 1);

  const { items, nextCursor } = buildKeysetPage(cursorCodec, rows, limit, (row) => [
    row.sortValue,
    String(row.arrivalNumber).padStart(ARRIVAL_NUMBER_WIDTH, '0'),
    sort,
    order,
  ]);
  return { items: await serializeDocumentSummaries(database, actor, items), nextCursor };
}
