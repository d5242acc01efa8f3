import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useScanStack } from '../context/ScanStackContext';
import type { RootScreenProps } from '../navigation/types';
import { showStorageError } from '../utils/storageError';
import type { ScanSession } from './useScanSession';

/** Opens the scanner over an empty stack: on mount, and each time `shouldResume` becomes true. */
export function useScannerAutoStart(
  { camera, capturePages }: ScanSession,
  shouldResume: boolean,
): void {
  const stack = useScanStack();
  const navigation = useNavigation<RootScreenProps<'Scan'>['navigation']>();
  const hasStartedRef = useRef(false);

  const startScanner = useEffectEvent(async () => {
    const [permission] = await Promise.all([camera.requestPermission(), stack.open()]);
    const canStart = permission === 'granted' && camera.isPrimarySource;
    const isStackEmpty = stack.getSnapshot()?.length === 0;
    if (canStart && isStackEmpty && navigation.isFocused()) await capturePages('camera');
  });

  useEffect(() => {
    if (hasStartedRef.current && !shouldResume) return;
    hasStartedRef.current = true;
    if (shouldResume) navigation.setParams({ resume: undefined });
    startScanner().catch(showStorageError);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [navigation, shouldResume]);
}
