import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { useListKeys } from '../../hooks/useListKeys';
import { useSearchResults, type SearchFilter } from '../../hooks/useSearchResults';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FolderCard } from '../cabinet/FolderCard';
import { SectionHeading } from '../common';
import { PagedList } from '../documents/PagedList';
import { findLockedContainer } from '../locks/lockableItem';
import { getDrawerName } from './locationNames';
import { SearchMessage } from './SearchMessage';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultListProps {
  query: string;
  filter: SearchFilter;
  selectedDocumentId: string | undefined;
  onOpenDocument(documentId: string, pageNumber?: number): void;
  onClearFilter(): void;
  onOpenFolder(folderId: string): void;
}

export function SearchResultList({
  query,
  filter,
  selectedDocumentId,
  onOpenDocument,
  onClearFilter,
  onOpenFolder,
}: SearchResultListProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const results = useSearchResults(query, filter);
  const { searchKey, folders = [], documents = [] } = results.data ?? {};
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
    <PagedList
      // The key resets the scroll offset when the results of another search arrive.
      key={searchKey}
      query={results}
      items={documents}
      header={folders.length > 0 && folderSection}
      emptyState={folders.length > 0 ? null : noResultsMessage}
      renderItem={({ item: document }) => (
        <SearchResultRow
          document={document}
          cabinet={cabinet}
          isOpen={document.id === selectedDocumentId}
          rowRegistry={rowRegistry}
          onOpen={onOpenDocument}
        />
      )}
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  folderSection: { gap: spacing.sm, marginBottom: spacing.sm },
}));
