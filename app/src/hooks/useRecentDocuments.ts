import type { DocumentSummary } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Lists the documents that the member last opened or added. */
export function useRecentDocuments(): UseQueryResult<DocumentSummary[]> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.recentDocuments,
    queryFn: async ({ signal }) => (await api.documents.listRecentDocuments(signal)).items,
  });
}
