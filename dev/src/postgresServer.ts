import { existsSync } from 'node:fs';
import { createDatabase } from '@drawerful/server/src/db/client';
import { createLogger } from '@drawerful/server/src/logger';
import type { SQL } from 'drizzle-orm';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Prefers the Unix socket, on which a default installation admits the OS user with no password. */
function getLocalServerUrl(): string {
  const socketName = `.s.PGSQL.${process.env.PGPORT ?? 5432}`;
  const host =
    process.env.PGHOST ??
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/${socketName}`)) ??
    'localhost';
  return `postgresql:///?host=${host}`;
}

/** Returns the URL of `databaseName` on the server in `DATABASE_URL`, by default the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || getLocalServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in that server's `postgres` database and returns the row count. */
export async function executeAdminStatement(statement: SQL): Promise<number> {
  const database = createDatabase(getDatabaseUrl('postgres'), createLogger('silent'));
  try {
    const { rowCount } = await database.execute(statement);
    return rowCount ?? 0;
  } finally {
    await database.$client.end();
  }
}
