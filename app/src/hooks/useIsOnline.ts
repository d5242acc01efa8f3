import { useSyncExternalStore } from 'react';
import { useDevice } from '../context/DeviceContext';

export function useIsOnline(): boolean {
  const { network } = useDevice();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
