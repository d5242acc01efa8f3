import { and, desc, eq, notInArray, sql } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import type { Database, QueryExecutor } from '../db/types';
import { pushTokens } from './tables';

export const MAX_PUSH_TOKENS_PER_MEMBER = 20;

/** Selects `Member.pushTokenIds` in a query that joins `accounts`. */
export const pushTokenIdsColumn = sql<string[]>`array(
  select encode(sha256(convert_to(${pushTokens.token}, 'UTF8')), 'hex')
  from ${pushTokens}
  where ${pushTokens.memberId} = ${accounts.id}
)`;

/** Upserts `row`, then deletes the member's oldest tokens beyond the limit. */
export async function storePushToken(
  database: Database,
  row: typeof pushTokens.$inferInsert,
): Promise<void> {
  await database
    .insert(pushTokens)
    .values(row)
    .onConflictDoUpdate({ target: pushTokens.token, set: row });

  const belongsToMember = eq(pushTokens.memberId, row.memberId);
  const newestTokens = database
    .select({ token: pushTokens.token })
    .from(pushTokens)
    .where(belongsToMember)
    .orderBy(desc(pushTokens.registeredAt))
    .limit(MAX_PUSH_TOKENS_PER_MEMBER);
  await database
    .delete(pushTokens)
    .where(and(belongsToMember, notInArray(pushTokens.token, newestTokens)));
}

/**
 * Called when a session is revoked. A token does not record its session, so all of the member's
 * tokens are deleted, and a device that is still signed in must register again.
 */
export async function deletePushTokens(executor: QueryExecutor, memberId: string): Promise<void> {
  await executor.delete(pushTokens).where(eq(pushTokens.memberId, memberId));
}
