import {
  type DocumentDetail,
  formatDefaultName,
  type UpdateDocumentBody,
} from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { listMemberVisibility } from '../access/memberVisibility';
import { type ChangeKind, listChanges } from '../audit/changes';
import { recordAuditEvents } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { enqueueJob } from '../jobs/task';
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

/** Writes `values`, then checks their effect on visibility. A refusal rolls `transaction` back. */
async function moveDocument(
  transaction: Transaction,
  actor: Actor,
  id: string,
  values: Partial<DocumentRow>,
  confirmedMemberIds: string[],
): Promise<void> {
  const item = { type: 'document', id } as const;
  const before = await listMemberVisibility(transaction, actor.businessId, item);
  await transaction.update(documents).set(values).where(eq(documents.id, id));
  const after = await listMemberVisibility(transaction, actor.businessId, item);
  assertMoveAllowed(actor, { before, after }, confirmedMemberIds);
}

async function applyUpdate(
  transaction: Transaction,
  actor: Actor,
  id: string,
  { confirmedMemberIds = [], ...fields }: UpdateDocumentBody,
  now: Date,
): Promise<DocumentRow> {
  const current = await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
  const values = { ...(await resolveUpdate(transaction, actor, current, fields)), updatedAt: now };
  const updated = { ...current, ...values };
  const changes = listChanges(DOCUMENT_CHANGE_KINDS, current, updated);
  if (changes.length === 0) return current;

  if (updated.folderId === current.folderId) {
    await transaction.update(documents).set(values).where(eq(documents.id, id));
  } else {
    await moveDocument(transaction, actor, id, values, confirmedMemberIds);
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
  await recordAuditEvents(
    transaction,
    changes.map((change) => ({
      ...change,
      actor,
      subjectType: 'document',
      subjectId: id,
      at: now,
    })),
  );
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
    const document = await applyUpdate(transaction, actor, id, body, clock.now());
    return loadDocumentDetail(transaction, actor, document);
  });
}
