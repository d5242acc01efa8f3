import { sql } from 'drizzle-orm';
import { parse } from 'pg-connection-string';
import { executeAdminStatement, getDatabaseUrl } from './postgresServer';

const DEFAULT_DATABASE_NAME = 'drawerful_dev';

/** Returns the URL of the development database, after creating the database if it is missing. */
export async function prepareDevDatabase(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl(DEFAULT_DATABASE_NAME);
  const databaseName = parse(databaseUrl).database;
  if (!databaseName) {
    return databaseUrl;
  }
  const rowCount = await executeAdminStatement(
    sql`select from pg_database where datname = ${databaseName}`,
  );
  if (!rowCount) {
    await executeAdminStatement(
      sql`create database ${sql.identifier(databaseName)} template template0 encoding 'UTF8'`,
    );
  }
  return databaseUrl;
}
