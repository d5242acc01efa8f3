import { sql } from 'drizzle-orm';
import pluralize from 'pluralize';
import { CommandError } from '../command';
import type { Dependencies } from '../dependencies';
import { checkDatabaseConnection } from '../system/startupChecks';
import { BackupError } from './backupError';
import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

/** Does not migrate, so that a backup before an upgrade holds the old schema. */
export async function runBackupCommand(dependencies: Dependencies, args: string[]): Promise<void> {
  if (args.length > 0) throw new CommandError('Usage: npm run backup');
  const { database, settings } = dependencies;
  await checkDatabaseConnection(database);
  const { rows } = await database.execute(sql`select to_regclass('backup_state') as name`);
  if (!rows[0]?.name) {
    throw new BackupError('The database in DATABASE_URL holds no Drawerful tables.');
  }
  const { snapshotId, fileCounts } = await createBackup(dependencies);
  const total = pluralize('file', fileCounts.copied + fileCounts.unchanged, true);
  console.log(
    `Backup ${snapshotId} is in ${settings.backupDirectory}: ${total}, ${fileCounts.copied} copied.`,
  );
}

export async function runRestoreCommand(dependencies: Dependencies, args: string[]): Promise<void> {
  if (args.length > 1) throw new CommandError('Usage: npm run restore [-- BACKUP_NAME]');
  const { snapshotId, fileCounts } = await restoreBackup(dependencies, args[0]);
  const total = pluralize('file', fileCounts.copied + fileCounts.unchanged, true);
  console.log(`Restored backup ${snapshotId}: the database and ${total}.`);
  if (fileCounts.damaged > 0) {
    throw new BackupError(
      `The backup has no intact copy of ${pluralize('file', fileCounts.damaged, true)}. ` +
        'Run `npm run verify` to name the papers.',
    );
  }
}
