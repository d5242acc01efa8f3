import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { ApiError } from '../http/apiError';
import { members } from '../team/tables';
import { accounts } from './tables';

/**
 * Takes the account's advisory lock until the transaction ends, so that its deletion cannot race
 * with a new membership. Returns `businessId` as re-read under the lock, and throws if the account
 * is deleted. Take it before the business's access lock, to avoid deadlocks.
 */
export async function acquireAccountLock(
  transaction: Transaction,
  accountId: string,
): Promise<{ businessId: string | null }> {
  const lockKey = sql`hashtextextended(${`account:${accountId}`}, 0)`;
  await transaction.execute(sql`select pg_advisory_xact_lock(${lockKey})`);
  const [account] = await transaction
    .select({ businessId: members.businessId })
    .from(accounts)
    .leftJoin(members, eq(members.id, accounts.id))
    .where(and(eq(accounts.id, accountId), isNull(accounts.deletedAt)));
  if (!account) throw new ApiError('unauthenticated');
  return account;
}
