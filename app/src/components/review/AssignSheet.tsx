import type { CreateReviewItemBody } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useCreateReviewItem } from '../../hooks/useReviewActions';
import { showSuccessToast } from '../../utils/toast';
import { AssignFormSheet } from './AssignFormSheet';

interface AssignSheetProps {
  documentId: string;
  isVisible: boolean;
  onClose(): void;
}

export function AssignSheet({ documentId, isVisible, onClose }: AssignSheetProps): ReactElement {
  const { mutateAsync: createReviewItem } = useCreateReviewItem();

  async function assignDocument(body: CreateReviewItemBody): Promise<void> {
    await createReviewItem({ documentId, body });
    showSuccessToast('Assigned for review');
    onClose();
  }

  return (
    <AssignFormSheet
      title="Assign for review"
      documentId={documentId}
      isVisible={isVisible}
      onSubmit={assignDocument}
      onClose={onClose}
    />
  );
}
