import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';

/** Runs the memoized `checkInbox` on mount, on each return to the app and when a share arrives. */
export function useSharedInboxCheck(checkInbox: () => Promise<void>): void {
  const { sharedInbox } = useDevice();

  useEffect(() => {
    function runCheck(): void {
      checkInbox().catch(console.warn);
    }

    runCheck();
    const unsubscribeFromInbox = sharedInbox.subscribe(runCheck);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runCheck();
    });
    return () => {
      unsubscribeFromInbox();
      appStateSubscription.remove();
    };
  }, [checkInbox, sharedInbox]);
}
