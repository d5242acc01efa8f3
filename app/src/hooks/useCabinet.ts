import type { Cabinet } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

// Several components of one screen read the cabinet; their mounts share one request.
const STALE_TIME_MS = 2_000;

/** Returns every visible drawer and folder, with document counts. */
export function useCabinet(): UseQueryResult<Cabinet> {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.cabinet,
    queryFn: ({ signal }) => api.cabinet.getCabinet(signal),
    staleTime: STALE_TIME_MS,
  });
}
