import type { DocumentSummary } from '@drawerful/contract';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { EMPTY_SELECTION, toggleSelection, type SelectionState } from '../utils/selection';

export interface SelectionActions {
  toggleDocument(documentId: string, extendsRange: boolean): void;
  /** Replaces the selection. An empty array starts selection mode with nothing selected. */
  selectDocuments(documents: DocumentSummary[]): void;
  /** Also ends selection mode. */
  clearSelection(): void;
  /** Returns the whole selection if it includes `document`, and otherwise `document` alone. */
  getDraggedDocuments(document: DocumentSummary): DocumentSummary[];
}

export interface Selection {
  isSelecting: boolean;
  selectedIds: ReadonlySet<string>;
  /** In list order. Excludes documents that have left the list since they were selected. */
  selectedDocuments: DocumentSummary[];
  /** Referentially stable, so that a change renders only the affected rows. */
  actions: SelectionActions;
}

/** The state of the checkboxes of a list of `documents`. */
export function useSelection(documents: DocumentSummary[]): Selection {
  const [state, setState] = useState<SelectionState | null>(null);
  const { selectedIds } = state ?? EMPTY_SELECTION;
  const selectedDocuments = useMemo(
    () => documents.filter(({ id }) => selectedIds.has(id)),
    [documents, selectedIds],
  );

  const latestRef = useRef({ documents, selectedDocuments });
  useLayoutEffect(() => {
    latestRef.current = { documents, selectedDocuments };
  });

  const actions = useMemo<SelectionActions>(
    () => ({
      toggleDocument(documentId, extendsRange) {
        const orderedIds = latestRef.current.documents.map(({ id }) => id);
        setState((current) =>
          toggleSelection(current ?? EMPTY_SELECTION, orderedIds, documentId, extendsRange),
        );
      },
      selectDocuments(nextDocuments) {
        setState({ selectedIds: new Set(nextDocuments.map(({ id }) => id)), anchorId: null });
      },
      clearSelection: () => setState(null),
      getDraggedDocuments(document) {
        const selection = latestRef.current.selectedDocuments;
        return selection.some(({ id }) => id === document.id) ? selection : [document];
      },
    }),
    [],
  );

  return { isSelecting: state !== null, selectedIds, selectedDocuments, actions };
}
