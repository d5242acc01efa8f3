import type { DocumentDetail } from '@drawerful/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cacheChangedDocument } from './useUpdateDocument';

/** Releases a held Filing Basket entry by id. */
export function useReleaseHold(): UseMutationResult<DocumentDetail, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (documentId) => api.locks.releaseHold(documentId),
    onSuccess: (document) => cacheChangedDocument(queryClient, document),
  });
}
