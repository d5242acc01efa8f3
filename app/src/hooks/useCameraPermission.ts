import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../context/DeviceContext';
import type { CameraPermission } from '../device/scanner';

export interface CameraAccess {
  /** Null until the first request has been answered. */
  permission: CameraPermission | null;
  isPrimarySource: boolean;
  requestPermission(): Promise<CameraPermission>;
  /** Opens Settings, and checks the permission again when the user returns. */
  openSettings(): Promise<void>;
}

export function useCameraPermission(): CameraAccess {
  const { scanner } = useDevice();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  const requestPermission = useCallback(async () => {
    const result = await scanner.requestPermission().catch(() => 'unavailable' as const);
    setPermission(result);
    return result;
  }, [scanner]);

  async function openSettings(): Promise<void> {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      void requestPermission();
    });
    await scanner.openSettings();
  }

  return { permission, isPrimarySource: scanner.isPrimarySource, requestPermission, openSettings };
}
