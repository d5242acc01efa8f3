import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMember } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';

/** Discards cached queries and page images when the signed-in member's role or access changes. */
export function useResetOnAccessChange(): void {
  const queryClient = useQueryClient();
  const device = useDevice();
  const { role, sensitiveAccess, allowedDrawerIds, allowedFolderIds } = useMember();
  const accessKey = JSON.stringify([role, sensitiveAccess, allowedDrawerIds, allowedFolderIds]);
  const previousAccessKey = useRef(accessKey);

  useEffect(() => {
    if (previousAccessKey.current === accessKey) return;
    previousAccessKey.current = accessKey;
    void queryClient.resetQueries();
    device.clearPageCache?.().catch(console.warn);
  }, [accessKey, device, queryClient]);
}
