import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { useDocumentSelection } from '../../hooks/useDocumentSelection';
import { useLayout } from '../../hooks/useLayout';
import { useListKeys } from '../../hooks/useListKeys';
import type { Selection } from '../../hooks/useSelection';
import { findLockedContainer } from '../locks/lockableItem';
import { PendingUploads } from '../uploads/PendingUploads';
import { DocumentItem, getSelectionTrigger } from './DocumentItem';
import type { ListLayout } from './listLayout';
import { PagedList } from './PagedList';

interface DocumentItemsProps {
  folderId: string | null;
  query: UseInfiniteQueryResult<DocumentSummary[]>;
  documents: DocumentSummary[];
  layout: ListLayout;
  selection: Selection;
  emptyState: ReactElement | null;
}

/** The scrolling part of `DocumentList`: this device's pending uploads, then `documents`. */
export function DocumentItems({
  folderId,
  query,
  documents,
  layout,
  selection,
  emptyState,
}: DocumentItemsProps): ReactElement {
  const { isWide } = useLayout();
  const { selectedDocumentId: openId, openDocument } = useDocumentSelection();
  const { data: cabinet } = useCabinet();
  const lockedContainer = findLockedContainer(cabinet, folderId);
  const columnCount = layout.view === 'grid' ? layout.columnCount : 1;
  const rowRegistry = useListKeys({
    items: documents,
    columnCount,
    openId,
    onOpen: ({ id }) => openDocument(id),
  });

  // Opening or closing a document changes `columnCount`, which remounts the grid at that document.
  const [lastOpenId, setLastOpenId] = useState(openId);
  if (openId !== undefined && openId !== lastOpenId) setLastOpenId(openId);

  return (
    <PagedList
      key={`${layout.view} ${columnCount}`}
      query={query}
      items={documents}
      layout={layout}
      initialItemId={lastOpenId}
      renderItem={({ item }) => (
        <DocumentItem
          document={item}
          layout={layout}
          lockedContainer={lockedContainer}
          isOpen={item.id === openId}
          isChecked={selection.selectedIds.has(item.id)}
          selectionTrigger={getSelectionTrigger(isWide, selection.isSelecting)}
          selectionActions={selection.actions}
          rowRegistry={rowRegistry}
          onOpen={openDocument}
        />
      )}
      header={<PendingUploads folderId={folderId} isInTable={layout.view === 'table'} />}
      emptyState={emptyState}
    />
  );
}
