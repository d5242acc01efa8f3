import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import type { Device } from '../device';
import { useRequiredContext } from '../hooks/useRequiredContext';

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider({
  device,
  children,
}: PropsWithChildren<{ device: Device }>): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceProvider');
}
