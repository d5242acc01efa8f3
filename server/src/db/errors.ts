import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Returns the SQLSTATE of a query error, or undefined for any other `error`. */
export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

/** Connection exceptions, a full disk, too many connections, shutdown, and a read-only standby. */
const OUTAGE_STATE_PATTERN = /^(0800.|53100|53300|57P0[123]|25006)$/;
/** pg gives its own connection errors no code. */
const OUTAGE_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** True if `error` means that PostgreSQL is unreachable or cannot accept work for now. */
export function isDatabaseOutage(error: unknown): boolean {
  const sqlState = getSqlState(error);
  if (sqlState) return OUTAGE_STATE_PATTERN.test(sqlState);

  const isQueryError = error instanceof DrizzleQueryError;
  const cause = isQueryError ? error.cause : error;
  if (!(cause instanceof Error)) return false;
  const { code, syscall, message } = cause as NodeJS.ErrnoException;
  // A host name with several addresses fails with an AggregateError, which has no `syscall`.
  const isConnectError = syscall === 'connect' || code === 'ECONNREFUSED';
  const isSocketError = isQueryError && syscall !== undefined;
  return isConnectError || isSocketError || OUTAGE_MESSAGE_PATTERN.test(message);
}
