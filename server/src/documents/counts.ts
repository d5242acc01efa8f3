import { getTableColumns, sql, sum } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentListFilter } from '../access/visibility';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { documentCounts } from './tables';

/** Document counts by folder id. The key null is the Filing Basket; an empty folder has no entry. */
export type CountsByFolderId = Map<string | null, number>;

const getCountsQuery = memoizePreparedQuery((executor, actor: Actor) => {
  // The roll-up counts undeleted documents only, so it has no `deletedAt` column.
  const columns = { ...getTableColumns(documentCounts), deletedAt: sql`null` };
  return executor
    .select({
      folderId: documentCounts.folderId,
      documentCount: sum(documentCounts.documentCount).mapWith(Number),
    })
    .from(documentCounts)
    .where(buildDocumentListFilter(actor, columns))
    .groupBy(documentCounts.folderId);
});

/** Counts the documents that `actor` may see, with the predicate that lists use. */
export async function countVisibleDocuments(
  executor: QueryExecutor,
  actor: Actor,
): Promise<CountsByFolderId> {
  const rows = await getCountsQuery(executor, actor).execute();
  return new Map(rows.map((row) => [row.folderId, row.documentCount]));
}
