import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, type ReactElement } from 'react';
import type { ListRenderItem } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { useDocumentSelection } from '../../hooks/useDocumentSelection';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { findLockedContainer } from '../locks/lockableItem';
import { PendingUploads } from '../uploads/PendingUploads';
import { DocumentRow } from './DocumentRow';
import { PagedList } from './PagedList';

interface DocumentListProps {
  /** Null for the Filing Basket. */
  folderId: string | null;
  query: UseInfiniteQueryResult<DocumentSummary[]>;
  emptyState: ReactElement;
}

/** A folder's documents, below this device's pending uploads to that folder. */
export function DocumentList({ folderId, query, emptyState }: DocumentListProps): ReactElement {
  const { selectedDocumentId, openDocument } = useDocumentSelection();
  const pendingJobs = usePendingUploads({ folderId });
  const { data: cabinet } = useCabinet();
  const lockedContainer = findLockedContainer(cabinet, folderId);

  // The server also lists the caller's unfinished uploads; those with a local job have a row above.
  const documents = useMemo(() => {
    const pendingIds = new Set(pendingJobs.map((job) => job.documentId));
    return query.data?.filter(({ id, status }) => status !== 'uploading' || !pendingIds.has(id));
  }, [pendingJobs, query.data]);

  const renderItem = useCallback<ListRenderItem<DocumentSummary>>(
    ({ item }) => (
      <DocumentRow
        document={item}
        lockedContainer={lockedContainer}
        isSelected={item.id === selectedDocumentId}
        onPress={openDocument}
      />
    ),
    [lockedContainer, openDocument, selectedDocumentId],
  );

  return (
    <PagedList
      query={query}
      items={documents}
      renderItem={renderItem}
      header={<PendingUploads folderId={folderId} />}
      emptyState={pendingJobs.length > 0 ? null : emptyState}
    />
  );
}
