import {
  type DocumentDetail,
  formatDefaultName,
  type UpdateDocumentBody,
} from '@drawerful/contract';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { listMemberVisibility } from '../access/memberVisibility';
import { type ChangeKind, listChanges } from '../audit/changes';
import { recordAuditEvent } from '../audit/recordEvent';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { enqueueJob } from '../jobs/task';
import { hasContainerLock } from '../locks/containerLocks';
import { assertMoveAllowed } from '../locks/moveRules';
import { loadAssignee } from '../review/assigneeAccess';
import { syncDocumentItems } from '../review/deadlineItems';
import { isPersonalName } from '../screening/personalName';
import { screenDocumentTask } from '../screening/tasks';
import { indexDocumentName } from '../search/indexing';
import { acquireAccessLock } from '../team/accessLock';
import { findActor } from '../team/queries';
import { loadDestination } from './destination';
import { loadDocumentDetail } from './getDocument';
import { assertMayClearSensitivity } from './sensitivity';
import { type DocumentRow, documents } from './tables';

const DOCUMENT_CHANGE_KINDS: ChangeKind<DocumentRow>[] = [
  { action: 'rename', fields: ['name'] },
  { action: 'move', fields: ['folderId'] },
  { action: 'change_sensitivity', fields: ['sensitive'] },
  { action: 'change_dates', fields: ['paperDate', 'dueDate', 'expiryDate'] },
  { action: 'change_assignee', fields: ['assigneeId'] },
];

const getUpdateQuery = memoizePreparedQuery((executor) => {
  const editableFields = DOCUMENT_CHANGE_KINDS.flatMap((kind) => kind.fields);
  return executor
    .update(documents)
    .set(buildPlaceholders([...editableFields, 'status', 'holdReason', 'updatedAt']))
    .where(eq(documents.id, sql.placeholder('id')));
});

/** A document that still lacks files keeps its status when it moves. */
function getStatusAfterMove(
  { status }: DocumentRow,
  folderId: string | null,
): DocumentRow['status'] {
  if (status === 'uploading' || status === 'failed') return status;
  return folderId === null ? 'basket' : 'filed';
}

/** Authorizes `body` and returns the column values that it sets. */
async function resolveUpdate(
  transaction: Transaction,
  actor: Actor,
  current: DocumentRow,
  body: UpdateDocumentBody,
): Promise<Partial<DocumentRow>> {
  const values: Partial<DocumentRow> = { ...body };
  if (body.name === '') {
    values.name = formatDefaultName(current.capturedAt ?? current.createdAt, actor.timeZone);
  }

  if (body.assigneeId && !(await findActor(transaction, actor.businessId, body.assigneeId))) {
    throw new ApiError('forbidden');
  }

  const { folderId = current.folderId } = body;
  if (folderId !== current.folderId) {
    const destination = await loadDestination(transaction, actor, folderId);
    values.status = getStatusAfterMove(current, folderId);
    values.holdReason = destination.holdReason;
    if (destination.sensitive) values.sensitive = true;
  }

  const { name = current.name } = values;
  if (folderId === null && name !== current.name && isPersonalName(name)) {
    values.holdReason = 'personal';
  }

  if (current.sensitive && values.sensitive === false) {
    await assertMayClearSensitivity(transaction, actor, folderId);
  }
  return values;
}

/** Writes `updated`, then checks its effect on visibility. A refusal rolls `transaction` back. */
async function moveAcrossLocks(
  transaction: Transaction,
  actor: Actor,
  updated: DocumentRow,
  confirmedMemberIds: string[],
): Promise<void> {
  const item = { type: 'document', id: updated.id } as const;
  const before = await listMemberVisibility(transaction, actor.businessId, item);
  await getUpdateQuery(transaction).execute(updated);
  const after = await listMemberVisibility(transaction, actor.businessId, item);
  assertMoveAllowed(actor, { before, after }, confirmedMemberIds);
}

/** The caller must hold the shared access lock, and the row lock of the visible `current`. */
export async function applyDocumentUpdate(
  transaction: Transaction,
  actor: Actor,
  current: DocumentRow,
  { confirmedMemberIds = [], ...fields }: UpdateDocumentBody,
  now: Date,
): Promise<DocumentRow> {
  const { id } = current;
  const values = { ...(await resolveUpdate(transaction, actor, current, fields)), updatedAt: now };
  const updated = { ...current, ...values };
  const changes = listChanges(DOCUMENT_CHANGE_KINDS, current, updated);
  if (changes.length === 0) return current;

  // A move between unlocked folders cannot change who passes the document's locks.
  const isMove = updated.folderId !== current.folderId;
  if (isMove && (await hasContainerLock(transaction, current.folderId, updated.folderId))) {
    await moveAcrossLocks(transaction, actor, updated, confirmedMemberIds);
  } else {
    await getUpdateQuery(transaction).execute(updated);
  }
  if (updated.assigneeId !== null && updated.assigneeId !== current.assigneeId) {
    await loadAssignee(transaction, updated, updated.assigneeId);
  }
  if (updated.name !== current.name) await indexDocumentName(transaction, updated);
  if (values.holdReason === 'unread') {
    await enqueueJob(transaction, screenDocumentTask, {
      businessId: actor.businessId,
      documentId: id,
    });
  }
  for (const change of changes) {
    await recordAuditEvent(transaction, {
      ...change,
      actor,
      subjectType: 'document',
      subjectId: id,
      at: now,
    });
  }
  return syncDocumentItems(transaction, current, updated, now);
}

/** Changes only the fields in `body`, and writes one audit event per kind of change. */
export function updateDocument(
  { database, clock }: Dependencies,
  requestActor: Actor,
  id: string,
  body: UpdateDocumentBody,
): Promise<DocumentDetail> {
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    const current = await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
    const document = await applyDocumentUpdate(transaction, actor, current, body, clock.now());
    return loadDocumentDetail(transaction, actor, document);
  });
}
