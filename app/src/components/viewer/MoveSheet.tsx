import type { DocumentDetail, Folder, Member } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { ApiError, getErrorMessage } from '../../api/errors';
import { useItemMenu } from '../../hooks/useItemMenu';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Dialog } from '../common';
import { FolderPickerSheet } from '../filing/FolderPickerSheet';
import { GainingMemberList } from '../locks/GainingMemberList';

interface Move {
  folder: Folder;
  /** The members whom a lock excludes now, and who would gain access. */
  gainingMembers: Pick<Member, 'id' | 'displayName'>[];
}

interface MoveSheetProps {
  document: DocumentDetail;
  isVisible: boolean;
  onClose(): void;
}

/** The folder picker, followed by a confirmation if the server requires one. */
export function MoveSheet({ document, isVisible, onClose }: MoveSheetProps): ReactElement {
  const { mutateAsync: updateDocument, isPending } = useUpdateDocument();
  const { item: pendingMove, ...confirmation } = useItemMenu<Move>();
  // iOS cannot present the dialog until the picker is dismissed.
  const [isPickerClosing, setIsPickerClosing] = useState(false);

  async function moveDocument({ folder, gainingMembers }: Move): Promise<void> {
    const confirmedMemberIds = gainingMembers.map((member) => member.id);
    try {
      await updateDocument({
        documentId: document.id,
        changes: { folderId: folder.id, confirmedMemberIds },
      });
      showSuccessToast(`Moved to ${folder.name}`);
    } catch (error) {
      if (error instanceof ApiError && error.gainingMembers) {
        return confirmation.open({ folder, gainingMembers: error.gainingMembers });
      }
      showErrorToast(getErrorMessage(error));
    }
    confirmation.close();
  }

  function handleSelect(folder: Folder): void {
    if (folder.id === document.folderId) return;
    setIsPickerClosing(true);
    void moveDocument({ folder, gainingMembers: [] });
  }

  return (
    <>
      <FolderPickerSheet
        isVisible={isVisible}
        title="Move to"
        selectedFolderId={document.folderId}
        onSelect={handleSelect}
        onClose={onClose}
        onClosed={() => setIsPickerClosing(false)}
      />
      {pendingMove && (
        <Dialog
          visible={confirmation.isOpen && !isPickerClosing}
          icon="lock-open-variant"
          title={`Move to ${pendingMove.folder.name}?`}
          message="A lock hides this paper now. After the move, it can also be seen by:"
          confirmLabel="Move"
          loading={isPending}
          onConfirm={() => void moveDocument(pendingMove)}
          onCancel={confirmation.close}
        >
          <GainingMemberList members={pendingMove.gainingMembers} />
        </Dialog>
      )}
    </>
  );
}
