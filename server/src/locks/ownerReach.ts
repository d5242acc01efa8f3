import type { LockableType } from '@drawerful/contract';
import {
  and,
  eq,
  exists,
  isNotNull,
  isNull,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { buildLockCondition } from '../access/conditions';
import { LOCKABLE_TABLES } from '../access/items';
import { recordAuditEvents } from '../audit/recordEvent';
import { drawers, folders } from '../cabinet/tables';
import type { Transaction } from '../db/types';
import { documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { listActors } from '../team/queries';

/*
 * Invariant: for every drawer, folder and document, at least one owner passes all the locks on its
 * path. It covers empty folders, so a new document satisfies it without a check, and it covers
 * deleted items that can be restored. Callers must hold the exclusive access lock.
 */

/** Outermost first: repairing a container's lock can make its contents reachable. */
const LOCKABLE_TYPES: LockableType[] = ['drawer', 'folder', 'document'];

interface LockedItem {
  id: string;
  lockedTo: string[] | null;
}

/** Returns the condition that each of `owners` fails at least one of `locks`. */
function buildUnreachableCondition(owners: Actor[], locks: SQLWrapper[]): SQL | undefined {
  return and(
    ...owners.map((owner) =>
      or(...locks.map((lock) => sql`not ${buildLockCondition(owner, lock)}`)),
    ),
  );
}

function listUnreachableItems(
  transaction: Transaction,
  businessId: string,
  owners: Actor[],
  type: LockableType,
): Promise<LockedItem[]> {
  switch (type) {
    case 'drawer':
      return transaction
        .select({ id: drawers.id, lockedTo: drawers.lockedTo })
        .from(drawers)
        .where(
          and(
            eq(drawers.businessId, businessId),
            buildUnreachableCondition(owners, [drawers.lockedTo]),
          ),
        );
    case 'folder': {
      const hasDocuments = exists(
        transaction
          .select({ id: documents.id })
          .from(documents)
          .where(eq(documents.folderId, folders.id)),
      );
      return transaction
        .select({ id: folders.id, lockedTo: folders.lockedTo })
        .from(folders)
        .innerJoin(drawers, eq(drawers.id, folders.drawerId))
        .where(
          and(
            eq(drawers.businessId, businessId),
            buildUnreachableCondition(owners, [drawers.lockedTo, folders.lockedTo]),
            // A folder that was deleted on its own is restored only with one of its documents.
            or(isNull(folders.deletedAt), eq(folders.deletedAt, drawers.deletedAt), hasDocuments),
          ),
        );
    }
    case 'document':
      return transaction
        .select({ id: documents.id, lockedTo: documents.lockedTo })
        .from(documents)
        .leftJoin(folders, eq(folders.id, documents.folderId))
        .leftJoin(drawers, eq(drawers.id, folders.drawerId))
        .where(
          and(
            eq(documents.businessId, businessId),
            // A document without a lock is as reachable as its folder.
            isNotNull(documents.lockedTo),
            buildUnreachableCondition(owners, [
              drawers.lockedTo,
              folders.lockedTo,
              documents.lockedTo,
            ]),
          ),
        );
  }
}

async function listOwners(transaction: Transaction, businessId: string): Promise<Actor[]> {
  const members = await listActors(transaction, businessId);
  return members.filter(isOwner);
}

/** Throws `no_owner_access` if the uncommitted changes of `transaction` violate the invariant. */
export async function assertOwnerReach(
  transaction: Transaction,
  businessId: string,
): Promise<void> {
  const owners = await listOwners(transaction, businessId);
  for (const type of LOCKABLE_TYPES) {
    const items = await listUnreachableItems(transaction, businessId, owners, type);
    if (items.length > 0) throw new ApiError('no_owner_access');
  }
}

/**
 * Adds the remaining owners to each lock that violates the invariant, with a "lock" event. Call it
 * after an owner's demotion or removal, in the same transaction.
 */
export async function restoreOwnerReach(
  transaction: Transaction,
  businessId: string,
  now: Date,
): Promise<void> {
  const owners = await listOwners(transaction, businessId);
  const ownerIds = owners.map((owner) => owner.id);
  for (const type of LOCKABLE_TYPES) {
    const table = LOCKABLE_TABLES[type];
    const items = await listUnreachableItems(transaction, businessId, owners, type);
    const repairs = items.map(({ id, lockedTo }) => ({
      id,
      before: lockedTo,
      after: [...new Set([...(lockedTo ?? []), ...ownerIds])],
    }));
    await transaction.execute(sql`
      update ${table} set locked_to = repair.after
      from jsonb_to_recordset(${JSON.stringify(repairs)}) as repair (id uuid, after uuid[])
      where ${table.id} = repair.id`);
    await recordAuditEvents(
      transaction,
      repairs.map(({ id, before, after }) => ({
        actor: { id: null, businessId },
        action: 'lock',
        subjectType: type,
        subjectId: id,
        before: { lockedTo: before },
        after: { lockedTo: after },
        at: now,
      })),
    );
  }
}
