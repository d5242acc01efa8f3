import type { ReactElement } from 'react';
import { showStorageError } from '../../utils/storageError';
import { Dialog } from '../common';

interface DiscardDialogProps {
  isVisible: boolean;
  title: string;
  onDiscard(): Promise<void>;
  onClose(): void;
}

/** Confirms the deletion of pages that the server does not have. */
export function DiscardDialog({
  isVisible,
  title,
  onDiscard,
  onClose,
}: DiscardDialogProps): ReactElement {
  function handleConfirm(): void {
    onClose();
    onDiscard().catch(showStorageError);
  }

  return (
    <Dialog
      destructive
      visible={isVisible}
      icon="delete"
      title={title}
      message="The pages haven't been filed, and you can't get them back."
      confirmLabel="Discard"
      cancelLabel="Keep"
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
