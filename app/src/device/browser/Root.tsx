import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState, Screen } from '../../components/common';
import { useOptionKeys } from './optionKeys';
import { ScannerHost } from './scanner/ScannerHost';
import { useIconTooltips } from './useIconTooltips';

/** Requires a secure context, outside which browsers provide neither Web Crypto nor Web Locks. */
export function Root({ children }: PropsWithChildren): ReactNode {
  useOptionKeys();
  useIconTooltips();
  if (window.isSecureContext) {
    return (
      <>
        {children}
        <ScannerHost />
      </>
    );
  }

  return (
    <Screen>
      <EmptyState
        icon="lock-outline"
        title="This connection isn't private"
        hint="To keep your papers safe, open Drawerful at an address that starts with https://. Whoever set it up can give you one."
      />
    </Screen>
  );
}
