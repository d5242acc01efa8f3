import type { DocumentDetail } from '@drawerful/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useApi } from '../../context/ApiContext';

/** Long enough for the queue to hand the result to the entry's view. */
const CACHE_TIME_MS = 1_000;

/** Fetches a document's page list without writing a "view" event. */
export function usePrefetchedDetail(documentId: string | undefined): DocumentDetail | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['prefetchedDetail', documentId],
    queryFn: documentId ? () => api.documents.getDocumentMetadata(documentId) : skipToken,
    refetchOnMount: false,
    gcTime: CACHE_TIME_MS,
  }).data;
}
