import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { applyAccessDenial } from './accessDenial';
import { useApi } from './ApiContext';
import { useDevice } from './DeviceContext';
import { createQueryClient } from './queryClient';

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
