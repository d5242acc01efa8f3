import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { useLayout } from '../../hooks/useLayout';
import { useListEscapeKey } from '../../hooks/useListEscapeKey';
import { useListKeys } from '../../hooks/useListKeys';
import { usePreload } from '../../hooks/usePreload';
import { useSearchResults, type SearchFilter } from '../../hooks/useSearchResults';
import { useSelection } from '../../hooks/useSelection';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount, formatNumber } from '../../utils/format';
import { LazySelectionBar } from '../bulk/LazySelectionBar';
import { FolderCard } from '../cabinet/FolderCard';
import { AppText, SectionHeading } from '../common';
import { DocumentItem, getSelectionTrigger } from '../documents/DocumentItem';
import type { ListLayout } from '../documents/listLayout';
import { PagedList } from '../documents/PagedList';
import { SelectionToolbar } from '../documents/SelectionToolbar';
import { findLockedContainer } from '../locks/lockableItem';
import { getDrawerName, getLocationName } from './locationNames';
import { SearchMessage } from './SearchMessage';

const LAYOUT: ListLayout = { view: 'rows' };
const PRELOADED_COMPONENTS = [LazySelectionBar];

interface SearchResultListProps {
  query: string;
  filter: SearchFilter;
  selectedDocumentId: string | undefined;
  onOpenDocument(documentId: string, pageNumber?: number): void;
  onClearFilter(): void;
  onOpenFolder(folderId: string): void;
}

export function SearchResultList({ query, ...listProps }: SearchResultListProps): ReactElement {
  const results = useSearchResults(query, listProps.filter);
  usePreload(PRELOADED_COMPONENTS);
  // The key resets the selection and the scroll offset when the results of another search arrive.
  return <SelectableResults key={results.data?.searchKey} results={results} {...listProps} />;
}

interface SelectableResultsProps extends Omit<SearchResultListProps, 'query'> {
  results: ReturnType<typeof useSearchResults>;
}

function SelectableResults({
  results,
  filter,
  selectedDocumentId,
  onOpenDocument,
  onClearFilter,
  onOpenFolder,
}: SelectableResultsProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const { isWide } = useLayout();
  const { folders = [], documents = [] } = results.data ?? {};
  const selection = useSelection(documents);
  useListEscapeKey(selection);
  const rowRegistry = useListKeys({
    items: documents,
    openId: selectedDocumentId,
    onOpen: ({ id, match }) => onOpenDocument(id, match?.pageNumber),
  });

  const folderSection = (
    <View style={styles.folderSection}>
      <SectionHeading title="Folders" />
      {folders.map((folder) => (
        <FolderCard
          key={folder.id}
          folder={folder}
          isDrawerLocked={findLockedContainer(cabinet, folder.id) === 'drawer'}
          drawerName={getDrawerName(cabinet, folder)}
          onPress={() => onOpenFolder(folder.id)}
        />
      ))}
      {documents.length > 0 && <SectionHeading title="Papers" />}
    </View>
  );
  const resultCountLabel = results.hasNextPage
    ? `${formatNumber(documents.length)}+ papers found`
    : `${formatCount(documents.length, 'paper')} found`;
  const isFiltered = Object.values(filter).some(Boolean);
  const noResultsMessage = isFiltered ? (
    <SearchMessage
      title="Nothing found"
      hint="No paper matches both these words and these filters."
      action={{ label: 'Clear filters', onPress: onClearFilter }}
    />
  ) : (
    <SearchMessage title="Nothing found" hint="Check the spelling, or try fewer words." />
  );

  return (
    <>
      {documents.length > 0 && (
        <View style={styles.toolbar}>
          <SelectionToolbar
            query={results}
            getDocuments={(data) => data.documents}
            rowCount={documents.length}
            selection={selection}
          >
            <AppText variant="small" color="textSecondary" style={styles.resultCount}>
              {resultCountLabel}
            </AppText>
          </SelectionToolbar>
        </View>
      )}
      <PagedList
        query={results}
        items={documents}
        layout={LAYOUT}
        header={folders.length > 0 && folderSection}
        emptyState={folders.length > 0 ? null : noResultsMessage}
        renderItem={({ item: document }) => (
          <DocumentItem
            document={document}
            match={document.match}
            location={getLocationName(cabinet, document.folderId)}
            layout={LAYOUT}
            lockedContainer={findLockedContainer(cabinet, document.folderId)}
            isOpen={document.id === selectedDocumentId}
            isChecked={selection.selectedIds.has(document.id)}
            selectionTrigger={getSelectionTrigger(isWide, selection.isSelecting)}
            selectionActions={selection.actions}
            rowRegistry={rowRegistry}
            onOpen={onOpenDocument}
          />
        )}
      />
      {selection.selectedDocuments.length > 0 && (
        <LazySelectionBar
          documents={selection.selectedDocuments}
          onDone={selection.actions.clearSelection}
          onFailure={selection.actions.selectDocuments}
        />
      )}
    </>
  );
}

const createStyles = defineStyles(({ sizes, spacing }) => ({
  toolbar: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  resultCount: { paddingHorizontal: spacing.ms },
  folderSection: { gap: spacing.sm, marginBottom: spacing.sm },
}));
