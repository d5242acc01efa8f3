import { randomUUID } from 'node:crypto';
import { type CreateReviewItemBody, getLocalDate, type ReviewItem } from '@drawerful/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Dependencies } from '../dependencies';
import { acquireAccessLock } from '../team/accessLock';
import { loadAssignee } from './assigneeAccess';
import { findDeadlineAssigneeId, updateDeadlineAssignee } from './deadlineItems';
import { IS_OPEN_ITEM, loadItemRow } from './queries';
import { reconcileDocument } from './reassignment';
import { serializeReviewItem } from './serializers';
import { reviewItems } from './tables';

const getDeleteQuery = memoizePreparedQuery((executor) =>
  executor
    .delete(reviewItems)
    .where(
      and(
        IS_OPEN_ITEM,
        eq(reviewItems.documentId, sql.placeholder('documentId')),
        eq(reviewItems.assigneeId, sql.placeholder('assigneeId')),
        eq(reviewItems.reason, 'review'),
      ),
    )
    .returning({ id: reviewItems.id }),
);

const getInsertQuery = memoizePreparedQuery((executor) =>
  executor
    .insert(reviewItems)
    .values(
      buildPlaceholders([
        'id',
        'businessId',
        'documentId',
        'reason',
        'assigneeId',
        'assignedBy',
        'note',
        'date',
        'remindOn',
      ]),
    ),
);

/** Assigns a document for review. It replaces the assignee's open "review" item, keeping its id. */
export function createReviewItem(
  { database, clock }: Dependencies,
  requestActor: Actor,
  documentId: string,
  body: CreateReviewItemBody,
): Promise<ReviewItem> {
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    const current = await loadVisibleDocument(transaction, actor, documentId, { forUpdate: true });
    const assignee = await loadAssignee(transaction, current, body.assigneeId);
    const formerDeadlineAssigneeId = await findDeadlineAssigneeId(transaction, current);

    const [replacedItem] = await getDeleteQuery(transaction).execute({
      documentId,
      assigneeId: assignee.id,
    });
    const id = replacedItem?.id ?? randomUUID();
    const now = clock.now();
    const values = {
      reason: 'review',
      assigneeId: assignee.id,
      note: body.note || null,
      remindOn: body.remindOn ?? getLocalDate(now, assignee.timeZone),
    } as const;
    await getInsertQuery(transaction).execute({
      ...values,
      id,
      businessId: actor.businessId,
      documentId,
      assignedBy: actor.id,
      date: values.remindOn,
    });
    await recordAuditEvent(transaction, {
      actor,
      action: 'assign_review',
      subjectType: 'document',
      subjectId: documentId,
      after: values,
      at: now,
    });

    await updateDeadlineAssignee(transaction, current, formerDeadlineAssigneeId);
    const document = await reconcileDocument(transaction, current, now);
    const item = await loadItemRow(transaction, id);
    return serializeReviewItem(transaction, actor, { item, document });
  });
}
