import type { DocumentDetail } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';
import { useReadingPoll } from './useReadingPoll';

/** Each mount fetches the document and so writes a "view" event: call it once per viewer. */
export function useDocument(documentId: string): UseQueryResult<DocumentDetail> {
  const api = useApi();
  const documentQuery = useQuery({
    queryKey: queryKeys.document(documentId),
    queryFn: ({ signal }) => api.documents.getDocument(documentId, signal),
    refetchOnWindowFocus: false,
    refetchOnReconnect: (query) => query.state.status === 'error',
  });
  useReadingPoll(documentId, documentQuery.data?.reading === 'pending');
  return documentQuery;
}
