import { eq, sql } from 'drizzle-orm';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import { files } from '../pages/tables';
import { BackupError } from './backupError';
import { backUpOriginals, type CopyCounts } from './copyOriginals';
import { serializeFileList } from './fileList';
import { formatSnapshotId, listSnapshotIds, parseSnapshotTime } from './layout';
import { dumpDatabase } from './postgresTools';
import { openSnapshot, type Manifest, type Snapshot } from './snapshot';

export interface SnapshotResult {
  snapshotId: string;
  fileCounts: CopyCounts;
}

/** Returns the newest readable manifest, with its snapshot's time. */
async function findPreviousManifest({
  settings,
  logger,
}: Dependencies): Promise<(Manifest & { createdAt: Date }) | null> {
  for (const snapshotId of await listSnapshotIds(settings.backupDirectory)) {
    try {
      const manifest = await openSnapshot(settings, snapshotId).readManifest();
      return { ...manifest, createdAt: parseSnapshotTime(snapshotId) };
    } catch (err) {
      logger.warn({ err, snapshotId }, 'Backup manifest is unreadable');
    }
  }
  return null;
}

/** After a loss, a server started on a new database must not supersede the old one's backups. */
async function assertSameDatabase(database: Database, { oldestFileId }: Manifest): Promise<void> {
  if (oldestFileId && (await database.$count(files, eq(files.id, oldestFileId))) === 0) {
    throw new BackupError(
      'BACKUP_DIR holds the backups of a different database. Restore them, or set another BACKUP_DIR.',
    );
  }
}

/** Writes the dump and the file list from one PostgreSQL snapshot. Returns the oldest file's id. */
function writeDatabaseParts(
  { settings, database }: Dependencies,
  snapshot: Snapshot,
  signal?: AbortSignal,
): Promise<string | null> {
  return database.transaction(
    async (transaction) => {
      const { rows } = await transaction.execute(sql`select pg_export_snapshot() as name`);
      const dump = dumpDatabase(settings.databaseUrl, String(rows[0]?.name), signal);
      await snapshot.writePart('database', dump);
      await snapshot.writePart('files', serializeFileList(transaction));
      const [oldestFile] = await transaction
        .select({ id: files.id })
        .from(files)
        .orderBy(files.createdAt, files.id)
        .limit(1);
      return oldestFile?.id ?? null;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Completes the snapshot even if some originals are damaged, so that the rest stay protected. */
export async function writeSnapshot(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<SnapshotResult> {
  const { settings, database, clock } = dependencies;
  const previousManifest = await findPreviousManifest(dependencies);
  if (previousManifest) await assertSameDatabase(database, previousManifest);
  const sequenceNumber = (previousManifest?.sequenceNumber ?? 0) + 1;
  const schedule = { sequenceNumber, previousSnapshotAt: previousManifest?.createdAt ?? null };

  const snapshot = openSnapshot(settings, formatSnapshotId(clock.now()));
  const oldestFileId = await writeDatabaseParts(dependencies, snapshot, signal);
  const fileCounts = await backUpOriginals(dependencies, snapshot, schedule, signal);
  await snapshot.verifyParts();
  await snapshot.writeManifest({ sequenceNumber, oldestFileId });
  await snapshot.readManifest();
  return { snapshotId: snapshot.id, fileCounts };
}
