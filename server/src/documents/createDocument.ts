import {
  type CreateDocumentBody,
  type DocumentDetail,
  formatDefaultName,
  getLocalDate,
} from '@drawerful/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { findVisibleDocument, findVisibleFolders } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { FolderRow } from '../cabinet/tables';
import { buildColumnPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { syncDocumentItems } from '../review/deadlineItems';
import { indexDocumentName } from '../search/indexing';
import { lockBusinessAccess } from '../team/accessLock';
import { findActor } from '../team/queries';
import { loadDestination } from './destination';
import { loadDocumentDetail } from './getDocument';
import { type DocumentValues, serializeDocumentDetail } from './serializers';
import { type DocumentRow, documents } from './tables';

type DocumentOrigin = Pick<DocumentRow, 'businessId' | 'createdBy' | 'createdAt'>;

const getOriginQuery = memoizePreparedQuery((executor) => {
  const { businessId, createdBy, createdAt } = documents;
  return executor
    .select({ businessId, createdBy, createdAt })
    .from(documents)
    .where(eq(documents.id, sql.placeholder('id')));
});

const getInsertQuery = memoizePreparedQuery((executor) => {
  const { arrivalNumber, ...columns } = getTableColumns(documents);
  return executor
    .insert(documents)
    .values(buildColumnPlaceholders(columns))
    .onConflictDoNothing({ target: documents.id })
    .returning();
});

/** Returns the values of a new document that follow from the request alone. */
function buildRequestedValues(
  actor: Actor,
  body: CreateDocumentBody,
  createdAt: Date,
): DocumentValues {
  const capturedAt = body.capturedAt ? new Date(body.capturedAt) : null;
  return {
    id: body.id,
    businessId: actor.businessId,
    folderId: body.folderId,
    name: body.name || formatDefaultName(capturedAt ?? createdAt, actor.timeZone),
    status: 'uploading',
    source: body.source,
    expectedFileCount: body.fileCount,
    sensitive: body.sensitive ?? false,
    holdReason: null,
    reading: 'pending',
    lockedTo: null,
    paperDate: body.paperDate ?? getLocalDate(capturedAt ?? createdAt, actor.timeZone),
    dueDate: body.dueDate ?? null,
    expiryDate: body.expiryDate ?? null,
    assigneeId: null,
    suggestedName: body.suggestedName || null,
    suggestedFolderId: null,
    createdBy: actor.id,
    capturedAt,
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    deletedBy: null,
    pageCount: 0,
    nextPageIndex: 0,
    firstPageIndex: null,
    firstPageRotation: 0,
    hasPdf: false,
    needsPassword: false,
    paid: false,
    itemAssigneeIds: null,
  };
}

/** Reads the immutable columns of a document, whether or not it is visible. */
async function findOrigin(
  transaction: Transaction,
  id: string,
): Promise<DocumentOrigin | undefined> {
  const [origin] = await getOriginQuery(transaction).execute({ id });
  return origin;
}

/** A suggestion for a hidden or deleted folder is dropped; it never fails the upload. */
async function findSuggestedFolder(
  transaction: Transaction,
  actor: Actor,
  { suggestedFolderId }: CreateDocumentBody,
): Promise<FolderRow | undefined> {
  if (!suggestedFolderId) return undefined;
  const visibleFolders = await findVisibleFolders(transaction, actor, [suggestedFolderId]);
  return visibleFolders.get(suggestedFolderId);
}

/** An assignee who is not a member is dropped; it never fails the upload. */
async function findAssigneeId(
  transaction: Transaction,
  actor: Actor,
  { assigneeId }: CreateDocumentBody,
): Promise<string | null> {
  if (!assigneeId) return null;
  const assignee = await findActor(transaction, actor.businessId, assigneeId);
  return assignee?.id ?? null;
}

/** Inserts, indexes and audits a document. Returns undefined if `body.id` is already in use. */
async function insertDocument(
  transaction: Transaction,
  actor: Actor,
  body: CreateDocumentBody,
  now: Date,
): Promise<DocumentRow | undefined> {
  // Checked before the folder, because a repeat succeeds even if its folder is now forbidden.
  if (await findOrigin(transaction, body.id)) return undefined;

  const hasDeadline = Boolean(body.dueDate ?? body.expiryDate);
  // The assignee of the new items must not lose access before they are committed.
  if (hasDeadline) await lockBusinessAccess(transaction, actor.businessId, 'shared');

  const destination = await loadDestination(transaction, actor, body.folderId);
  const suggestedFolder = await findSuggestedFolder(transaction, actor, body);
  const isMarkedSensitive = body.sensitive ?? suggestedFolder?.sensitive ?? false;
  const values: DocumentValues = {
    ...buildRequestedValues(actor, body, now),
    sensitive: destination.sensitive || isMarkedSensitive,
    holdReason: destination.holdReason,
    suggestedFolderId: suggestedFolder?.id ?? null,
    assigneeId: await findAssigneeId(transaction, actor, body),
  };
  const [document] = await getInsertQuery(transaction).execute(values);
  if (!document) return undefined;

  const { name, folderId, source, sensitive, paperDate, dueDate, expiryDate } = document;
  await indexDocumentName(transaction, document);
  await recordAuditEvent(transaction, {
    actor,
    action: 'create',
    subjectType: 'document',
    subjectId: document.id,
    after: { name, folderId, source, sensitive, paperDate, dueDate, expiryDate },
    at: now,
  });
  return hasDeadline ? syncDocumentItems(transaction, null, document, now) : document;
}

/** A document that its creator can no longer see is described from the request, not from its row. */
async function getRepeatResponse(
  transaction: Transaction,
  actor: Actor,
  body: CreateDocumentBody,
): Promise<DocumentDetail> {
  const origin = await findOrigin(transaction, body.id);
  if (origin?.createdBy !== actor.id || origin.businessId !== actor.businessId) {
    throw new ApiError('document_id_conflict');
  }
  const document = await findVisibleDocument(transaction, actor, body.id);
  if (document) return loadDocumentDetail(transaction, actor, document);
  const requestedValues = buildRequestedValues(actor, body, origin.createdAt);
  return serializeDocumentDetail(transaction, actor, requestedValues, []);
}

/** Creates an "uploading" document. A repeat by its creator succeeds and changes nothing. */
export function createDocument(
  { database, clock }: Dependencies,
  actor: Actor,
  body: CreateDocumentBody,
): Promise<DocumentDetail> {
  return database.transaction(async (transaction) => {
    const document = await insertDocument(transaction, actor, body, clock.now());
    if (!document) return getRepeatResponse(transaction, actor, body);
    return serializeDocumentDetail(transaction, actor, document, []);
  });
}
