import { userInfo } from 'node:os';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from '../logger';
import { ConnectionPool } from './connectionPool';
import type { Database, QueryExecutor } from './types';

const MAX_CONNECTIONS = 16;
const CONNECTION_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const CASING = 'snake_case';

/** Statements, because an `options` parameter in the URL would replace startup options. */
const SESSION_SETTINGS = [
  // Visibility subqueries inflate cost estimates, and JIT then takes longer than the query.
  'set jit = off',
  // PostgreSQL releases the locks of a machine that lost power after a minute, not two hours.
  'set tcp_keepalives_idle = 30',
  'set tcp_keepalives_interval = 10',
  'set tcp_keepalives_count = 3',
];

const clientsByTransaction = new WeakMap<QueryExecutor, pg.PoolClient>();

/** Returns the connection that a transaction runs on, or undefined for any other `executor`. */
export function findTransactionClient(executor: QueryExecutor): pg.PoolClient | undefined {
  return clientsByTransaction.get(executor);
}

/** Checks out the client itself, because Drizzle never releases one whose BEGIN fails. */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, config) => {
    const client = await pool.connect().catch((cause: Error) => {
      throw new DrizzleQueryError('begin', [], cause);
    });
    try {
      const database = databasesByClient.get(client) ?? drizzle({ client, casing: CASING });
      databasesByClient.set(client, database);
      return await database.transaction((transaction) => {
        clientsByTransaction.set(transaction, client);
        return operation(transaction);
      }, config);
    } finally {
      client.release();
    }
  };
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  if (!databaseUrl.includes('@')) {
    // pg defaults to $USER, which can be unset. psql defaults to the OS user.
    pg.defaults.user ||= userInfo().username;
  }
  const pool = new ConnectionPool({
    connectionString: databaseUrl,
    application_name: 'drawerful',
    onConnect: (client) => client.query(SESSION_SETTINGS.join('; ')),
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // `rotate-key` detects an idle server by its open connection.
    min: 1,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The pool emits it for an idle client,
  // and a checked-out client emits it itself.
  const logConnectionError = (err: Error): void => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  const database = drizzle({ client: pool, casing: CASING });
  database.transaction = createTransactionRunner(pool);
  return database;
}
