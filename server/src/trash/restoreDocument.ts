import { DELETE_UNDO_WINDOW_MS, type DocumentDetail } from '@drawerful/contract';
import { and, eq, not, sql } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import { recordAuditEvent } from '../audit/recordEvent';
import { acquireCabinetMutex } from '../cabinet/constraints';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Dependencies } from '../dependencies';
import { loadDocumentDetail } from '../documents/getDocument';
import { type DocumentRow, documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { IS_MERGE_SOURCE } from '../pageTools/queries';
import { acquireAccessLock } from '../team/accessLock';
import { restoreContainers } from './restoreContainers';

const getRestoreTargetQuery = memoizePreparedQuery((executor, actor: Actor) => {
  const isVisible = buildDocumentVisibility(actor, documents, { includeDeleted: true });
  return executor
    .select()
    .from(documents)
    .where(and(eq(documents.id, sql.placeholder('id')), isVisible, not(IS_MERGE_SOURCE)))
    .for('no key update');
});

function mayUndoDeletion(actor: Actor, { deletedAt, deletedBy }: DocumentRow, now: Date): boolean {
  if (deletedAt === null || deletedBy !== actor.id) return false;
  return now.getTime() - deletedAt.getTime() <= DELETE_UNDO_WINDOW_MS;
}

/** Restores a document with its folder and drawer. A repeat succeeds and changes nothing. */
export function restoreDocument(
  { database, clock }: Dependencies,
  requestActor: Actor,
  id: string,
): Promise<DocumentDetail> {
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    // The mutex excludes a concurrent deletion of the folder or drawer.
    await acquireCabinetMutex(transaction, actor.businessId);
    const [document] = await getRestoreTargetQuery(transaction, actor).execute({ id });
    if (!document) throw new ApiError('forbidden');
    if (document.deletedAt === null) return loadDocumentDetail(transaction, actor, document);

    const now = clock.now();
    if (!isOwner(actor) && !mayUndoDeletion(actor, document, now)) throw new ApiError('forbidden');
    if (document.folderId !== null) {
      await restoreContainers(transaction, actor, document.folderId, now);
    }

    // `sensitive` is current, because `markFolderDocumentsSensitive` includes deleted documents.
    const values = { deletedAt: null, deletedBy: null, updatedAt: now };
    await transaction.update(documents).set(values).where(eq(documents.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'restore',
      subjectType: 'document',
      subjectId: id,
      at: now,
    });
    return loadDocumentDetail(transaction, actor, { ...document, ...values });
  });
}
