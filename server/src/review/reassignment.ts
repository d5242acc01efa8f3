import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { recordAuditEvents } from '../audit/recordEvent';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import { listActors } from '../team/queries';
import { buildAssigneeAccess } from './assigneeAccess';
import { refreshDocumentColumns } from './documentColumns';
import { IS_OPEN_ITEM } from './queries';
import { reviewItems } from './tables';

interface ReassignmentOptions {
  businessId: string;
  /** Limits the check to one document. */
  documentId?: string;
  /** A member who is tried before the owners. */
  preferredMemberId?: string;
}

type ItemScope = 'business' | 'document';

function buildOpenItemFilter(scope: ItemScope): SQL | undefined {
  const isInScope =
    scope === 'document'
      ? eq(reviewItems.documentId, sql.placeholder('documentId'))
      : eq(reviewItems.businessId, sql.placeholder('businessId'));
  return and(IS_OPEN_ITEM, isInScope);
}

const getAssigneesQuery = memoizePreparedQuery((executor, scope: ItemScope) =>
  executor
    .selectDistinct({ assigneeId: reviewItems.assigneeId })
    .from(reviewItems)
    .where(buildOpenItemFilter(scope)),
);

/** Locks the items' documents. An undefined `assignee` has left the business and sees nothing. */
const getInaccessibleItemsQuery = memoizePreparedQuery(
  (executor, scope: ItemScope, assignee: Actor | undefined) =>
    executor
      .select({ id: reviewItems.id })
      .from(reviewItems)
      .innerJoin(documents, eq(documents.id, reviewItems.documentId))
      .where(
        and(
          buildOpenItemFilter(scope),
          eq(reviewItems.assigneeId, sql.placeholder('assigneeId')),
          assignee && not(buildAssigneeAccess(assignee)),
        ),
      )
      .for('no key update', { of: documents }),
);

export async function hasOpenItems(transaction: Transaction, documentId: string): Promise<boolean> {
  const assigneeRows = await getAssigneesQuery(transaction, 'document').execute({ documentId });
  return assigneeRows.length > 0;
}

/** Gives `recipient` those of `itemIds` that they can see and `formerAssigneeId` still has. */
async function transferItems(
  transaction: Transaction,
  itemIds: string[],
  formerAssigneeId: string,
  recipient: Actor,
  now: Date,
): Promise<void> {
  const items = await transaction
    .update(reviewItems)
    .set({ assigneeId: recipient.id })
    .from(documents)
    .where(
      and(
        sql`${reviewItems.id} = any(${sql.param(itemIds)}::uuid[])`,
        eq(reviewItems.assigneeId, formerAssigneeId),
        eq(documents.id, reviewItems.documentId),
        buildAssigneeAccess(recipient),
      ),
    )
    .returning({ documentId: reviewItems.documentId, reason: reviewItems.reason });
  if (items.length === 0) return;

  await refreshDocumentColumns(
    transaction,
    items.map((item) => item.documentId),
  );
  await recordAuditEvents(
    transaction,
    items.map(({ documentId, reason }) => ({
      actor: { id: null, businessId: recipient.businessId },
      action: 'reassign_review',
      subjectType: 'document',
      subjectId: documentId,
      before: { assigneeId: formerAssigneeId },
      after: { reason, assigneeId: recipient.id },
      at: now,
    })),
  );
}

/**
 * Passes each open item whose assignee cannot see its document to an owner who can. Every change
 * that can reduce a member's access calls this last, in the same transaction.
 */
export async function reassignInaccessibleItems(
  transaction: Transaction,
  { businessId, documentId, preferredMemberId }: ReassignmentOptions,
  now: Date,
): Promise<void> {
  const scope = documentId ? 'document' : 'business';
  const scopeIds = { businessId, documentId };
  const assigneeRows = await getAssigneesQuery(transaction, scope).execute(scopeIds);
  if (assigneeRows.length === 0) return;

  const members = await listActors(transaction, businessId);
  const recipients = [
    ...members.filter((member) => member.id === preferredMemberId),
    ...members.filter(isOwner),
  ];
  for (const { assigneeId } of assigneeRows) {
    const assignee = members.find((member) => member.id === assigneeId);
    const itemsQuery = getInaccessibleItemsQuery(transaction, scope, assignee);
    const items = await itemsQuery.execute({ ...scopeIds, assigneeId });
    const itemIds = items.map((item) => item.id);
    if (itemIds.length === 0) continue;
    for (const recipient of recipients) {
      await transferItems(transaction, itemIds, assigneeId, recipient, now);
    }
  }
}

/** Restores the invariants after a change to a document's items. Returns the current row. */
export async function reconcileDocument(
  transaction: Transaction,
  { id, businessId }: DocumentRow,
  now: Date,
): Promise<DocumentRow> {
  await reassignInaccessibleItems(transaction, { businessId, documentId: id }, now);
  const [document] = await refreshDocumentColumns(transaction, [id]);
  if (!document) throw new Error(`No document with id=${id}`);
  return document;
}
