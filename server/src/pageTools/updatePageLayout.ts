import { isDeepStrictEqual } from 'node:util';
import type { DocumentDetail, PagePlacement, UpdatePageLayoutBody } from '@drawerful/contract';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument, loadVisibleFolder } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { loadDocumentDetail } from '../documents/getDocument';
import type { DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { pages } from '../pages/tables';
import { type EditContext, recordDocumentEvent, runEditTransaction } from './context';
import { createSplitPart } from './createSplitPart';
import { assertPagesEditable } from './getPageLayout';
import { comparePages, listIndexes } from './pageChanges';
import { buildEditablePageFilter, listPageRows, type PageRow } from './queries';
import { refreshDocument } from './refreshDocument';

/** Locks the folder first, so that marking it sensitive cannot miss an uncommitted part. */
async function lockDocument({ transaction, actor }: EditContext, id: string): Promise<DocumentRow> {
  const { folderId } = await loadVisibleDocument(transaction, actor, id);
  if (folderId !== null) await loadVisibleFolder(transaction, actor, folderId, { forShare: true });
  const document = await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
  if (document.folderId !== folderId) throw new ApiError('pages_changed');
  return document;
}

/** Returns the row of each placement, with the placement's rotation. */
function resolvePlacements(
  rowsByIndex: Map<number, PageRow>,
  placements: PagePlacement[],
): PageRow[] {
  return placements.map(({ index, rotation }) => {
    const row = rowsByIndex.get(index);
    if (!row) throw new ApiError('page_not_found');
    return { ...row, rotation, removedAt: null, removedBy: null };
  });
}

/** Every row exists, so the upsert is a multi-row update. */
async function savePageRows({ transaction }: EditContext, pageRows: PageRow[]): Promise<void> {
  await transaction
    .insert(pages)
    .values(pageRows.map((page, position) => ({ ...page, position })))
    .onConflictDoUpdate({
      target: [pages.documentId, pages.index],
      set: {
        position: sql`excluded.position`,
        rotation: sql`excluded.rotation`,
        removedAt: null,
        removedBy: null,
      },
    });
}

async function removePages(
  { transaction, actor, now }: EditContext,
  documentId: string,
  indexes: number[],
): Promise<void> {
  await transaction
    .update(pages)
    .set({ removedAt: now, removedBy: actor.id })
    .where(and(eq(pages.documentId, documentId), inArray(pages.index, indexes)));
}

async function applyPageLayout(
  context: EditContext,
  document: DocumentRow,
  body: UpdatePageLayoutBody,
): Promise<DocumentRow> {
  const { id } = document;
  const rows = await listPageRows(context.transaction, buildEditablePageFilter(context.actor, id));
  const currentRows = rows.filter((row) => row.removedAt === null);
  if (!isDeepStrictEqual(listIndexes(currentRows), body.expectedIndexes)) {
    throw new ApiError('pages_changed');
  }

  const rowsByIndex = new Map(rows.map((row) => [row.index, row]));
  const keptRows = resolvePlacements(rowsByIndex, body.pages);
  const parts = body.splitParts.map((part) => ({
    name: part.name,
    pageRows: resolvePlacements(rowsByIndex, part.pages),
  }));
  const changes = comparePages(currentRows, [
    ...keptRows,
    ...parts.flatMap((part) => part.pageRows),
  ]);
  const { name = document.name } = body;
  if (!changes && parts.length === 0 && name === document.name) return document;

  await savePageRows(context, keptRows);
  if (changes) {
    await removePages(context, id, changes.removedIndexes);
    await recordDocumentEvent(context, id, 'edit_pages', { after: { ...changes } });
  }
  for (const part of parts) await createSplitPart(context, document, part);
  if (parts.length > 0) {
    await recordDocumentEvent(context, id, 'split', {
      after: { partCount: parts.length + 1, pageCount: keptRows.length },
    });
  }

  // A release covers only the pages that were current at that time.
  const hasRestoredPages = changes !== null && changes.restoredIndexes.length > 0;
  const holdReason = document.holdReason ?? (hasRestoredPages ? 'unread' : null);
  return refreshDocument(context, document, { name, holdReason });
}

/** Applies all of `body` or none of it. Stored files and page indexes never change. */
export function updatePageLayout(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  body: UpdatePageLayoutBody,
): Promise<DocumentDetail> {
  return runEditTransaction(dependencies, actor, async (context) => {
    const document = await lockDocument(context, id);
    assertPagesEditable(document);
    const updated = await applyPageLayout(context, document, body);
    return loadDocumentDetail(context.transaction, context.actor, updated);
  });
}
