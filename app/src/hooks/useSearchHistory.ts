import type { SearchEntry } from '@drawerful/contract';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { getErrorMessage, NetworkError } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { useScope } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { createRecordCache } from '../services/recordCache';
import { showErrorToast } from '../utils/toast';
import { queryKeys } from './queryKeys';

const CACHE_KEY = 'recentSearches';

interface SearchHistory {
  /** Newest first. Undefined during the first load. */
  entries: SearchEntry[] | undefined;
  /** A failure is not reported: the search itself has its own error state. */
  addSearch(query: string): void;
  clearSearches(): void;
}

/** The member's recent searches. A copy on the device is used when the server is unreachable. */
export function useSearchHistory(): SearchHistory {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordCache = createRecordCache(useDevice().recordStore, useScope());

  async function fetchEntries(signal: AbortSignal): Promise<SearchEntry[]> {
    try {
      const { items } = await api.search.listRecentSearches(signal);
      await recordCache.writeValue(CACHE_KEY, items);
      return items;
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
      return (await recordCache.readValue<SearchEntry[]>(CACHE_KEY)) ?? [];
    }
  }

  function invalidateEntries(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.recentSearches });
  }

  const { data, isPending } = useQuery({
    queryKey: queryKeys.recentSearches,
    queryFn: ({ signal }) => fetchEntries(signal),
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
