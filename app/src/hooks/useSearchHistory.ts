import type { SearchEntry } from '@drawerful/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { showErrorToast } from '../utils/toast';
import { queryKeys } from './queryKeys';

interface SearchHistory {
  /** Newest first. Undefined during the first load. */
  entries: SearchEntry[] | undefined;
  /** A failure is not reported: the search itself has its own error state. */
  addSearch(query: string): void;
  clearSearches(): void;
}

/** The member's recent searches. `PersistedQueries` keeps a copy on the device. */
export function useSearchHistory(): SearchHistory {
  const api = useApi();
  const queryClient = useQueryClient();

  function invalidateEntries(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.recentSearches });
  }

  const { data, isPending } = useQuery({
    queryKey: queryKeys.recentSearches,
    queryFn: async ({ signal }) => (await api.search.listRecentSearches(signal)).items,
  });
  const { mutate: addSearch } = useMutation({
    mutationFn: api.search.addRecentSearch,
    onSuccess: invalidateEntries,
  });
  const { mutate: clearSearches } = useMutation({
    mutationFn: api.search.clearRecentSearches,
    onSuccess: invalidateEntries,
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return { entries: isPending ? undefined : (data ?? []), addSearch, clearSearches };
}
