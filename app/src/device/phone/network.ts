import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(): Network {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The server may be on the office network, so internet reachability is neither probed nor used.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected ?? true;
    if (isConnected === isOnline) return;
    isOnline = isConnected;
    listeners.forEach((listener) => listener(isConnected));
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
