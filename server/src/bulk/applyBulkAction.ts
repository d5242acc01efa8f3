import type { BulkAction, BulkActionBody, BulkActionResponse } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { applyDocumentUpdate } from '../documents/updateDocument';
import { ApiError } from '../http/apiError';
import { setDocumentLock } from '../locks/setLock';
import { createReviewItem } from '../review/createItem';
import { acquireAccessLock } from '../team/accessLock';
import { deleteDocument } from '../trash/deleteDocument';
import { restoreDocument } from '../trash/restoreDocument';

function moveDocument(
  { database, clock }: Dependencies,
  requestActor: Actor,
  id: string,
  { folderId, confirmedMemberIds }: Extract<BulkAction, { type: 'move' }>,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    const current = await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
    // Filing ends the hold, so a personal document needs the sensitive mark to stay hidden.
    const sensitivity = current.holdReason === 'personal' ? { sensitive: true } : {};
    const body = { folderId, confirmedMemberIds, ...sensitivity };
    await applyDocumentUpdate(transaction, actor, current, body, clock.now());
  });
}

function applyAction(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  action: BulkAction,
): Promise<unknown> {
  switch (action.type) {
    case 'move':
      return moveDocument(dependencies, actor, id, action);
    case 'assign':
      return createReviewItem(dependencies, actor, id, action);
    case 'lock':
      return setDocumentLock(dependencies, actor, id, action);
    case 'delete':
      return deleteDocument(dependencies, actor, id);
    case 'restore':
      return restoreDocument(dependencies, actor, id);
  }
}

/** Runs the single-document logic for each id, in a transaction of its own. */
export async function applyBulkAction(
  dependencies: Dependencies,
  actor: Actor,
  { action, documentIds }: BulkActionBody,
): Promise<BulkActionResponse> {
  const errors: BulkActionResponse['errors'] = [];
  for (const documentId of documentIds) {
    try {
      await applyAction(dependencies, actor, documentId, action);
      errors.push(null);
    } catch (error) {
      if (error instanceof ApiError) {
        errors.push(error.body);
      } else {
        // Not rethrown: the response must still report the documents that were committed.
        dependencies.logger.error({ err: error, documentId }, `Bulk ${action.type} failed`);
        errors.push(new ApiError('internal_error').body);
      }
    }
  }
  return { errors };
}
