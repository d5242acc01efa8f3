import {
  createContext,
  useEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createRecordScope } from '../services/records/recordScope';
import { createScanStack, type ScanStack } from '../services/scan/scanStack';
import { showStorageError } from '../utils/storageError';
import { useScope } from './AuthContext';
import { useDevice } from './DeviceContext';

const ScanStackContext = createContext<ScanStack | null>(null);

export function ScanStackProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const scope = useScope();
  const stack = useMemo(
    () => createScanStack(createRecordScope(device, scope), device),
    [device, scope],
  );

  useEffect(() => {
    stack.open().catch(showStorageError);
    return stack.close;
  }, [stack]);

  return <ScanStackContext value={stack}>{children}</ScanStackContext>;
}

export function useScanStack(): ScanStack {
  return useRequiredContext(ScanStackContext, 'ScanStackProvider');
}
