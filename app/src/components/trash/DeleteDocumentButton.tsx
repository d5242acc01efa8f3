import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { useDeleteDocument } from '../../hooks/useDeleteDocument';
import { Button } from '../common';

interface DeleteDocumentButtonProps {
  document: DocumentSummary;
  onDeleted(): void;
}

export function DeleteDocumentButton({
  document,
  onDeleted,
}: DeleteDocumentButtonProps): ReactElement {
  const { mutate: deleteDocument, isPending } = useDeleteDocument();
  return (
    <Button
      label="Delete paper"
      icon="delete-outline"
      variant="dangerText"
      loading={isPending}
      onPress={() => deleteDocument(document.id, { onSuccess: () => onDeleted() })}
    />
  );
}
