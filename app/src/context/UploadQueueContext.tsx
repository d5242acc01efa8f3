import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { useRefreshAfterUpload } from '../hooks/useRefreshAfterUpload';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createRecordScope } from '../services/records/recordScope';
import { createDeviceQueue } from '../services/uploads/deviceQueue';
import { sweepOrphanedFiles } from '../services/uploads/orphanedFiles';
import { pruneReceipts } from '../services/uploads/sentReceipt';
import type { UploadQueue } from '../services/uploads/uploadQueue';
import { useApi } from './ApiContext';
import { useAuth, useScope } from './AuthContext';
import { useDevice } from './DeviceContext';

/** An unresponsive connection can recover without a network event, so the server is polled. */
const RESUME_INTERVAL_MS = 10 * 60_000;

const UploadQueueContext = createContext<UploadQueue | null>(null);

export function UploadQueueProvider({ children }: PropsWithChildren): ReactElement {
  const api = useApi();
  const device = useDevice();
  const scope = useScope();
  const { refreshMember } = useAuth();
  const queue = useMemo(
    () => createDeviceQueue({ api, device, scope, onUnauthenticated: refreshMember }),
    [api, device, scope, refreshMember],
  );

  useEffect(() => {
    queue.start();
    // Resumes a queue that a 401 paused, in case another tab has signed in again since.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') queue.start();
    });
    const resumeTimer = setInterval(() => {
      queue.resumeFailedJobs().catch(console.warn);
    }, RESUME_INTERVAL_MS);
    return () => {
      clearInterval(resumeTimer);
      subscription.remove();
      queue.stop();
      queue.close();
    };
  }, [queue]);

  useEffect(() => {
    sweepOrphanedFiles(device).catch(console.warn);
    pruneReceipts(createRecordScope(device, scope)).catch(console.warn);
  }, [device, scope]);
  useRefreshAfterUpload(queue);

  return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueProvider');
}
