import { useEffect, useState } from 'react';
import { useUploadQueue } from '../context/UploadQueueContext';

/** Returns the ids of the shared files that the server has confirmed since the caller mounted. */
export function useSentShareIds(): string[] {
  const queue = useUploadQueue();
  const [sentIds, setSentIds] = useState<string[]>([]);

  useEffect(
    () =>
      queue.subscribeToCompletion(({ localId, fields }) => {
        if (fields.source === 'share') setSentIds((previous) => [...previous, localId]);
      }),
    [queue],
  );
  return sentIds;
}
