import type { NavigationState } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { DropHint } from '../components/import/DropHint';
import { useImportFlow, type ImportFlow } from '../hooks/useImportFlow';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { getSidebarSelection } from '../navigation/sidebar/selection';
import type { DropLocation } from '../services/import/importPlan';
import { useDevice } from './DeviceContext';

const ImportContext = createContext<ImportFlow | null>(null);

function getOpenLocation(state: NavigationState): DropLocation {
  const { routeName, drawerId, folderId } = getSidebarSelection(state);
  // Elsewhere, as on Search, `folderId` is a filter and not a destination.
  return routeName === 'Folder' || routeName === 'Scan' ? { folderId } : { drawerId };
}

/** Receives the files that are dropped or pasted on any screen. */
export function ImportProvider({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const { UnloadGuard, WindowDropTarget } = useDevice().components;
  const flow = useImportFlow();
  const location = getOpenLocation(state);

  return (
    <ImportContext value={flow}>
      {children}
      <WindowDropTarget
        hint={<DropHint folderId={location.folderId ?? null} />}
        onDropFiles={(entries) => flow.receiveEntries(entries, location)}
      />
      {flow.isCopying && <UnloadGuard />}
    </ImportContext>
  );
}

export function useImport(): ImportFlow {
  return useRequiredContext(ImportContext, 'ImportProvider');
}
