import type { ReviewItem } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useUpdateReviewItem } from '../../hooks/useReviewActions';
import { showSuccessToast } from '../../utils/toast';
import { AppText, Button, Notice, Sheet } from '../common';
import { AssigneePicker, type Assignee } from '../review/AssigneePicker';

interface ReassignSheetProps {
  item: ReviewItem;
  isVisible: boolean;
  onClose(): void;
}

export function ReassignSheet({ item, isVisible, onClose }: ReassignSheetProps): ReactElement {
  const [assignee, setAssignee] = useState<Assignee | null>(null);
  const { mutate: updateItem, reset, isPending, error } = useUpdateReviewItem();
  const selectedId = assignee?.id ?? item.assigneeId;

  function reassignItem({ id, displayName }: Assignee): void {
    updateItem(
      { itemId: item.id, changes: { assigneeId: id } },
      {
        onSuccess() {
          showSuccessToast(`Reassigned to ${displayName}`);
          onClose();
        },
      },
    );
  }

  function resetSheet(): void {
    setAssignee(null);
    reset();
  }

  const footer = (
    <>
      {error && <Notice tone="error" icon="alert-circle" message={getErrorMessage(error)} />}
      <Button
        label="Reassign"
        disabled={selectedId === item.assigneeId}
        loading={isPending}
        onPress={() => assignee && reassignItem(assignee)}
      />
    </>
  );
  return (
    <Sheet
      visible={isVisible}
      title="Reassign"
      footer={footer}
      onClose={onClose}
      onClosed={resetSheet}
    >
      <AppText color="textSecondary">Who should take “{item.document.name}”?</AppText>
      <AssigneePicker documentId={item.documentId} value={selectedId} onChange={setAssignee} />
    </Sheet>
  );
}
