import { sql } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import { ApiError } from '../http/apiError';
import { findActor } from './queries';

/** Changes of roles, members and locks are `exclusive`. Moves are `shared`. */
export type AccessLockMode = 'exclusive' | 'shared';

const getLockQuery = memoizePreparedQuery((executor, mode: AccessLockMode) => {
  const lockKey = sql`hashtextextended(${sql.placeholder('lockName')}, 0)`;
  const lockCall =
    mode === 'exclusive'
      ? sql`pg_advisory_xact_lock(${lockKey})`
      : sql`pg_advisory_xact_lock_shared(${lockKey})`;
  return executor.select({ isLocked: sql`true` }).from(lockCall);
});

/**
 * Takes the business's advisory lock until the transaction ends, so that last-owner and owner-reach
 * checks cannot race. Take it before any row lock, to avoid deadlocks.
 */
export async function lockBusinessAccess(
  transaction: Transaction,
  businessId: string,
  mode: AccessLockMode,
): Promise<void> {
  await getLockQuery(transaction, mode).execute({ lockName: `access:${businessId}` });
}

/** Takes the access lock and returns `actor` as re-read under it. */
export async function acquireAccessLock(
  transaction: Transaction,
  actor: Actor,
  mode: AccessLockMode,
): Promise<Actor> {
  await lockBusinessAccess(transaction, actor.businessId, mode);
  const currentActor = await findActor(transaction, actor.businessId, actor.id);
  if (!currentActor) throw new ApiError('business_required');
  return currentActor;
}

/** Takes the exclusive access lock, and throws if `actor` is no longer an owner. */
export async function acquireOwnerLock(transaction: Transaction, actor: Actor): Promise<Actor> {
  const currentActor = await acquireAccessLock(transaction, actor, 'exclusive');
  if (!isOwner(currentActor)) throw new ApiError('owner_required');
  return currentActor;
}
