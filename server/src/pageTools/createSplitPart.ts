import { randomUUID } from 'node:crypto';
import { type DocumentRow, documents } from '../documents/tables';
import { isPersonalName } from '../screening/personalName';
import { indexDocumentName } from '../search/indexing';
import { type EditContext, recordDocumentEvent } from './context';
import type { PageRow } from './queries';
import { refreshDocument } from './refreshDocument';
import { transferPages } from './transferPages';

/**
 * Transfers `pageRows` to a new document that is visible to no one who cannot see `source`. Due and
 * expiry dates stay with `source`, so that one bill does not produce several reminders.
 */
export async function createSplitPart(
  context: EditContext,
  source: DocumentRow,
  { name, pageRows }: { name: string; pageRows: PageRow[] },
): Promise<void> {
  const { transaction, now } = context;
  const { folderId, sensitive, paperDate } = source;
  const [part] = await transaction
    .insert(documents)
    .values({
      id: randomUUID(),
      businessId: source.businessId,
      folderId,
      name,
      status: source.status,
      source: source.source,
      expectedFileCount: 0,
      sensitive,
      holdReason: folderId === null && isPersonalName(name) ? 'personal' : source.holdReason,
      lockedTo: source.lockedTo,
      paperDate,
      createdBy: source.createdBy,
      capturedAt: source.capturedAt,
      createdAt: now,
      updatedAt: now,
      nextPageIndex: pageRows.length,
    })
    .returning();
  if (!part) throw new Error(`INSERT returned no row for a part of documentId=${source.id}`);

  await indexDocumentName(transaction, part);
  await transferPages(context, { sourceId: source.id, pageRows, targetId: part.id, startIndex: 0 });
  await recordDocumentEvent(context, part.id, 'create_from_split', {
    after: { name, folderId, sensitive, paperDate, pageCount: pageRows.length },
  });
  await refreshDocument(context, part);
}
