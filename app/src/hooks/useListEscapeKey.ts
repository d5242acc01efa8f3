import { useDocumentSelection } from './useDocumentSelection';
import type { Selection } from './useSelection';
import { useShortcut } from './useShortcut';

/** Escape clears `selection`, or else closes the document that is open beside the list. */
export function useListEscapeKey({ selectedDocuments, actions }: Selection): void {
  const { selectedDocumentId: openDocumentId, closeDocument } = useDocumentSelection();
  const hasSelection = selectedDocuments.length > 0;
  useShortcut('Escape', hasSelection ? actions.clearSelection : closeDocument, {
    isEnabled: hasSelection || openDocumentId !== undefined,
  });
}
