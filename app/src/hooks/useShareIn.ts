import { useCallback, useMemo, useState } from 'react';
import { useScope } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { useUploadQueue } from '../context/UploadQueueContext';
import type { SharedEntry } from '../device/sharedInbox';
import { createShareIntake, type ShareResult } from '../services/shareIn/shareIntake';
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

/** Queues the signed-in member's shared files, and holds the outcomes until they are dismissed. */
export function useShareIn(): ShareIn {
  const device = useDevice();
  const scope = useScope();
  const queue = useUploadQueue();
  const intake = useMemo(() => createShareIntake(device, scope, queue), [device, scope, queue]);
  const [unconfirmedEntries, setUnconfirmedEntries] = useState<SharedEntry[]>([]);
  const [results, setResults] = useState<ShareResult[]>([]);
  const [isConfirming, setIsConfirming] = useState(false);
  const { requiresConfirmation, hasNativeFeedback } = device.sharedInbox;

  const queueEntries = useCallback(
    async (entries: SharedEntry[]) => {
      const newResults = (await intake.queueEntries(entries)).filter(
        (result) => !hasNativeFeedback || result.errorMessage !== null,
      );
      // An entry is retried after a storage failure, and its new result replaces the old one.
      const newIds = new Set(newResults.map(({ id }) => id));
      setResults((previous) => [...previous.filter(({ id }) => !newIds.has(id)), ...newResults]);
    },
    [hasNativeFeedback, intake],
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
  }

  return { unconfirmedEntries, results, isConfirming, confirmEntries, dismissShares };
}
