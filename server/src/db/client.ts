import { userInfo } from 'node:os';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger';
import type { Database } from './types';

const MAX_CONNECTIONS = 16;
const CONNECTION_TIMEOUT_MS = 30_000;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  if (!databaseUrl.includes('@')) {
    // pg defaults to $USER, which can be unset. psql defaults to the OS user.
    pg.defaults.user ||= userInfo().username;
  }
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'drawerful',
    // Visibility subqueries inflate cost estimates, and JIT then takes longer than the query.
    options: '-c jit=off',
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The pool emits it for an idle client,
  // and a checked-out client emits it itself.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}
