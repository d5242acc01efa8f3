import {
  type DocumentDetail,
  findMergeError,
  type HoldReason,
  MAX_PAGES_PER_DOCUMENT,
  type MergeDocumentsBody,
} from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { loadDocumentDetail } from '../documents/getDocument';
import type { DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { type EditContext, recordDocumentEvent, runEditTransaction } from './context';
import { mergeReviewItems } from './mergeReviewItems';
import { buildRetainedPageFilter, listPageRows } from './queries';
import { refreshDocument } from './refreshDocument';
import { transferPages } from './transferPages';

/** Locks in id order, to avoid deadlocks, and returns the rows in the order of `ids`. */
async function lockDocuments(
  { transaction, actor }: EditContext,
  ids: string[],
): Promise<DocumentRow[]> {
  const rows: DocumentRow[] = [];
  for (const id of ids.toSorted()) {
    rows.push(await loadVisibleDocument(transaction, actor, id, { forUpdate: true }));
  }
  return rows.sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

function assertMergeAllowed(rows: DocumentRow[]): void {
  const message = findMergeError(rows);
  if (message) throw new ApiError('pages_not_editable', { message });
  const pageCount = rows.reduce((sum, row) => sum + row.pageCount, 0);
  if (pageCount > MAX_PAGES_PER_DOCUMENT) throw new ApiError('too_many_pages');
}

function mergeHoldReasons(rows: DocumentRow[]): HoldReason | null {
  if (rows.some((row) => row.holdReason === 'personal')) return 'personal';
  return rows.some((row) => row.holdReason !== null) ? 'unread' : null;
}

/** Transfers all pages, removed ones too, and deletes `sources`. Returns the next unused index. */
async function appendSources(
  context: EditContext,
  target: DocumentRow,
  sources: DocumentRow[],
): Promise<number> {
  const { transaction, actor, now } = context;
  let startIndex = target.nextPageIndex;
  for (const source of sources) {
    const pageRows = await listPageRows(transaction, buildRetainedPageFilter(source.id));
    await transferPages(context, {
      sourceId: source.id,
      pageRows,
      targetId: target.id,
      startIndex,
    });
    await recordDocumentEvent(context, source.id, 'merge_into');
    await refreshDocument(context, source, { deletedAt: now, deletedBy: actor.id });
    startIndex += pageRows.length;
  }
  return startIndex;
}

/** Appends the pages of the other documents to the first of `documentIds`. */
export function mergeDocuments(
  dependencies: Dependencies,
  requestActor: Actor,
  { documentIds, name }: MergeDocumentsBody,
): Promise<DocumentDetail> {
  return runEditTransaction(dependencies, requestActor, async (context) => {
    const { transaction, actor } = context;
    const rows = await lockDocuments(context, documentIds);
    const [target, ...sources] = rows;
    if (!target) throw new Error('documentIds is empty');
    assertMergeAllowed(rows);

    const dates = await mergeReviewItems(transaction, target, sources);
    const nextPageIndex = await appendSources(context, target, sources);
    await recordDocumentEvent(context, target.id, 'merge', {
      after: { sourceCount: sources.length },
    });
    const hasOneCreator = sources.every((source) => source.createdBy === target.createdBy);
    const merged = await refreshDocument(context, target, {
      ...dates,
      name: name ?? target.name,
      nextPageIndex,
      sensitive: rows.some((row) => row.sensitive),
      holdReason: mergeHoldReasons(rows),
      // A creator always sees their basket entry, and only `actor` is known to see every source.
      createdBy: hasOneCreator ? target.createdBy : actor.id,
    });
    return loadDocumentDetail(transaction, actor, merged);
  });
}
