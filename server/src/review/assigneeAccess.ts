import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import type { DocumentVisibilityColumns } from '../access/conditions';
import { buildDocumentVisibility } from '../access/visibility';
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

/** Returns the member `assigneeId`. Throws unless they can be assigned `document`. */
export async function loadAssignee(
  transaction: Transaction,
  document: DocumentRow,
  assigneeId: string,
): Promise<Actor> {
  const assignee = await findActor(transaction, document.businessId, assigneeId);
  if (!assignee) throw new ApiError('forbidden');
  const rowCount = await transaction.$count(
    documents,
    and(eq(documents.id, document.id), buildAssigneeAccess(assignee)),
  );
  if (rowCount === 0) {
    throw new ApiError('assignee_no_access', {
      message: `${assignee.displayName} can't see this paper. Choose someone else.`,
    });
  }
  return assignee;
}
