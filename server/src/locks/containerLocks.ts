import { and, eq, isNotNull, or, sql } from 'drizzle-orm';
import { drawers, folders } from '../cabinet/tables';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';

const getLockedFoldersQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ id: folders.id })
    .from(folders)
    .innerJoin(drawers, eq(drawers.id, folders.drawerId))
    .where(
      and(
        or(
          eq(folders.id, sql.placeholder('sourceId')),
          eq(folders.id, sql.placeholder('targetId')),
        ),
        or(isNotNull(folders.lockedTo), isNotNull(drawers.lockedTo)),
      ),
    ),
);

/**
 * True if either folder, or its drawer, has a lock. A null id is the Filing Basket, which has none.
 * The caller must hold the access lock, so that no lock changes before `transaction` ends.
 */
export async function hasContainerLock(
  transaction: Transaction,
  sourceId: string | null,
  targetId: string | null,
): Promise<boolean> {
  const lockedFolders = await getLockedFoldersQuery(transaction).execute({ sourceId, targetId });
  return lockedFolders.length > 0;
}
