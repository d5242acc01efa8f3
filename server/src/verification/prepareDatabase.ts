import { sql } from 'drizzle-orm';
import { CommandError } from '../command';
import { migrateDatabase } from '../db/migrate';
import type { Dependencies } from '../dependencies';
import { checkDatabaseConnection } from '../system/startupChecks';

/** Migrates an existing database. A command must not report success for a mistyped `DATABASE_URL`. */
export async function prepareExistingDatabase({ database, logger }: Dependencies): Promise<void> {
  await checkDatabaseConnection(database);
  const { rowCount } = await database.execute(
    sql`select where to_regclass('key_checks') is not null`,
  );
  if (rowCount === 0) {
    throw new CommandError('The database in DATABASE_URL holds no Drawerful data.');
  }
  await migrateDatabase(database, logger);
}
