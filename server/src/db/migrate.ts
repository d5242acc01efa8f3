import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { migrateJobSchema } from '../jobs/runner';
import type { Logger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './types';

/** Applies pending migrations. An advisory lock serializes servers that start concurrently. */
export async function migrateDatabase(database: Database, logger: Logger): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('drawerful.migrations'))");
    await migrateJobSchema(database, logger);
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // `true` closes the connection, which releases the lock.
    lockClient.release(true);
  }
}
