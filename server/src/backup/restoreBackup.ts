import path from 'node:path';
import { sql } from 'drizzle-orm';
import { migrateDatabase } from '../db/migrate';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { Settings } from '../settings';
import { checkDatabaseConnection } from '../system/startupChecks';
import { runWithLock } from './advisoryLock';
import { BackupError } from './backupError';
import { restoreMissingOriginals, verifyRestoredOriginals } from './copyOriginals';
import { getSnapshotsDirectory, listSnapshotIds, parseSnapshotTime } from './layout';
import { loadDatabaseDump } from './postgresTools';
import { openSnapshot, type Snapshot } from './snapshot';
import { recordBackupSuccess } from './state';
import type { SnapshotResult } from './writeSnapshot';

/** The lock of `migrateDatabase`. A server that starts during a restore waits for it. */
const MIGRATION_LOCK_NAME = 'drawerful.migrations';

/** `idOrPath` is a snapshot's id or the absolute path of its directory in `BACKUP_DIR`. */
async function selectSnapshot(settings: Settings, idOrPath?: string): Promise<Snapshot> {
  const ids = await listSnapshotIds(settings.backupDirectory);
  const [newestId] = ids;
  if (!newestId) {
    throw new BackupError(`BACKUP_DIR (${settings.backupDirectory}) holds no complete backup.`);
  }
  const directory = getSnapshotsDirectory(settings.backupDirectory);
  const id = path.relative(directory, path.resolve(directory, idOrPath ?? newestId));
  if (!ids.includes(id)) {
    throw new BackupError(
      `No backup in BACKUP_DIR is named "${idOrPath}". Available:\n${ids.join('\n')}`,
    );
  }
  return openSnapshot(settings, id);
}

/** Skips snapshots whose manifest is damaged, since they cannot be restored. */
async function findNewestSnapshotIdForKey(settings: Settings): Promise<string | undefined> {
  for (const id of await listSnapshotIds(settings.backupDirectory)) {
    const snapshot = openSnapshot(settings, id);
    const manifest = await snapshot.readManifest().catch(() => undefined);
    if (manifest?.keyFingerprint === snapshot.keyFingerprint) return id;
  }
  return undefined;
}

async function assertKeyMatches(settings: Settings, snapshot: Snapshot): Promise<void> {
  const { keyFingerprint } = await snapshot.readManifest();
  if (keyFingerprint === snapshot.keyFingerprint) return;
  const matchingId = await findNewestSnapshotIdForKey(settings);
  const alternative = matchingId
    ? `The newest backup that this key opens is ${matchingId}.`
    : 'This key opens no backup in BACKUP_DIR.';
  throw new BackupError(
    `ENCRYPTION_KEY is not the key that backup ${snapshot.id} was made with. Nothing was changed.\n` +
      `Set the key that was in use at that time. ${alternative}`,
  );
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
  await assertKeyMatches(settings, snapshot);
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
