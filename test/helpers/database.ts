import { randomBytes } from 'node:crypto';
import { executeAdminStatement, getDatabaseUrl } from '@drawerful/dev/src/postgresServer';
import { sql } from 'drizzle-orm';

export function dropTestDatabase(name: string) {
  return executeAdminStatement(sql`drop database if exists ${sql.identifier(name)} with (force)`);
}

/** Creates a database with a unique name, as a copy of `templateName`: by default empty. */
export async function createTestDatabase(templateName = 'template0') {
  const name = `drawerful_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(
    sql`create database ${sql.identifier(name)} template ${sql.identifier(templateName)} encoding 'UTF8'`,
  );
  // No test stops PostgreSQL, so none depends on a commit's flush to disk.
  const url = new URL(getDatabaseUrl(name));
  url.searchParams.set('options', '--synchronous_commit=off');
  return { name, url: url.href, drop: () => dropTestDatabase(name) };
}
