import { type DeadlineReason, deadlineReasonSchema } from '@drawerful/contract';
import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { DEADLINE_FIELDS } from '../review/deadlineItems';
import { IS_OPEN_ITEM } from '../review/queries';
import { reviewItems } from '../review/tables';

type DeadlineDates = Partial<Pick<DocumentRow, 'dueDate' | 'expiryDate'>>;

function buildItemFilter(rows: DocumentRow[], reason: DeadlineReason | 'review'): SQL | undefined {
  const documentIds = rows.map((row) => row.id);
  return and(inArray(reviewItems.documentId, documentIds), eq(reviewItems.reason, reason));
}

/** Returns the document with the earliest open deadline, or else with the earliest done one. */
async function findEarliestDeadline(
  transaction: Transaction,
  rows: DocumentRow[],
  reason: DeadlineReason,
): Promise<DocumentRow | undefined> {
  const [item] = await transaction
    .select({ documentId: reviewItems.documentId })
    .from(reviewItems)
    .where(buildItemFilter(rows, reason))
    .orderBy(desc(IS_OPEN_ITEM), reviewItems.date, reviewItems.sequenceNumber)
    .limit(1);
  return rows.find((row) => row.id === item?.documentId);
}

/**
 * Gives `target` every "review" item, and the items of one due date and one expiry date. Returns
 * the dates that the caller must set on `target`.
 */
export async function mergeReviewItems(
  transaction: Transaction,
  target: DocumentRow,
  sources: DocumentRow[],
): Promise<DeadlineDates> {
  async function moveItems(filter: SQL | undefined): Promise<void> {
    await transaction.update(reviewItems).set({ documentId: target.id }).where(filter);
  }

  await moveItems(buildItemFilter(sources, 'review'));
  const dates: DeadlineDates = {};
  for (const reason of deadlineReasonSchema.options) {
    const earliest = await findEarliestDeadline(transaction, [target, ...sources], reason);
    if (!earliest || earliest === target) continue;
    await transaction.delete(reviewItems).where(buildItemFilter([target], reason));
    await moveItems(buildItemFilter([earliest], reason));
    dates[DEADLINE_FIELDS[reason]] = earliest[DEADLINE_FIELDS[reason]];
  }
  return dates;
}
