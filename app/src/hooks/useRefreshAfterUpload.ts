import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { UploadQueue } from '../services/uploads/uploadQueue';
import { queryKeys } from './queryKeys';

/** Limits list refetches while many small uploads complete in a row. */
const LIST_REFRESH_INTERVAL_MS = 500;
/** While more jobs than `LONG_QUEUE_JOB_COUNT` remain, refetches would compete with their uploads. */
const LONG_QUEUE_REFRESH_INTERVAL_MS = 3_000;
const LONG_QUEUE_JOB_COUNT = 50;

function getRefreshIntervalMs(queue: UploadQueue): number {
  const jobCount = queue.getSnapshot()?.length ?? 0;
  return jobCount > LONG_QUEUE_JOB_COUNT
    ? LONG_QUEUE_REFRESH_INTERVAL_MS
    : LIST_REFRESH_INTERVAL_MS;
}

/** Invalidates the queries that a completed upload outdates. */
export function useRefreshAfterUpload(queue: UploadQueue): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let lastRefreshAt = 0;

    async function refreshLists(): Promise<void> {
      lastRefreshAt = Date.now();
      // Invalidation does not restart a list's first fetch, whose response may predate the upload.
      await queryClient.cancelQueries({ queryKey: queryKeys.lists });
      await queryClient.invalidateQueries({ queryKey: queryKeys.lists });
    }

    const unsubscribe = queue.subscribeToCompletion(({ documentId }) => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.document(documentId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.history(documentId) });
      const nextRefreshAt = lastRefreshAt + getRefreshIntervalMs(queue);
      clearTimeout(timer);
      timer = setTimeout(refreshLists, Math.max(0, nextRefreshAt - Date.now()));
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [queue, queryClient]);
}
