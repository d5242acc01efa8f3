import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useMember } from '../../context/AuthContext';
import { useDevice } from '../../context/DeviceContext';
import { showErrorToast } from '../../utils/toast';

type GuideProgress = 'notStarted' | 'started' | 'remindersSet' | 'dismissed';

interface StoredGuideProgress {
  /** Undefined until it has been read. */
  progress: GuideProgress | undefined;
  saveProgress(progress: GuideProgress): void;
}

/** The member's progress in the first-run guide, stored on the device. */
export function useGuideProgress(): StoredGuideProgress {
  const { settingsStore } = useDevice();
  const queryClient = useQueryClient();
  const member = useMember();
  const storageKey = `firstRunGuide:${member.businessId}:${member.id}`;
  const { data: progress } = useQuery({
    queryKey: [storageKey],
    queryFn: async () =>
      ((await settingsStore.getItem(storageKey)) ?? 'notStarted') as GuideProgress,
    staleTime: Infinity,
  });

  const saveProgress = useCallback(
    (nextProgress: GuideProgress) => {
      queryClient.setQueryData([storageKey], nextProgress);
      settingsStore
        .setItem(storageKey, nextProgress)
        .catch(() => showErrorToast("This device couldn't remember your progress."));
    },
    [queryClient, settingsStore, storageKey],
  );

  return { progress, saveProgress };
}
