import type {
  DocumentDetail,
  MergeDocumentsBody,
  PageLayout,
  UpdatePageLayoutBody,
} from '@drawerful/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { showSuccessToast } from '../utils/toast';
import { queryKeys } from './queryKeys';
import { cacheChangedDocument } from './useUpdateDocument';

/** Fetched once per mount and not cached, because a refetch discards the member's edits. */
export function usePageLayout(documentId: string): UseQueryResult<PageLayout> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.pageLayout(documentId),
    queryFn: ({ signal }) => api.pageTools.getPageLayout(documentId, signal),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function useUpdatePageLayout(
  documentId: string,
): UseMutationResult<DocumentDetail, Error, UpdatePageLayoutBody> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.pageTools.updatePageLayout(documentId, body),
    onSuccess(document, { splitParts }) {
      cacheChangedDocument(queryClient, document);
      showSuccessToast(
        splitParts.length > 0 ? `Split into ${splitParts.length + 1} papers` : 'Pages saved',
      );
    },
  });
}

export function useMergeDocuments(): UseMutationResult<DocumentDetail, Error, MergeDocumentsBody> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.pageTools.mergeDocuments(body),
    onSuccess(document, { documentIds }) {
      // Reset, not removed, so that an open viewer stops showing a merged source.
      for (const sourceId of documentIds.slice(1)) {
        void queryClient.resetQueries({ queryKey: queryKeys.document(sourceId) });
      }
      cacheChangedDocument(queryClient, document);
      showSuccessToast(`Merged ${documentIds.length} papers`);
    },
  });
}
