import {
  focusManager,
  matchQuery,
  onlineManager,
  QueryClient,
  QueryClientProvider,
  type QueryCacheNotifyEvent,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ApiError } from '../api/errors';
import { keepFirstPage } from '../hooks/pagination';
import { queryKeys } from '../hooks/queryKeys';
import { applyAccessDenial } from './accessDenial';
import { useApi } from './ApiContext';
import { useDevice } from './DeviceContext';

const MAX_RETRY_COUNT = 1;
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

function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    // "always" makes an offline request fail with a message instead of pausing behind a spinner.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // Garbage collection would also delete a query's persisted copy.
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  queryClient.getQueryCache().subscribe(truncateUnusedList);
  return queryClient;
}

/** Provides the query cache, which refetches on reconnection and on return to the foreground. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { client } = useApi();
  const { network, clearPageCache } = useDevice();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    onlineManager.setEventListener((setOnline) => {
      setOnline(network.isOnline());
      return network.subscribe(setOnline);
    });
  }, [network]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(
    () =>
      client.subscribeToAccessDenied((denial) => {
        if (denial.error.code !== 'forbidden') return;
        applyAccessDenial(queryClient, denial);
        clearPageCache?.().catch(console.warn);
      }),
    [client, queryClient, clearPageCache],
  );

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
