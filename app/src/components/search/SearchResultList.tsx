import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCabinet } from '../../hooks/useCabinet';
import { useSearchResults } from '../../hooks/useSearchResults';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FolderCard } from '../cabinet/FolderCard';
import { SectionHeading } from '../common';
import { DocumentRow } from '../documents/DocumentRow';
import { PagedList } from '../documents/PagedList';
import { findLockedContainer } from '../locks/lockableItem';
import { getDrawerName, getLocationName } from './locationNames';
import { SearchMessage } from './SearchMessage';

interface SearchResultListProps {
  query: string;
  selectedDocumentId: string | undefined;
  onOpenDocument(documentId: string): void;
  onOpenFolder(folderId: string): void;
}

export function SearchResultList({
  query,
  selectedDocumentId,
  onOpenDocument,
  onOpenFolder,
}: SearchResultListProps): ReactElement {
  const styles = useStyles(createStyles);
  const { data: cabinet } = useCabinet();
  const results = useSearchResults(query);
  const { query: displayedQuery, folders = [], documents = [] } = results.data ?? {};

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
  const noResultsMessage = (
    <SearchMessage title="Nothing found" hint="Check the spelling, or try fewer words." />
  );

  return (
    <PagedList
      // The key resets the scroll offset when the results of another query arrive.
      key={displayedQuery}
      query={results}
      items={documents}
      header={folders.length > 0 && folderSection}
      emptyState={folders.length > 0 ? null : noResultsMessage}
      renderItem={({ item: document }) => (
        <DocumentRow
          document={document}
          location={getLocationName(cabinet, document.folderId)}
          lockedContainer={findLockedContainer(cabinet, document.folderId)}
          isSelected={document.id === selectedDocumentId}
          onPress={onOpenDocument}
        />
      )}
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  folderSection: { gap: spacing.sm, marginBottom: spacing.sm },
}));
