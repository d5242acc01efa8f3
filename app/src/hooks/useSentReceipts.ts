import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useUploadQueue } from '../context/UploadQueueContext';
import type { SentReceipt } from '../services/uploads/sentReceipt';

interface SentReceipts {
  /** Newest first; null until loaded. */
  receipts: SentReceipt[] | null;
  error: Error | null;
  retryLoad(): void;
}

export function useSentReceipts(): SentReceipts {
  const cache = useUploadQueue().receipts;
  const snapshot = useSyncExternalStore(cache.subscribe, cache.getSnapshot);
  const receipts = useMemo(() => snapshot && [...snapshot].reverse(), [snapshot]);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    if (error) return;
    cache.open().catch(setError);
    return cache.close;
  }, [cache, error]);

  return { receipts, error, retryLoad: () => setError(null) };
}
