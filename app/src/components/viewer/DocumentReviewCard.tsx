import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useDocumentReviewItems } from '../../hooks/useDocumentReviewItems';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { Card, DetailRow, Notice } from '../common';
import { AssignSheet } from '../review/AssignSheet';
import { OpenItemRow } from './OpenItemRow';

export function DocumentReviewCard({ documentId }: { documentId: string }): ReactElement {
  const styles = useStyles(createStyles);
  const { data: items = [], isLoadingError, refetch } = useDocumentReviewItems(documentId);
  const [isAssigning, setIsAssigning] = useState(false);

  return (
    <Card style={styles.card}>
      {isLoadingError && (
        <Notice
          tone="warning"
          message="This paper's reminders didn't load."
          action={{ label: 'Try again', onPress: () => void refetch() }}
        />
      )}
      {items.length > 0 && (
        <View role="list" aria-label="Waiting on">
          {items.map((item) => (
            <OpenItemRow key={item.id} item={item} />
          ))}
        </View>
      )}
      <DetailRow label="Assign for review" onPress={() => setIsAssigning(true)} />
      <AssignSheet
        documentId={documentId}
        isVisible={isAssigning}
        onClose={() => setIsAssigning(false)}
      />
    </Card>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { paddingVertical: spacing.sm },
}));
