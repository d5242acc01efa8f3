import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../context/ApiContext';
import { useAuth } from '../context/AuthContext';
import { refreshMountedQueries } from '../context/queryRefresh';

const POLL_INTERVAL_MS = 10_000;

/** Polls for other members' changes while the app is in the foreground and online. */
export function useLiveChanges(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { refreshMember } = useAuth();

  useEffect(() => {
    const controller = new AbortController();
    let pollIndex = 0;
    let timer = setTimeout(pollServer, POLL_INTERVAL_MS);

    async function pollServer(): Promise<void> {
      if (focusManager.isFocused() && onlineManager.isOnline()) {
        await Promise.all([
          refreshMember(),
          refreshMountedQueries(queryClient, api.documents, pollIndex, controller.signal),
        ]);
        pollIndex += 1;
      }
      if (!controller.signal.aborted) timer = setTimeout(pollServer, POLL_INTERVAL_MS);
    }

    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [api, queryClient, refreshMember]);
}
