import type { DocumentDetail, Drawer, Folder, LockBody } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { type ItemReference, loadVisibleItem, LOCKABLE_TABLES } from '../access/items';
import { loadVisibleDocument, loadVisibleDrawer, loadVisibleFolder } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import { listVisibleFolders, serializeDrawer, serializeFolder } from '../cabinet/queries';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { countVisibleDocuments } from '../documents/counts';
import { loadDocumentDetail } from '../documents/getDocument';
import { ApiError } from '../http/apiError';
import { reassignInaccessibleItems } from '../review/reassignment';
import { acquireOwnerLock } from '../team/accessLock';
import { listActors } from '../team/queries';
import { assertOwnerReach } from './ownerReach';

type LockedTo = LockBody['lockedTo'];

function isSameLock(left: LockedTo, right: LockedTo): boolean {
  if (left === null || right === null) return left === right;
  return left.length === right.length && left.every((memberId) => right.includes(memberId));
}

/** Returns the distinct `requestedIds` and the actor's id. Throws for an id that is not a member's. */
async function resolveLockedTo(
  transaction: Transaction,
  actor: Actor,
  requestedIds: LockedTo,
): Promise<LockedTo> {
  if (requestedIds === null) return null;
  const members = await listActors(transaction, actor.businessId);
  const memberIds = new Set(members.map((member) => member.id));
  if (!requestedIds.every((id) => memberIds.has(id))) throw new ApiError('forbidden');
  return [...new Set([...requestedIds, actor.id])];
}

/** Authorizes, writes and audits a lock. An unchanged lock writes nothing. */
async function writeLock(
  transaction: Transaction,
  actor: Actor,
  item: ItemReference,
  body: LockBody,
  now: Date,
): Promise<void> {
  await acquireOwnerLock(transaction, actor);
  const current = await loadVisibleItem(transaction, actor, item);
  const lockedTo = await resolveLockedTo(transaction, actor, body.lockedTo);
  if (isSameLock(current.lockedTo, lockedTo)) return;

  const table = LOCKABLE_TABLES[item.type];
  await transaction.update(table).set({ lockedTo }).where(eq(table.id, item.id));
  // A document stays reachable: `actor` is an owner who sees it, and every lock includes `actor`.
  if (item.type !== 'document') await assertOwnerReach(transaction, actor.businessId);
  await recordAuditEvent(transaction, {
    actor,
    action: lockedTo === null ? 'unlock' : 'lock',
    subjectType: item.type,
    subjectId: item.id,
    before: { lockedTo: current.lockedTo },
    after: { lockedTo },
    at: now,
  });
  const documentId = item.type === 'document' ? item.id : undefined;
  await reassignInaccessibleItems(transaction, { businessId: actor.businessId, documentId }, now);
}

export function setDrawerLock(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  body: LockBody,
): Promise<Drawer> {
  return database.transaction(async (transaction) => {
    await writeLock(transaction, actor, { type: 'drawer', id }, body, clock.now());
    const drawer = await loadVisibleDrawer(transaction, actor, id);
    return serializeDrawer(drawer, await listVisibleFolders(transaction, actor, id));
  });
}

export function setFolderLock(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  body: LockBody,
): Promise<Folder> {
  return database.transaction(async (transaction) => {
    await writeLock(transaction, actor, { type: 'folder', id }, body, clock.now());
    const folder = await loadVisibleFolder(transaction, actor, id);
    const counts = await countVisibleDocuments(transaction, actor);
    return serializeFolder(folder, counts.get(id));
  });
}

export function setDocumentLock(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
  body: LockBody,
): Promise<DocumentDetail> {
  return database.transaction(async (transaction) => {
    await writeLock(transaction, actor, { type: 'document', id }, body, clock.now());
    const document = await loadVisibleDocument(transaction, actor, id);
    return loadDocumentDetail(transaction, actor, document);
  });
}
