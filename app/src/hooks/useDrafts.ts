import { useSyncExternalStore } from 'react';
import { useScanStack } from '../context/ScanStackContext';
import type { Draft } from '../services/scan/draft';

const NO_DRAFTS: readonly Draft[] = [];

/** Returns the captured documents that are not yet filed, oldest first. */
export function useDrafts(): readonly Draft[] {
  const stack = useScanStack();
  return useSyncExternalStore(stack.subscribe, stack.getSnapshot) ?? NO_DRAFTS;
}
