import { useSyncExternalStore, type ReactElement } from 'react';

const listeners = new Set<() => void>();
let scannerElement: ReactElement | null = null;

function subscribeToScanner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getScannerElement(): ReactElement | null {
  return scannerElement;
}

export function setScannerElement(element: ReactElement | null): void {
  scannerElement = element;
  for (const listener of listeners) listener();
}

/** Renders the open scanner, if any, inside the app's providers. */
export function ScannerHost(): ReactElement | null {
  return useSyncExternalStore(subscribeToScanner, getScannerElement);
}
