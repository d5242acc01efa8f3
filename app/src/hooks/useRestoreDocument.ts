import type { DocumentDetail } from '@drawerful/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

export function useRestoreDocument(): UseMutationResult<DocumentDetail, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (documentId) => api.trash.restoreDocument(documentId),
    onSuccess(document) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.history(document.id) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
    },
  });
}
