import { randomBytes } from 'node:crypto';
import { executeAdminStatement, getDatabaseUrl } from '@drawerful/dev/src/postgresServer';
import { sql } from 'drizzle-orm';

/** Creates an empty database with a unique name. */
export async function createTestDatabase() {
  const name = `drawerful_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(
    sql`create database ${sql.identifier(name)} template template0 encoding 'UTF8'`,
  );
  return {
    url: getDatabaseUrl(name),
    drop: () => executeAdminStatement(sql`drop database ${sql.identifier(name)} with (force)`),
  };
}
