import type { ReviewItem, UpdateReviewItemBody } from '@drawerful/contract';
import { type Actor, isOwner } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { acquireAccessLock } from '../team/accessLock';
import { findDeadlineAssigneeId, updateDeadlineAssignee } from './deadlineItems';
import {
  completeItem,
  type ItemContext,
  reassignItem,
  reopenItem,
  snoozeItem,
} from './itemActions';
import { loadItemRow } from './queries';
import { reconcileDocument } from './reassignment';
import { type ItemWithDocument, serializeReviewItem } from './serializers';

/** Authorizes the item's assignee or an owner, and locks the document's row. */
async function loadEditableItem(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<ItemWithDocument> {
  const { documentId } = await loadItemRow(transaction, id);
  const document = await loadVisibleDocument(transaction, actor, documentId, { forUpdate: true });
  // Read again, because the item may have changed before the lock was granted.
  const item = await loadItemRow(transaction, id);
  if (item.assigneeId !== actor.id && !isOwner(actor)) throw new ApiError('forbidden');
  return { item, document };
}

/** Fields that equal the item's values are ignored, so a repeated request changes nothing. */
async function applyUpdate(context: ItemContext, body: UpdateReviewItemBody): Promise<void> {
  const { item } = context;
  const { status = item.status, remindOn = item.remindOn, assigneeId = item.assigneeId } = body;
  const isSnooze = remindOn !== item.remindOn;
  const isReassignment = assigneeId !== item.assigneeId;
  if (status === 'done' && (isSnooze || isReassignment)) throw new ApiError('review_item_done');

  if (item.status === 'open' && status === 'done') await completeItem(context, body);
  if (item.status === 'done' && status === 'open') await reopenItem(context);
  if (isSnooze) await snoozeItem(context, remindOn);
  if (isReassignment) await reassignItem(context, assigneeId);
}

export function updateReviewItem(
  { database, clock }: Dependencies,
  requestActor: Actor,
  id: string,
  body: UpdateReviewItemBody,
): Promise<ReviewItem> {
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    const current = await loadEditableItem(transaction, actor, id);
    const formerDeadlineAssigneeId = await findDeadlineAssigneeId(transaction, current.document);

    const now = clock.now();
    await applyUpdate({ ...current, transaction, actor, now }, body);

    await updateDeadlineAssignee(transaction, current.document, formerDeadlineAssigneeId);
    const document = await reconcileDocument(transaction, current.document, now);
    const item = await loadItemRow(transaction, id);
    return serializeReviewItem(transaction, actor, { item, document });
  });
}
