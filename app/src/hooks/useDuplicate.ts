import type { DocumentSummary, Duplicate } from '@drawerful/contract';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns another visible document that holds one of the files of `document`. */
export function useDuplicate({ id }: DocumentSummary): Duplicate | null {
  const api = useApi();
  const { data } = useQuery({
    queryKey: queryKeys.duplicate(id),
    queryFn: ({ signal }) => api.duplicates.getDuplicate(id, signal),
    // The result names another document, whose 403 would not evict this query.
    gcTime: 0,
  });
  return data?.duplicate ?? null;
}
