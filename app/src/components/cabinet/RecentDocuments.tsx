import type { Cabinet } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecentDocuments } from '../../hooks/useRecentDocuments';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { DocumentRow } from '../documents/DocumentRow';
import { findLockedContainer } from '../locks/lockableItem';
import { getLocationName } from '../search/locationNames';
import { CardGrid } from './CardGrid';

/** Renders nothing until there is a document to show. */
export function RecentDocuments({ cabinet }: { cabinet: Cabinet }): ReactElement | null {
  const navigation = useNavigation();
  const { data: documents = [], refetch } = useRecentDocuments();
  useRefetchOnFocus(refetch);

  if (documents.length === 0) return null;
  return (
    <CardGrid
      title="Recent papers"
      items={documents}
      renderCard={(document) => (
        <DocumentRow
          document={document}
          location={getLocationName(cabinet, document.folderId)}
          lockedContainer={findLockedContainer(cabinet, document.folderId)}
          style={styles.card}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // As tall as the tallest card in its row.
  card: { flexGrow: 1 },
});
