import type { DocumentSummary } from '@drawerful/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { sizes } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useListEscapeKey } from '../../hooks/useListEscapeKey';
import { useListSort } from '../../hooks/useListSort';
import { useListView } from '../../hooks/useListView';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useModalSafeLayout } from '../../hooks/useModalSafeLayout';
import { usePendingUploads } from '../../hooks/usePendingUploads';
import { usePreload } from '../../hooks/usePreload';
import { useSelection } from '../../hooks/useSelection';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { LazySelectionBar } from '../bulk/LazySelectionBar';
import { ScanButton } from '../layout/ScanButton';
import { DocumentItems } from './DocumentItems';
import { getListLayout } from './listLayout';
import { ListToolbar } from './ListToolbar';
import { TableHeader } from './TableHeader';

const PRELOADED_COMPONENTS = [LazySelectionBar];

interface DocumentListProps {
  /** Null for the Filing Basket. */
  folderId: string | null;
  query: UseInfiniteQueryResult<DocumentSummary[]>;
  emptyState: ReactElement;
}

/** A folder's documents, with the controls that order, display and select them. */
export function DocumentList({ folderId, query, emptyState }: DocumentListProps): ReactElement {
  const styles = useStyles(createStyles);
  const { isWide } = useLayout();
  const { view } = useListView();
  const [{ sort, order }] = useListSort();
  const pendingJobs = usePendingUploads({ folderId });
  usePreload(PRELOADED_COMPONENTS);

  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [size, handleLayout] = useMeasuredSize();
  const listWidth = size?.width ?? windowWidth - (isWide ? sizes.sidebarWidth : 0);
  const measuredLayout = useMemo(
    () => getListLayout(view, listWidth, fontScale),
    [view, listWidth, fontScale],
  );
  const layout = useModalSafeLayout(measuredLayout);

  // The server also lists the caller's unfinished uploads; those with a local job have a row above.
  const documents = useMemo(() => {
    const pendingIds = new Set(pendingJobs.map((job) => job.documentId));
    return (
      query.data?.filter(({ id, status }) => status !== 'uploading' || !pendingIds.has(id)) ?? []
    );
  }, [pendingJobs, query.data]);

  const selection = useSelection(documents);
  const { clearSelection } = selection.actions;
  const hasSelection = selection.selectedDocuments.length > 0;
  useListEscapeKey(selection);
  const startsWithPendingCard =
    documents.length === 0 && pendingJobs.length > 0 && layout.view !== 'table';

  return (
    <View
      onLayout={handleLayout}
      style={[styles.container, startsWithPendingCard && styles.withoutToolbar]}
    >
      {documents.length > 0 && (
        <>
          <ListToolbar
            query={query}
            rowCount={documents.length}
            selection={selection}
            listWidth={listWidth}
          />
          {layout.view === 'table' && <TableHeader layout={layout} />}
        </>
      )}
      <DocumentItems
        key={`${sort} ${order}`}
        folderId={folderId}
        query={query}
        documents={documents}
        layout={layout}
        selection={selection}
        emptyState={pendingJobs.length > 0 ? null : emptyState}
      />
      {hasSelection ? (
        <LazySelectionBar
          documents={selection.selectedDocuments}
          onDone={clearSelection}
          onFailure={selection.actions.selectDocuments}
        />
      ) : (
        <ScanButton folderId={folderId ?? undefined} />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { flex: 1 },
  withoutToolbar: { paddingTop: spacing.ms },
}));
