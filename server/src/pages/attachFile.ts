import { MAX_PAGES_PER_DOCUMENT, type Rotation } from '@drawerful/contract';
import { and, eq, gte, lt, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import { documents, type DocumentRow } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { enqueueReading } from '../reading/enqueueReading';
import { insertFileRows } from './insertFileRows';
import { countUploads } from './queries';
import type { ReceivedFile } from './receiveFile';
import { pages } from './tables';
import { enqueuePreviews } from './tasks';

export interface Attachment extends ReceivedFile {
  /** Locked by the caller's transaction. */
  document: DocumentRow;
  /** The index of the file's first page in the document. */
  index: number;
  rotation: Rotation;
}

/** Files may arrive out of order, so an index beyond `nextPageIndex` is available within the limit. */
async function areIndexesAvailable(
  transaction: Transaction,
  { document, file, index }: Attachment,
): Promise<boolean> {
  if (index === document.nextPageIndex) return true;
  if (index > document.nextPageIndex) return index < MAX_PAGES_PER_DOCUMENT;
  const overlapCount = await transaction.$count(
    pages,
    and(
      eq(pages.documentId, document.id),
      gte(pages.index, index),
      lt(pages.index, index + file.pageCount),
    ),
  );
  return overlapCount === 0;
}

async function validateAttachment(transaction: Transaction, attachment: Attachment): Promise<void> {
  const { document, file } = attachment;
  if (!(await areIndexesAvailable(transaction, attachment))) {
    throw new ApiError('page_index_conflict', { nextIndex: document.nextPageIndex });
  }
  const isOnlyFile = document.expectedFileCount === 1 && document.nextPageIndex === 0;
  if (document.needsPassword || (file.needsPassword && !isOnlyFile)) {
    throw new ApiError('password_protected');
  }
  if (document.pageCount + file.pageCount > MAX_PAGES_PER_DOCUMENT) {
    throw new ApiError('too_many_pages');
  }
}

/** Only the creator's files complete a document; a colleague's added page replaces none of them. */
async function resolveStatus(
  transaction: Transaction,
  document: DocumentRow,
): Promise<DocumentRow['status']> {
  if (document.status !== 'uploading' && document.status !== 'failed') return document.status;
  const receivedFileCount = await countUploads(transaction, document.id, document.createdBy);
  if (receivedFileCount < document.expectedFileCount) return document.status;
  return document.folderId === null ? 'basket' : 'filed';
}

/** A release covers only the pages that existed at that time, so a new page is screened again. */
function resolveHoldReason(document: DocumentRow): DocumentRow['holdReason'] {
  if (document.folderId !== null) return null;
  return document.holdReason === 'personal' ? 'personal' : 'unread';
}

const UPDATED_COLUMNS = [
  'status',
  'pageCount',
  'nextPageIndex',
  'firstPageIndex',
  'firstPageRotation',
  'hasPdf',
  'needsPassword',
  'reading',
  'holdReason',
  'updatedAt',
] as const;

const getDocumentUpdateQuery = memoizePreparedQuery((executor) =>
  executor
    .update(documents)
    .set(buildPlaceholders(UPDATED_COLUMNS))
    .where(eq(documents.id, sql.placeholder('id'))),
);

async function updateDocument(
  transaction: Transaction,
  { document, file, index, rotation }: Attachment,
): Promise<void> {
  const isFirstPage = document.firstPageIndex === null || index < document.firstPageIndex;
  const values: Pick<DocumentRow, (typeof UPDATED_COLUMNS)[number]> = {
    status: await resolveStatus(transaction, document),
    pageCount: document.pageCount + file.pageCount,
    nextPageIndex: Math.max(document.nextPageIndex, index + file.pageCount),
    firstPageIndex: isFirstPage ? index : document.firstPageIndex,
    firstPageRotation: isFirstPage ? rotation : document.firstPageRotation,
    hasPdf: document.hasPdf || file.mediaType === 'application/pdf',
    needsPassword: file.needsPassword,
    reading: 'pending',
    holdReason: resolveHoldReason(document),
    updatedAt: file.createdAt,
  };
  await getDocumentUpdateQuery(transaction).execute({ ...values, id: document.id });
}

/** Adds a received file's pages to a document. Returns the index after its last page. */
export async function attachFile(
  transaction: Transaction,
  actor: Actor,
  attachment: Attachment,
): Promise<number> {
  const { document, file, pageSizes, index, rotation } = attachment;
  const nextIndex = index + file.pageCount;
  const upload = { documentId: document.id, sha256: file.sha256, nextIndex, uploadedBy: actor.id };

  await validateAttachment(transaction, attachment);
  await insertFileRows(transaction, { file, pageSizes, upload, firstIndex: index, rotation });
  await enqueuePreviews(transaction, { fileId: file.id, rotation });
  await enqueueReading(transaction, document, file);
  // The "create" event covers the files that arrive before anyone else can see the document.
  if (document.status !== 'uploading') {
    await recordAuditEvent(transaction, {
      actor,
      action: 'add_page',
      subjectType: 'document',
      subjectId: document.id,
      before: { pageCount: document.pageCount },
      after: { pageCount: document.pageCount + file.pageCount },
      at: file.createdAt,
    });
  }
  await updateDocument(transaction, attachment);
  return nextIndex;
}
