import { DELETE_UNDO_WINDOW_MS } from '@drawerful/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { showErrorToast, showSuccessToast, showUndoToast } from '../utils/toast';
import { queryKeys } from './queryKeys';
import { useRestoreDocument } from './useRestoreDocument';

/** Deletes a document by id, then offers Undo for as long as the server accepts it. */
export function useDeleteDocument(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutateAsync: restoreDocument } = useRestoreDocument();

  async function undoDeletion(documentId: string): Promise<void> {
    try {
      await restoreDocument(documentId);
      showSuccessToast('Paper restored');
    } catch (error) {
      if (hasErrorCode(error, 'forbidden')) {
        showErrorToast("It's too late to undo. An owner can restore it from the Trash.");
        return;
      }
      const retryAction = { label: 'Retry', onPress: () => void undoDeletion(documentId) };
      showErrorToast(getErrorMessage(error), retryAction);
    }
  }

  return useMutation({
    mutationFn: (documentId) => api.trash.deleteDocument(documentId),
    onSuccess(_response, documentId) {
      // The toast omits the name, because it can outlast the session on a shared computer.
      showUndoToast('Paper deleted', () => void undoDeletion(documentId), DELETE_UNDO_WINDOW_MS);
      queryClient.removeQueries({ queryKey: queryKeys.document(documentId) });
      queryClient.removeQueries({ queryKey: queryKeys.history(documentId) });
      void queryClient.invalidateQueries({
        queryKey: queryKeys.lists,
        // The Viewer is still mounted, and the server would now refuse its queries.
        predicate: ({ queryKey }) => !queryKey.includes(documentId),
      });
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}
