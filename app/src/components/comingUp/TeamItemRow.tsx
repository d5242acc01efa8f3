import type { ReviewItem } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RowButtonProps } from '../../hooks/useListKeys';
import { useMemberName } from '../../hooks/useMemberName';
import { useToday } from '../../hooks/useToday';
import { Badge, Button, ListHeading, ListRow } from '../common';
import { DocumentThumbnail } from '../documents/DocumentThumbnail';
import { describeItemDate, REASONS } from '../review/reviewText';
import type { DocumentSelectionProps } from './viewProps';

interface TeamItemRowProps extends DocumentSelectionProps {
  item: ReviewItem;
  /** The row has a heading unless this item is in the same section. */
  previousItem: ReviewItem | undefined;
  buttonProps: RowButtonProps;
  onReassign(): void;
}

function getSectionTitle({ date }: ReviewItem, today: string): string {
  return date < today ? 'Overdue' : 'Open';
}

export function TeamItemRow({
  item,
  previousItem,
  buttonProps,
  selectedDocumentId,
  onOpenDocument,
  onReassign,
}: TeamItemRowProps): ReactElement {
  const today = useToday();
  const assigneeName = useMemberName(item.assigneeId);
  const { document } = item;
  const sectionTitle = getSectionTitle(item, today);
  const startsSection = !previousItem || getSectionTitle(previousItem, today) !== sectionTitle;

  return (
    <View>
      {startsSection && <ListHeading title={sectionTitle} />}
      <View role="group" aria-label={document.name}>
        <ListRow
          title={document.name}
          details={[assigneeName, REASONS[item.reason].label]}
          leading={<DocumentThumbnail document={document} />}
          action={<Button compact variant="text" label="Reassign" onPress={onReassign} />}
          selected={document.id === selectedDocumentId}
          buttonProps={buttonProps}
          onPress={() => onOpenDocument(document.id)}
        >
          <Badge {...describeItemDate(item, today)} />
        </ListRow>
      </View>
    </View>
  );
}
