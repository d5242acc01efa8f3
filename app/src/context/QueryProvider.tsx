import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { ApiError, hasErrorCode } from '../api/errors';
import { queryKeys } from '../hooks/queryKeys';
import { useDevice } from './DeviceContext';

const MAX_RETRY_COUNT = 1;

function shouldRetry(failureCount: number, error: Error): boolean {
  const isClientError = error instanceof ApiError && error.status < 500;
  return !isClientError && onlineManager.isOnline() && failureCount < MAX_RETRY_COUNT;
}

function createQueryClient(): QueryClient {
  // A forbidden item may still be in cached lists. Failed lists are skipped to prevent a loop.
  function invalidateLoadedLists(): void {
    void queryClient.invalidateQueries({
      queryKey: queryKeys.lists,
      predicate: (query) => query.state.status === 'success',
    });
  }

  const queryClient = new QueryClient({
    // "always" makes an offline request fail with a message instead of pausing behind a spinner.
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: shouldRetry },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({
      onError(error, query) {
        if (!hasErrorCode(error, 'forbidden')) return;
        query.setState({ data: undefined });
        invalidateLoadedLists();
      },
    }),
    mutationCache: new MutationCache({
      onError(error) {
        if (hasErrorCode(error, 'forbidden')) invalidateLoadedLists();
      },
    }),
  });
  return queryClient;
}

/** Provides the query cache, which refetches on reconnection and on return to the foreground. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { network } = useDevice();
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

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
