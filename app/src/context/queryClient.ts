import {
  matchQuery,
  onlineManager,
  QueryClient,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { ApiError } from '../api/errors';
import { keepFirstPage } from '../hooks/pagination';
import { queryKeys } from '../hooks/queryKeys';

const MAX_RETRY_COUNT = 1;
/**
 * Short, because variables include passwords. Not 0: a pending mutation whose component has
 * unmounted restarts this timer until it settles, which would be a busy loop.
 */
const MUTATION_GC_TIME_MS = 1_000;
const PERSISTED_QUERY_KEYS = [
  queryKeys.cabinet,
  queryKeys.documentLists,
  queryKeys.reviewBasket,
  queryKeys.recentSearches,
];

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status < 500;
  return !isClientError && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

/** Bounds the memory of a document list that no screen shows, and the cost of refetching it. */
function truncateUnusedList({ type, query }: QueryCacheNotifyEvent): void {
  const isUnused = type === 'observerRemoved' && query.getObserversCount() === 0;
  if (isUnused && query.state.data && matchQuery({ queryKey: queryKeys.documentLists }, query)) {
    query.setState({ data: keepFirstPage(query.state.data) });
  }
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // "always" makes an offline request fail with a message instead of pausing behind a spinner.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
  // Garbage collection would also delete a query's persisted copy.
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  queryClient.getQueryCache().subscribe(truncateUnusedList);
  return queryClient;
}
