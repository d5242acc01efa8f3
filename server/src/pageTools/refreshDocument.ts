import type { HoldReason } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import { type ChangeKind, listChanges } from '../audit/changes';
import { type DocumentRow, documents } from '../documents/tables';
import { buildCurrentPageFilter } from '../pages/queries';
import { files, pages } from '../pages/tables';
import { advanceReading } from '../reading/advanceReading';
import { reconcileDocument } from '../review/reassignment';
import { isPersonalName } from '../screening/personalName';
import { indexDocumentName } from '../search/indexing';
import { type EditContext, recordDocumentEvent } from './context';

/** The audited fields that a split or a merge can change. */
const CHANGE_KINDS: ChangeKind<DocumentRow>[] = [
  { action: 'rename', fields: ['name'] },
  { action: 'change_sensitivity', fields: ['sensitive'] },
  { action: 'change_dates', fields: ['dueDate', 'expiryDate'] },
];

/**
 * A held entry is screened again. A "personal" hold stays until a member releases it, because one
 * page of a personal paper can look ordinary without the others.
 */
function resolveHoldReason(previous: DocumentRow, updated: DocumentRow): HoldReason | null {
  if (updated.folderId !== null) return null;
  if (updated.name !== previous.name && isPersonalName(updated.name)) return 'personal';
  return updated.holdReason === 'unrecognized' ? 'unread' : updated.holdReason;
}

async function computePageColumns(
  { transaction }: EditContext,
  documentId: string,
): Promise<Partial<DocumentRow>> {
  const currentPages = await transaction
    .select({ index: pages.index, rotation: pages.rotation, mediaType: files.mediaType })
    .from(pages)
    .innerJoin(files, eq(files.id, pages.fileId))
    .where(buildCurrentPageFilter(documentId))
    .orderBy(pages.position);
  const [firstPage] = currentPages;
  return {
    pageCount: currentPages.length,
    firstPageIndex: firstPage?.index ?? null,
    firstPageRotation: firstPage?.rotation ?? 0,
    hasPdf: currentPages.some((page) => page.mediaType === 'application/pdf'),
  };
}

/**
 * Saves and audits `values`, then updates everything that derives from the current pages: the
 * denormalized columns, search index, hold and review items. `document` is locked by the caller.
 */
export async function refreshDocument(
  context: EditContext,
  document: DocumentRow,
  values: Partial<DocumentRow> = {},
): Promise<DocumentRow> {
  const { transaction, keys, now } = context;
  const columns: Partial<DocumentRow> = {
    ...values,
    ...(await computePageColumns(context, document.id)),
    holdReason: resolveHoldReason(document, { ...document, ...values }),
    // `advanceReading` sets this to "done" unless a page is pending.
    reading: 'pending',
    updatedAt: now,
  };
  const updated = { ...document, ...columns };
  await transaction.update(documents).set(columns).where(eq(documents.id, document.id));
  for (const { action, ...fields } of listChanges(CHANGE_KINDS, document, updated)) {
    await recordDocumentEvent(context, document.id, action, fields);
  }
  if (updated.name !== document.name) await indexDocumentName(transaction, updated);
  await advanceReading(transaction, keys, updated, now);
  return reconcileDocument(transaction, updated, now);
}
