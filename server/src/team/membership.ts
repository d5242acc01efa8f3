import { and, arrayContains, eq, inArray, ne, sql } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import { drawers, folders } from '../cabinet/tables';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { revokeUnusedInvites } from '../invites/revokeInvite';
import { invites } from '../invites/tables';
import { restoreOwnerReach } from '../locks/ownerReach';
import { reassignInaccessibleItems } from '../review/reassignment';
import { acquireAccessLock, acquireOwnerLock } from './accessLock';
import { findActor } from './queries';
import { members } from './tables';

/** Throws `last_owner` unless the business has an owner other than `member`. */
export async function assertAnotherOwner(transaction: Transaction, member: Actor): Promise<void> {
  const otherOwnerCount = await transaction.$count(
    members,
    and(
      eq(members.businessId, member.businessId),
      eq(members.role, 'owner'),
      ne(members.id, member.id),
    ),
  );
  if (otherOwnerCount === 0) throw new ApiError('last_owner');
}

/** Revokes the unused invites of `formerOwner` and passes their locks to the remaining owners. */
export async function endOwnership(
  transaction: Transaction,
  actor: Actor,
  formerOwner: Actor,
  now: Date,
): Promise<void> {
  await revokeUnusedInvites(transaction, actor, now, eq(invites.createdBy, formerOwner.id));
  await restoreOwnerReach(transaction, formerOwner.businessId, now);
}

/** A member id is an account id, so a lock that kept it would admit the account on re-joining. */
async function removeFromLocks(transaction: Transaction, { id, businessId }: Actor): Promise<void> {
  const drawerIds = transaction
    .select({ id: drawers.id })
    .from(drawers)
    .where(eq(drawers.businessId, businessId));
  const targets = [
    { table: drawers, isInBusiness: eq(drawers.businessId, businessId) },
    { table: folders, isInBusiness: inArray(folders.drawerId, drawerIds) },
    { table: documents, isInBusiness: eq(documents.businessId, businessId) },
  ];
  for (const { table, isInBusiness } of targets) {
    await transaction
      .update(table)
      .set({ lockedTo: sql`array_remove(${table.lockedTo}, ${id}::uuid)` })
      .where(and(isInBusiness, arrayContains(table.lockedTo, [id])));
  }
}

/**
 * Deletes the membership, repairs the locks and passes the open review items to `successorId` or an
 * owner. The caller holds the exclusive access lock.
 */
export async function endMembership(
  transaction: Transaction,
  actor: Actor,
  member: Actor,
  now: Date,
  successorId?: string,
): Promise<void> {
  if (isOwner(member)) await assertAnotherOwner(transaction, member);
  await transaction.delete(members).where(eq(members.id, member.id));
  if (isOwner(member)) await endOwnership(transaction, actor, member, now);
  await removeFromLocks(transaction, member);

  const { businessId } = member;
  await reassignInaccessibleItems(transaction, { businessId, preferredMemberId: successorId }, now);
  await transaction
    .update(documents)
    .set({ assigneeId: successorId ?? null })
    .where(and(eq(documents.businessId, businessId), eq(documents.assigneeId, member.id)));
}

async function assertValidSuccessor(
  transaction: Transaction,
  member: Actor,
  successorId: string,
): Promise<void> {
  if (successorId === member.id) {
    throw new ApiError('invalid_request', { message: 'Choose someone else to take their items.' });
  }
  const successor = await findActor(transaction, member.businessId, successorId);
  if (!successor) throw new ApiError('forbidden');
}

export function removeMember(
  { database, clock }: Dependencies,
  actor: Actor,
  memberId: string,
  successorId?: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const owner = await acquireOwnerLock(transaction, actor);
    const member = await findActor(transaction, owner.businessId, memberId);
    if (!member) throw new ApiError('forbidden');
    if (successorId) await assertValidSuccessor(transaction, member, successorId);
    const now = clock.now();
    await recordAuditEvent(transaction, {
      actor: owner,
      action: member.id === owner.id ? 'leave_business' : 'remove_member',
      subjectType: 'member',
      subjectId: member.id,
      at: now,
    });
    await endMembership(transaction, owner, member, now, successorId);
  });
}

export function leaveBusiness({ database, clock }: Dependencies, actor: Actor): Promise<void> {
  return database.transaction(async (transaction) => {
    const member = await acquireAccessLock(transaction, actor, 'exclusive');
    const now = clock.now();
    await recordAuditEvent(transaction, {
      actor: member,
      action: 'leave_business',
      subjectType: 'member',
      subjectId: member.id,
      at: now,
    });
    await endMembership(transaction, actor, member, now);
  });
}
