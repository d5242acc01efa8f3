import type { ReviewItem } from '@drawerful/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useUndoableReviewUpdate } from '../../hooks/useReviewActions';
import { showErrorToast } from '../../utils/toast';
import { Button } from '../common';
import { REASONS } from './reviewText';

interface MarkDoneButtonProps {
  item: ReviewItem;
  /** Shared by a list's buttons, because the next item moves under the pointer after a press. */
  checkDoublePress?(): boolean;
}

export function MarkDoneButton({ item, checkDoublePress }: MarkDoneButtonProps): ReactElement {
  const updateItem = useUndoableReviewUpdate();
  const { mutate: markDone, isPending } = useMutation({
    mutationFn: () =>
      updateItem({
        itemId: item.id,
        changes: { status: 'done' },
        undoChanges: { status: 'open' },
        message: REASONS[item.reason].doneMessage,
      }),
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  function handlePress(): void {
    if (!checkDoublePress?.()) markDone();
  }

  return (
    <Button
      label="Mark done"
      icon="check"
      variant="secondary"
      compact
      loading={isPending}
      onPress={handlePress}
    />
  );
}
