import type { ReviewItem } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import type { FolderRow } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { buildSummary, findSuggestedFolders } from '../documents/serializers';
import type { DocumentRow } from '../documents/tables';
import type { ReviewItemRow } from './tables';

export interface ItemWithDocument {
  item: ReviewItemRow;
  document: DocumentRow;
}

export function buildReviewItem(
  { item, document }: ItemWithDocument,
  visibleFolders: Map<string, FolderRow>,
): ReviewItem {
  return {
    id: item.id,
    documentId: item.documentId,
    assigneeId: item.assigneeId,
    assignedBy: item.assignedBy,
    reason: item.reason,
    date: item.date,
    remindOn: item.remindOn,
    note: item.note,
    status: item.status,
    doneAt: item.doneAt?.toISOString() ?? null,
    document: buildSummary(document, visibleFolders),
  };
}

export async function serializeReviewItem(
  executor: QueryExecutor,
  actor: Actor,
  row: ItemWithDocument,
): Promise<ReviewItem> {
  return buildReviewItem(row, await findSuggestedFolders(executor, actor, [row.document]));
}
