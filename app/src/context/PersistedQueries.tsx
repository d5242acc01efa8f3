import { useQueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { LoadingState, Screen } from '../components/common';
import { createRecordCache } from '../services/recordCache';
import { getAccessKey } from '../utils/accessChange';
import { useMember, useScope } from './AuthContext';
import { useDevice } from './DeviceContext';
import { createQueryPersister } from './queryPersistence';

/** Increment when the shape of a persisted response changes. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1_000;

/**
 * Restores the member's cached lists, then mirrors each change to the device. `children` mount
 * after the restore, so that it cannot bring back an item that a 403 has evicted.
 */
export function PersistedQueries({ children }: PropsWithChildren): ReactNode {
  const queryClient = useQueryClient();
  const { recordStore } = useDevice();
  const scope = useScope();
  const buster = `${FORMAT_VERSION}|${getAccessKey(useMember())}`;
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const persister = createQueryPersister(createRecordCache(recordStore, scope), signal);
    let unsubscribe: (() => void) | undefined;

    async function startPersistence(): Promise<void> {
      const options = { queryClient, persister, buster };
      await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(console.warn);
      if (signal.aborted) return;
      unsubscribe = persistQueryClientSubscribe({
        ...options,
        dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
      });
      setIsRestored(true);
    }

    void startPersistence();
    return () => {
      abortController.abort();
      unsubscribe?.();
    };
  }, [buster, queryClient, recordStore, scope]);

  if (isRestored) return children;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
