import { type DeadlineReason, deadlineReasonSchema, REMINDER_LEAD_DAYS } from '@drawerful/contract';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { addDays } from './calendarDates';
import { IS_OPEN_ITEM } from './queries';
import { hasOpenItems, reconcileDocument } from './reassignment';
import { reviewItems } from './tables';

/* A deadline item is a "due" or "expiry" item. Callers hold the document's row lock. */

export const DEADLINE_FIELDS = { due: 'dueDate', expiry: 'expiryDate' } as const;

const getLatestReviewQuery = memoizePreparedQuery((executor) =>
  executor
    .select({ assigneeId: reviewItems.assigneeId })
    .from(reviewItems)
    .where(
      and(
        eq(reviewItems.documentId, sql.placeholder('documentId')),
        eq(reviewItems.reason, 'review'),
      ),
    )
    .orderBy(desc(reviewItems.sequenceNumber))
    .limit(1),
);

/** Returns the chosen assignee, or else the latest reviewer, or else the creator. */
export async function findDeadlineAssigneeId(
  transaction: Transaction,
  document: DocumentRow,
): Promise<string> {
  if (document.assigneeId !== null) return document.assigneeId;
  const [latestReview] = await getLatestReviewQuery(transaction).execute({
    documentId: document.id,
  });
  return latestReview?.assigneeId ?? document.createdBy;
}

const getAssigneeUpdateQuery = memoizePreparedQuery((executor, formerAssigneeId?: string) =>
  executor
    .update(reviewItems)
    .set(buildPlaceholders(['assigneeId']))
    .where(
      and(
        eq(reviewItems.documentId, sql.placeholder('documentId')),
        IS_OPEN_ITEM,
        ne(reviewItems.reason, 'review'),
        formerAssigneeId ? eq(reviewItems.assigneeId, formerAssigneeId) : undefined,
      ),
    ),
);

/**
 * Moves the open deadline items to the result of `findDeadlineAssigneeId`. With `formerAssigneeId`
 * it moves only that member's, so that an item that was reassigned individually stays.
 */
export async function updateDeadlineAssignee(
  transaction: Transaction,
  document: DocumentRow,
  formerAssigneeId?: string,
): Promise<void> {
  await getAssigneeUpdateQuery(transaction, formerAssigneeId).execute({
    documentId: document.id,
    assigneeId: await findDeadlineAssigneeId(transaction, document),
  });
}

/** An open item keeps its assignee and note. Done items belong to the former date and are deleted. */
async function applyDateChange(
  transaction: Transaction,
  document: DocumentRow,
  reason: DeadlineReason,
): Promise<void> {
  const date = document[DEADLINE_FIELDS[reason]];
  const hasReason = and(eq(reviewItems.documentId, document.id), eq(reviewItems.reason, reason));
  if (date === null) {
    await transaction.delete(reviewItems).where(hasReason);
    return;
  }

  const dates = { date, remindOn: addDays(date, -REMINDER_LEAD_DAYS[reason]) };
  await transaction.delete(reviewItems).where(and(hasReason, eq(reviewItems.status, 'done')));
  const { rowCount } = await transaction.update(reviewItems).set(dates).where(hasReason);
  if (rowCount !== 0) return;
  await transaction.insert(reviewItems).values({
    businessId: document.businessId,
    documentId: document.id,
    assigneeId: await findDeadlineAssigneeId(transaction, document),
    reason,
    ...dates,
  });
}

/** Updates the items of a saved document and returns its row. `previous` is null for a new one. */
export async function syncDocumentItems(
  transaction: Transaction,
  previous: DocumentRow | null,
  document: DocumentRow,
  now: Date,
): Promise<DocumentRow> {
  const changedReasons = deadlineReasonSchema.options.filter((reason) => {
    const field = DEADLINE_FIELDS[reason];
    return document[field] !== (previous?.[field] ?? null);
  });
  if (changedReasons.length === 0 && !(await hasOpenItems(transaction, document.id)))
    return document;

  for (const reason of changedReasons) await applyDateChange(transaction, document, reason);
  if (previous && previous.assigneeId !== document.assigneeId) {
    await updateDeadlineAssignee(transaction, document);
  }
  return reconcileDocument(transaction, document, now);
}
