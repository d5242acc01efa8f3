import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Marks an incomplete document complete, by id. */
export function useFinishUpload(): UseMutationResult<{ id: string }, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (documentId) => api.documents.finishUpload(documentId),
    onSuccess({ id }) {
      for (const queryKey of [queryKeys.document(id), queryKeys.history(id), queryKeys.lists]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
