import { eq, lte, sql } from 'drizzle-orm';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { FileContent, FileLocation } from './fileStore';
import { pendingFiles } from './tables';

const MIN_ORPHAN_AGE_MS = 24 * 60 * 60_000;

/** Restoring a dump changes the table's OID; restoring PostgreSQL's files changes its start time. */
const DATABASE_EPOCH = sql<string>`concat(
  'pending_files'::regclass::oid, ':', extract(epoch from pg_postmaster_start_time()))`;

const getInsertQuery = memoizePreparedQuery((executor) =>
  executor
    .insert(pendingFiles)
    .values({ ...buildPlaceholders(['objectKey', 'createdAt']), databaseEpoch: DATABASE_EPOCH })
    // Saves each upload a WAL flush. Losing this row loses no data.
    .returning({ commitMode: sql`set_config('synchronous_commit', 'off', true)` }),
);

const getDeleteQuery = memoizePreparedQuery((executor) =>
  executor.delete(pendingFiles).where(eq(pendingFiles.objectKey, sql.placeholder('objectKey'))),
);

/** Stores a file that is deleted after a day unless `confirmPendingFile` follows. */
export async function writePendingFile(
  { database, clock, fileStore }: Dependencies,
  location: FileLocation,
  content: FileContent,
): Promise<{ keyVersion: number }> {
  await getInsertQuery(database).execute({ objectKey: location.key, createdAt: clock.now() });
  return fileStore.writeFile(location, content);
}

/** Call in the transaction that references the object. Throws if the sweep has claimed it. */
export async function confirmPendingFile(
  transaction: Transaction,
  objectKey: string,
): Promise<void> {
  const { rowCount } = await getDeleteQuery(transaction).execute({ objectKey });
  if (rowCount === 0) throw new Error(`No pending file exists with objectKey=${objectKey}`);
}

/**
 * Deletes the originals of uploads that never committed. It never infers an orphan from a missing
 * `files` row, and keeps the objects of another epoch: in a restored database, both can be
 * uploads that were acknowledged after the backup.
 */
export async function deleteOrphanedFiles({
  database,
  clock,
  fileStore,
}: Dependencies): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - MIN_ORPHAN_AGE_MS);
  const expiredRows = await database
    .select()
    .from(pendingFiles)
    .where(lte(pendingFiles.createdAt, cutoff));

  for (const { objectKey } of expiredRows) {
    // The row is deleted first, so that a suspended upload can no longer commit.
    const [deletedRow] = await database
      .delete(pendingFiles)
      .where(eq(pendingFiles.objectKey, objectKey))
      .returning({ isCurrentEpoch: eq(pendingFiles.databaseEpoch, DATABASE_EPOCH) });
    if (deletedRow?.isCurrentEpoch) await fileStore.deleteFile({ key: objectKey });
  }
}
