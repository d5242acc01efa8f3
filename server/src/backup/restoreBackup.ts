import { sql } from 'drizzle-orm';
import { migrateDatabase } from '../db/migrate';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { Settings } from '../settings';
import { checkDatabaseConnection } from '../system/startupChecks';
import { runWithLock } from './advisoryLock';
import { BackupError } from './backupError';
import { restoreMissingOriginals, verifyRestoredOriginals } from './copyOriginals';
import { listSnapshotIds, parseSnapshotTime } from './layout';
import { loadDatabaseDump } from './postgresTools';
import { openSnapshot, type Snapshot } from './snapshot';
import { recordBackupSuccess } from './state';
import type { SnapshotResult } from './writeSnapshot';

/** The lock of `migrateDatabase`. A server that starts during a restore waits for it. */
const MIGRATION_LOCK_NAME = 'drawerful.migrations';

async function selectSnapshot(settings: Settings, requestedId?: string): Promise<Snapshot> {
  const ids = await listSnapshotIds(settings.backupDirectory);
  const [newestId] = ids;
  if (!newestId) {
    throw new BackupError(`BACKUP_DIR (${settings.backupDirectory}) holds no complete backup.`);
  }
  if (requestedId !== undefined && !ids.includes(requestedId)) {
    throw new BackupError(`No backup is named "${requestedId}". Available:\n${ids.join('\n')}`);
  }
  return openSnapshot(settings, requestedId ?? newestId);
}

async function assertKeyMatches(snapshot: Snapshot): Promise<void> {
  const { keyFingerprint } = await snapshot.readManifest();
  if (keyFingerprint !== snapshot.keyFingerprint) {
    throw new BackupError(
      `ENCRYPTION_KEY is not the key that backup ${snapshot.id} was made with. Nothing was changed.`,
    );
  }
}

async function assertDatabaseIsEmpty(database: Database): Promise<void> {
  const { rows } = await database.execute(sql`
    select 1 from pg_tables where schemaname not in ('pg_catalog', 'information_schema') limit 1
  `);
  if (rows.length > 0) {
    throw new BackupError(
      'The database in DATABASE_URL is in use: it already has tables. Nothing was changed. ' +
        'Restore into a new, empty database before starting the server.',
    );
  }
}

/** Restores `snapshotId`, by default the newest snapshot, into an empty database. */
export async function restoreBackup(
  dependencies: Dependencies,
  snapshotId?: string,
): Promise<SnapshotResult> {
  const { settings, database, logger } = dependencies;
  const snapshot = await selectSnapshot(settings, snapshotId);
  await assertKeyMatches(snapshot);
  await checkDatabaseConnection(database);
  await runWithLock(database, MIGRATION_LOCK_NAME, async () => {
    await assertDatabaseIsEmpty(database);
    await snapshot.verifyParts();
    // The dump is loaded last, so an interrupted restore leaves the database empty.
    await restoreMissingOriginals(dependencies, snapshot);
    await loadDatabaseDump(settings.databaseUrl, await snapshot.openPart('database'));
  });
  await migrateDatabase(database, logger);
  await recordBackupSuccess(database, parseSnapshotTime(snapshot.id));
  // A dump has no planner statistics and no visibility map.
  await database.execute(sql`vacuum analyze`);
  const fileCounts = await verifyRestoredOriginals(dependencies, snapshot);
  return { snapshotId: snapshot.id, fileCounts };
}
