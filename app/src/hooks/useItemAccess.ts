import type { ItemAccess, LockableType } from '@drawerful/contract';
import { useQuery } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

interface ItemAccessState {
  access: ItemAccess | undefined;
  error: Error | null;
  refetch(): void;
}

/**
 * Fetches an item's access each time `isEnabled` becomes true. Cached data is never returned,
 * because saving a stale lock would undo another owner's change.
 */
export function useItemAccess(type: LockableType, id: string, isEnabled: boolean): ItemAccessState {
  const api = useApi();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.itemAccess(id),
    queryFn: ({ signal }) => api.locks.getItemAccess(type, id, signal),
    enabled: isEnabled,
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: (query) => query.state.status === 'error',
  });
  return {
    access: isFetching || error ? undefined : data,
    error: isFetching ? null : error,
    refetch: () => void refetch(),
  };
}
