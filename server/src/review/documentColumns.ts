import { sql } from 'drizzle-orm';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import { IS_OPEN_ITEM } from './queries';
import { reviewItems } from './tables';

const getRefreshQuery = memoizePreparedQuery((executor) => {
  const fromItems = sql`from ${reviewItems} where ${reviewItems.documentId} = ${documents.id}`;
  // The chosen assignee sorts first, so they are replaced only once they hold no such item.
  const deadlineAssigneeId = sql`(select ${reviewItems.assigneeId} ${fromItems}
    and ${IS_OPEN_ITEM} and ${reviewItems.reason} <> 'review' and ${documents.assigneeId} is not null
    order by ${reviewItems.assigneeId} <> ${documents.assigneeId}, ${reviewItems.date} limit 1)`;
  return executor
    .update(documents)
    .set({
      paid: sql`(select coalesce(every(${reviewItems.status} = 'done'), false) ${fromItems}
        and ${reviewItems.reason} = 'due')`,
      itemAssigneeIds: sql`(select array_agg(distinct ${reviewItems.assigneeId}) ${fromItems})`,
      assigneeId: sql`coalesce(${deadlineAssigneeId}, ${documents.assigneeId})`,
    })
    .where(sql`${documents.id} = any(${sql.placeholder('documentIds')}::uuid[])`)
    .returning();
});

/** Recomputes the columns of `documents` that derive from review items, and returns the rows. */
export function refreshDocumentColumns(
  transaction: Transaction,
  documentIds: string[],
): Promise<DocumentRow[]> {
  return getRefreshQuery(transaction).execute({ documentIds });
}
