import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Returns the SQLSTATE of a query error, or undefined for any other `error`. */
export function getSqlState(error: unknown): string | undefined {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}
