import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCount } from '../../utils/format';
import { IconButton, ListRow } from '../common';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';

interface MergeOrderListProps {
  documents: DocumentSummary[];
  onReorder(documentIds: string[]): void;
}

export function MergeOrderList({ documents, onReorder }: MergeOrderListProps): ReactElement {
  const styles = useStyles(createStyles);

  function moveDocument(documentId: string, targetIndex: number): void {
    const documentIds = documents.map(({ id }) => id).filter((id) => id !== documentId);
    documentIds.splice(targetIndex, 0, documentId);
    onReorder(documentIds);
  }

  return (
    <View style={styles.list}>
      {documents.map((document, index) => (
        <ListRow
          key={document.id}
          title={document.name}
          details={[formatCount(document.pageCount, 'page')]}
          leading={<DocumentThumbnail document={document} />}
          action={
            <>
              <IconButton
                icon="arrow-up"
                label={`Move ${document.name} earlier`}
                disabled={index === 0}
                onPress={() => moveDocument(document.id, index - 1)}
              />
              <IconButton
                icon="arrow-down"
                label={`Move ${document.name} later`}
                disabled={index === documents.length - 1}
                onPress={() => moveDocument(document.id, index + 1)}
              />
            </>
          }
        />
      ))}
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
}));
