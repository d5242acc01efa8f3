import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMember } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { showInfoToast } from '../utils/toast';

/** Returns a string that changes with the signed-in member's role or access. */
export function useAccessKey(): string {
  const { role, sensitiveAccess, allowedDrawerIds, allowedFolderIds } = useMember();
  return JSON.stringify([role, sensitiveAccess, allowedDrawerIds, allowedFolderIds]);
}

/** Discards cached queries and page images when the signed-in member's role or access changes. */
export function useResetOnAccessChange(): void {
  const queryClient = useQueryClient();
  const device = useDevice();
  const accessKey = useAccessKey();
  const previousAccessKey = useRef(accessKey);

  useEffect(() => {
    if (previousAccessKey.current === accessKey) return;
    previousAccessKey.current = accessKey;
    void queryClient.resetQueries();
    device.clearPageCache?.().catch(console.warn);
    // The reset unmounts any open sheet, along with the refusal that it shows.
    showInfoToast('Your access has changed');
  }, [accessKey, device, queryClient]);
}
