import type { DocumentDetail, UpdateDocumentBody } from '@drawerful/contract';
import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

export interface DocumentUpdate {
  documentId: string;
  changes: UpdateDocumentBody;
}

export function cacheChangedDocument(queryClient: QueryClient, document: DocumentDetail): void {
  // Set, not invalidated: a refetch would write another "view" event.
  queryClient.setQueryData(queryKeys.document(document.id), document);
  void queryClient.invalidateQueries({ queryKey: queryKeys.history(document.id) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
}

export function useUpdateDocument(): UseMutationResult<DocumentDetail, Error, DocumentUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ documentId, changes }) => api.documents.updateDocument(documentId, changes),
    onSuccess: (document) => cacheChangedDocument(queryClient, document),
  });
}
