import { useCallback, useEffect, useMemo, useState } from 'react';
import { useScope } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { useUploadQueue } from '../context/UploadQueueContext';
import type { SharedEntry } from '../device/sharedInbox';
import { createShareIntake, type ShareResult } from '../services/shareIn/shareIntake';
import { hasUnsentPages, type UploadJob } from '../services/uploads/uploadJob';
import { showStorageError } from '../utils/storageError';
import { showInfoToast } from '../utils/toast';
import { useSharedInboxCheck } from './useSharedInboxCheck';

export interface ShareIn {
  unconfirmedEntries: SharedEntry[];
  results: ShareResult[];
  isConfirming: boolean;
  confirmEntries(): Promise<void>;
  /** Clears `results` and discards `unconfirmedEntries`. Queued uploads continue. */
  dismissShares(): void;
}

/**
 * Queues the signed-in member's shared files, and holds the outcomes until they are dismissed.
 * Calls the stable `onSessionEnd` if the session ends while an undismissed file is unsent.
 */
export function useShareIn(onSessionEnd: () => void): ShareIn {
  const device = useDevice();
  const scope = useScope();
  const queue = useUploadQueue();
  const intake = useMemo(() => createShareIntake(device, scope, queue), [device, scope, queue]);
  const [unconfirmedEntries, setUnconfirmedEntries] = useState<SharedEntry[]>([]);
  const [results, setResults] = useState<ShareResult[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  // An upload's 401 can end the session before `results` is set or rendered.
  const [undismissedIds] = useState(() => new Set<string>());
  const { requiresConfirmation, hasNativeFeedback } = device.sharedInbox;

  useEffect(() => {
    // Copied on each change, because the queue has closed by the time of the clean-up.
    let unsentJobs: UploadJob[] = [];
    const unsubscribe = queue.subscribe(() => {
      unsentJobs = (queue.getSnapshot() ?? []).filter(hasUnsentPages);
    });
    return () => {
      unsubscribe();
      if (unsentJobs.some(({ localId }) => undismissedIds.has(localId))) onSessionEnd();
    };
  }, [onSessionEnd, queue, undismissedIds]);

  const queueEntries = useCallback(
    async (entries: SharedEntry[]) => {
      if (!hasNativeFeedback) entries.forEach(({ id }) => undismissedIds.add(id));
      const newResults = (await intake.queueEntries(entries)).filter(
        (result) => !hasNativeFeedback || result.errorMessage !== null,
      );
      // An entry is retried after a storage failure, and its new result replaces the old one.
      const newIds = new Set(newResults.map(({ id }) => id));
      setResults((previous) => [...previous.filter(({ id }) => !newIds.has(id)), ...newResults]);
    },
    [hasNativeFeedback, intake, undismissedIds],
  );

  const checkInbox = useCallback(async () => {
    const entries = await intake.listEntries();
    if (requiresConfirmation) setUnconfirmedEntries(entries);
    else if (entries.length > 0) await queueEntries(entries);
  }, [intake, queueEntries, requiresConfirmation]);
  useSharedInboxCheck(checkInbox);

  async function confirmEntries(): Promise<void> {
    setIsConfirming(true);
    try {
      await queueEntries(unconfirmedEntries);
      setUnconfirmedEntries([]);
    } catch {
      showStorageError();
    }
    setIsConfirming(false);
  }

  function dismissShares(): void {
    if (isConfirming) return;
    if (unconfirmedEntries.length > 0) {
      intake
        .discardEntries(unconfirmedEntries)
        .then(() => showInfoToast('Nothing was sent.'), showStorageError);
    }
    setUnconfirmedEntries([]);
    setResults([]);
    undismissedIds.clear();
  }

  return { unconfirmedEntries, results, isConfirming, confirmEntries, dismissShares };
}
