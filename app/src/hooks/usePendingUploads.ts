import { useMemo, useSyncExternalStore } from 'react';
import { useUploadQueue } from '../context/UploadQueueContext';
import { hasUnsentPages, type UploadJob } from '../services/uploads/uploadJob';

export interface UploadFilter {
  /** Null is the Filing Basket. */
  folderId?: string | null;
  documentId?: string;
}

function matchesFilter(job: UploadJob, { folderId, documentId }: UploadFilter): boolean {
  if (documentId !== undefined) return job.documentId === documentId;
  if (folderId === undefined) return true;
  // The Filing Basket lists every failed job, because the job's own folder may be gone.
  return job.fields.folderId === folderId || (folderId === null && job.state === 'failed');
}

/** Returns the jobs that the server has not yet confirmed, oldest first. */
export function usePendingUploads({ folderId, documentId }: UploadFilter = {}): UploadJob[] {
  const queue = useUploadQueue();
  const jobs = useSyncExternalStore(queue.subscribe, queue.getSnapshot);
  return useMemo(
    () =>
      (jobs ?? []).filter(
        (job) => hasUnsentPages(job) && matchesFilter(job, { folderId, documentId }),
      ),
    [jobs, folderId, documentId],
  );
}
