import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import type { DocumentVisibilityColumns } from '../access/conditions';
import { buildDocumentVisibility } from '../access/visibility';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { findActor } from '../team/queries';

/**
 * Returns a document's visibility columns as if `member` were its assignee. They omit the temporary
 * states: an unfinished upload and an "unread" hold.
 */
export function buildAssigneeColumns(member: Actor): DocumentVisibilityColumns {
  return {
    ...getTableColumns(documents),
    status: sql`'filed'`,
    holdReason: sql`nullif(${documents.holdReason}, 'unread')`,
    itemAssigneeIds: sql`array[${member.id}::uuid]`,
  };
}

/** Returns the predicate for the documents, deleted or not, that `member` would see as an assignee. */
export function buildAssigneeAccess(member: Actor): SQL {
  return buildDocumentVisibility(member, buildAssigneeColumns(member), { includeDeleted: true });
}

const getAccessQuery = memoizePreparedQuery((executor, assignee: Actor) =>
  executor
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.id, sql.placeholder('id')), buildAssigneeAccess(assignee))),
);

/** Returns the member `assigneeId`. Throws unless they can be assigned `document`. */
export async function loadAssignee(
  transaction: Transaction,
  document: DocumentRow,
  assigneeId: string,
): Promise<Actor> {
  const assignee = await findActor(transaction, document.businessId, assigneeId);
  if (!assignee) throw new ApiError('forbidden');
  const rows = await getAccessQuery(transaction, assignee).execute({ id: document.id });
  if (rows.length === 0) {
    throw new ApiError('assignee_no_access', {
      message: `${assignee.displayName} doesn't have access. Choose someone else.`,
    });
  }
  return assignee;
}
