import type { BulkAction, BulkActionBody, BulkActionResponse } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { updateDocument } from '../documents/updateDocument';
import { ApiError } from '../http/apiError';
import { setDocumentLock } from '../locks/setLock';
import { createReviewItem } from '../review/createItem';
import { deleteDocument } from '../trash/deleteDocument';
import { restoreDocument } from '../trash/restoreDocument';

async function moveDocument(
  dependencies: Dependencies,
  actor: Actor,
  id: string,
  { folderId, confirmedMemberIds }: Extract<BulkAction, { type: 'move' }>,
): Promise<void> {
  const { holdReason } = await loadVisibleDocument(dependencies.database, actor, id);
  // Filing ends the hold, so a personal document needs the sensitive mark to stay hidden.
  const sensitivity = holdReason === 'personal' ? { sensitive: true } : {};
  await updateDocument(dependencies, actor, id, { folderId, confirmedMemberIds, ...sensitivity });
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
