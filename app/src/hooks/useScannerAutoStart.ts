import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useScanStack } from '../context/ScanStackContext';
import { showStorageError } from '../utils/storageError';
import type { ScanSession } from './useScanSession';

/** Opens the scanner on mount if the stack is empty, and on each of the stack's `scannerRequests`. */
export function useScannerAutoStart({ camera, capturePages }: ScanSession): void {
  const stack = useScanStack();
  const navigation = useNavigation();
  const hasStartedRef = useRef(false);

  async function canStartScanner(): Promise<boolean> {
    return (await camera.requestPermission()) === 'granted' && camera.isPrimarySource;
  }

  const scanFirstDocument = useEffectEvent(async () => {
    const [canStart] = await Promise.all([canStartScanner(), stack.open()]);
    const isStackEmpty = stack.getSnapshot()?.length === 0;
    if (canStart && isStackEmpty && navigation.isFocused()) await capturePages('camera');
  });

  const scanNextDocument = useEffectEvent(async () => {
    if (await canStartScanner()) await capturePages('camera');
  });

  useEffect(() => {
    if (!hasStartedRef.current) scanFirstDocument().catch(showStorageError);
    hasStartedRef.current = true;
    return stack.scannerRequests.subscribe(() => void scanNextDocument());
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [stack]);
}
