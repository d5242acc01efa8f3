import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useMember } from '../../context/AuthContext';
import { useDocumentReviewItems } from '../../hooks/useDocumentReviewItems';
import { useUpdateReviewItem } from '../../hooks/useReviewActions';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Badge, Button } from '../common';

/** The Paid badge, with a button that reopens the due item for its assignee or an owner. */
export function PaidStatusRow({ document }: { document: DocumentSummary }): ReactElement {
  const styles = useStyles(createStyles);
  const member = useMember();
  const { data: doneItems = [] } = useDocumentReviewItems(document.id, 'done');
  const { mutateAsync: updateItem, isPending } = useUpdateReviewItem();
  // A bill that was passed on has several done items. The last one marked it paid.
  const dueItem = doneItems
    .filter(({ reason, date }) => reason === 'due' && date === document.dueDate)
    .pop();
  const canReopen = member.role === 'owner' || dueItem?.assigneeId === member.id;

  async function reopenItem(itemId: string): Promise<void> {
    try {
      await updateItem({ itemId, changes: { status: 'open' } });
      showSuccessToast('Marked unpaid');
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  return (
    <View style={styles.row}>
      <View>
        <Badge label="Paid" icon="check" tone="success" />
      </View>
      {dueItem && canReopen && (
        <Button
          compact
          label="Mark unpaid"
          variant="text"
          loading={isPending}
          onPress={() => void reopenItem(dueItem.id)}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(({ sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
  },
}));
