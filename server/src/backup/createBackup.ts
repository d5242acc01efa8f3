import { businesses } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';
import { checkEncryptionKey } from '../storage/keyCheck';
import { runUnlessLocked, runWithLock } from './advisoryLock';
import { BackupError } from './backupError';
import { recordBackupFailure } from './failureMail';
import { deleteIncompleteData, parseSnapshotTime } from './layout';
import { deleteExpiredSnapshots } from './retention';
import { isBackupDue } from './schedule';
import { loadBackupState, recordBackupSuccess, updateBackupState } from './state';
import { writeSnapshot, type SnapshotResult } from './writeSnapshot';

const BACKUP_LOCK_NAME = 'drawerful.backup';
/** A killed process records no failure, so this many attempts without a result count as one. */
const MAX_INTERRUPTED_ATTEMPTS = 3;

async function recordBackupAttempt(dependencies: Dependencies): Promise<void> {
  const { database, logger } = dependencies;
  const { attemptCount, lastFailureAt } = await loadBackupState(database);
  if (attemptCount >= MAX_INTERRUPTED_ATTEMPTS && !lastFailureAt) {
    logger.error({ attemptCount }, 'Backup was interrupted repeatedly');
    await recordBackupFailure(dependencies);
  }
  await updateBackupState(database, { attemptCount: attemptCount + 1 });
}

/** The caller must hold the backup lock. */
async function runBackup(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<SnapshotResult> {
  const { settings, database, clock, logger } = dependencies;
  await checkEncryptionKey(database, settings.encryptionKey);
  await recordBackupAttempt(dependencies);
  try {
    await deleteIncompleteData(settings.backupDirectory);
    const result = await writeSnapshot(dependencies, signal);
    await deleteExpiredSnapshots(settings.backupDirectory, clock.now());
    if (result.fileCounts.damaged > 0) {
      throw new BackupError(
        `Backup ${result.snapshotId} was written without ${result.fileCounts.damaged} damaged ` +
          'or missing file(s). Run `npm run verify` to name the papers.',
      );
    }
    await recordBackupSuccess(database, parseSnapshotTime(result.snapshotId));
    return result;
  } catch (err) {
    if (!signal?.aborted) {
      logger.error({ err }, 'Backup failed');
      await recordBackupFailure(dependencies);
    }
    throw err;
  }
}

/** Backs up now, after any backup that is already running. */
export function createBackup(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<SnapshotResult> {
  return runWithLock(dependencies.database, BACKUP_LOCK_NAME, () =>
    runBackup(dependencies, signal),
  );
}

export async function createBackupIfDue(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { database, clock, logger } = dependencies;
  if ((await database.$count(businesses)) === 0) return;
  await runUnlessLocked(database, BACKUP_LOCK_NAME, async () => {
    if (!isBackupDue(await loadBackupState(database), clock.now())) return;
    const result = await runBackup(dependencies, signal);
    logger.info(result, 'Backup completed');
  });
}
