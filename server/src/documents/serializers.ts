import type { DocumentDetail, DocumentSummary, Page } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { findVisibleFolders } from '../access/loaders';
import type { FolderRow } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import type { DocumentRow } from './tables';

/** A document's columns, without the one that the database generates. */
export type DocumentValues = Omit<DocumentRow, 'arrivalNumber'>;

export function findSuggestedFolders(
  executor: QueryExecutor,
  actor: Actor,
  rows: DocumentValues[],
): Promise<Map<string, FolderRow>> {
  const folderIds = rows.flatMap((row) => row.suggestedFolderId ?? []);
  return findVisibleFolders(executor, actor, folderIds);
}

export function buildSummary(
  row: DocumentValues,
  visibleFolders: Map<string, FolderRow>,
): DocumentSummary {
  const { firstPageIndex, suggestedFolderId } = row;
  return {
    id: row.id,
    businessId: row.businessId,
    folderId: row.folderId,
    name: row.name,
    status: row.status,
    pageCount: row.pageCount,
    firstPage:
      firstPageIndex === null ? null : { index: firstPageIndex, rotation: row.firstPageRotation },
    sensitive: row.sensitive,
    holdReason: row.holdReason,
    lockedTo: row.lockedTo,
    paperDate: row.paperDate,
    dueDate: row.dueDate,
    expiryDate: row.expiryDate,
    assigneeId: row.assigneeId,
    paid: row.paid,
    source: row.source,
    needsPassword: row.needsPassword,
    createdBy: row.createdBy,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
    deletedAt: row.deletedAt?.toISOString() ?? null,
    suggestedName: row.suggestedName,
    suggestedFolderId:
      suggestedFolderId !== null && visibleFolders.has(suggestedFolderId)
        ? suggestedFolderId
        : null,
  };
}

/** Converts visible rows to list items. A suggested folder hidden from `actor` becomes null. */
export async function serializeDocumentSummaries(
  executor: QueryExecutor,
  actor: Actor,
  rows: DocumentValues[],
): Promise<DocumentSummary[]> {
  const visibleFolders = await findSuggestedFolders(executor, actor, rows);
  return rows.map((row) => buildSummary(row, visibleFolders));
}

export async function serializeDocumentDetail(
  executor: QueryExecutor,
  actor: Actor,
  row: DocumentValues,
  pages: Page[],
): Promise<DocumentDetail> {
  const visibleFolders = await findSuggestedFolders(executor, actor, [row]);
  return {
    ...buildSummary(row, visibleFolders),
    pages,
    nextIndex: row.nextPageIndex,
    reading: row.reading,
  };
}
