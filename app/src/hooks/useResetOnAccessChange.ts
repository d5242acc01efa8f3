import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useMember } from '../context/AuthContext';
import { useDevice } from '../context/DeviceContext';
import { getAccessKey, hasLostAccess } from '../utils/accessChange';
import { showInfoToast } from '../utils/toast';

/** Reloads everything when the member's access changes. After a loss, it first clears the caches. */
export function useResetOnAccessChange(): void {
  const queryClient = useQueryClient();
  const device = useDevice();
  const member = useMember();
  const previousMemberRef = useRef(member);

  useEffect(() => {
    const previousMember = previousMemberRef.current;
    previousMemberRef.current = member;
    if (getAccessKey(previousMember) === getAccessKey(member)) return;

    if (hasLostAccess(previousMember, member)) {
      void queryClient.resetQueries();
      device.clearPageCache?.().catch(console.warn);
    } else {
      void queryClient.invalidateQueries();
    }
    // A reset unmounts any open sheet, along with the refusal that it shows.
    showInfoToast('Your access has changed');
  }, [device, member, queryClient]);
}
