import type { DocumentDetail, ReadingStatus } from '@drawerful/contract';
import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

export const READING_POLL_INTERVAL_MS = 2_000;

function cacheFinishedReading(
  queryClient: QueryClient,
  documentId: string,
  status: ReadingStatus,
): void {
  // Set, not invalidated: a refetch would write another "view" event.
  queryClient.setQueryData<DocumentDetail>(queryKeys.document(documentId), (document) =>
    document?.reading === 'pending' ? { ...document, ...status } : document,
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.itemAccess(documentId) });
}

/** Updates the cached document when the server finishes reading it. */
export function useReadingPoll(documentId: string, isPending: boolean): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: queryKeys.readingStatus(documentId),
    queryFn: async ({ signal }) => {
      const status = await api.documents.getReadingStatus(documentId, signal);
      if (status.reading === 'done') cacheFinishedReading(queryClient, documentId, status);
      return status;
    },
    enabled: isPending,
    refetchInterval: READING_POLL_INTERVAL_MS,
  });
}
