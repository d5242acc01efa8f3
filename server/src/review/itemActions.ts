import { type AuditAction, getLocalDate, type UpdateReviewItemBody } from '@drawerful/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import type { ChangedFields } from '../audit/tables';
import type { Transaction } from '../db/types';
import { ApiError } from '../http/apiError';
import { loadAssignee } from './assigneeAccess';
import type { ItemWithDocument } from './serializers';
import { type ReviewItemRow, reviewItems } from './tables';

/** An item that `actor` may change. `transaction` holds the row lock of `document`. */
export interface ItemContext extends ItemWithDocument {
  transaction: Transaction;
  actor: Actor;
  now: Date;
}

async function updateItemRow(
  { transaction, item }: ItemContext,
  values: Partial<ReviewItemRow>,
): Promise<void> {
  await transaction.update(reviewItems).set(values).where(eq(reviewItems.id, item.id));
}

function recordItemEvent(
  { transaction, actor, item, now }: ItemContext,
  action: AuditAction,
  { before, after }: { before?: ChangedFields; after?: ChangedFields } = {},
): Promise<void> {
  return recordAuditEvent(transaction, {
    actor,
    action,
    subjectType: 'document',
    subjectId: item.documentId,
    before,
    after: { reason: item.reason, ...after },
    at: now,
  });
}

/** Opens a copy of the item for `recipientId` that counts at once. */
async function insertSuccessor(
  { transaction, actor, item, document, now }: ItemContext,
  recipientId: string,
  note: string | null,
): Promise<void> {
  const recipient = await loadAssignee(transaction, document, recipientId);
  const today = getLocalDate(now, recipient.timeZone);
  await transaction.insert(reviewItems).values({
    businessId: item.businessId,
    documentId: item.documentId,
    assigneeId: recipient.id,
    assignedBy: actor.id,
    reason: item.reason,
    date: item.reason === 'review' ? today : item.date,
    remindOn: today,
    note,
    predecessorId: item.id,
  });
}

export async function completeItem(
  context: ItemContext,
  body: UpdateReviewItemBody,
): Promise<void> {
  const note = body.note || null;
  const passToId = body.passToId ?? null;
  await updateItemRow(context, { status: 'done', doneAt: context.now });
  if (passToId !== null) await insertSuccessor(context, passToId, note);
  await recordItemEvent(context, 'complete_review', { after: { note, passToId } });
}

/** Undoes `completeItem`, unless the successor is already done. */
export async function reopenItem(context: ItemContext): Promise<void> {
  const { transaction, item } = context;
  const isSuccessor = and(
    eq(reviewItems.documentId, item.documentId),
    eq(reviewItems.predecessorId, item.id),
  );
  const [successor] = await transaction.select().from(reviewItems).where(isSuccessor);
  if (successor?.status === 'done') {
    throw new ApiError('review_item_done', {
      message: 'The person it was passed to has already marked it done.',
    });
  }
  await transaction.delete(reviewItems).where(isSuccessor);
  await updateItemRow(context, { status: 'open', doneAt: null });
  await recordItemEvent(context, 'reopen_review');
}

/** A due or expiry date belongs to the document, so only a "review" item's `date` moves. */
export async function snoozeItem(context: ItemContext, remindOn: string): Promise<void> {
  const { item } = context;
  await updateItemRow(context, { remindOn, date: item.reason === 'review' ? remindOn : item.date });
  await recordItemEvent(context, 'snooze_review', {
    before: { remindOn: item.remindOn },
    after: { remindOn },
  });
}

export async function reassignItem(context: ItemContext, assigneeId: string): Promise<void> {
  await loadAssignee(context.transaction, context.document, assigneeId);
  await updateItemRow(context, { assigneeId });
  await recordItemEvent(context, 'reassign_review', {
    before: { assigneeId: context.item.assigneeId },
    after: { assigneeId },
  });
}
