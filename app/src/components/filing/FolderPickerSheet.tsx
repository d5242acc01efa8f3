import type { Folder } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { Sheet } from '../common';
import { FolderOptions } from './FolderOptions';

interface FolderPickerSheetProps {
  isVisible: boolean;
  title?: string;
  selectedFolderId: string | null;
  onSelect(folder: Folder): void;
  /** Also called after `onSelect`. */
  onClose(): void;
  onClosed?(): void;
}

export function FolderPickerSheet({
  isVisible,
  title = 'Choose a folder',
  selectedFolderId,
  onSelect,
  onClose,
  onClosed,
}: FolderPickerSheetProps): ReactElement {
  function handleSelect(folder: Folder): void {
    onSelect(folder);
    onClose();
  }

  return (
    <Sheet visible={isVisible} title={title} onClose={onClose} onClosed={onClosed}>
      <FolderOptions selectedFolderId={selectedFolderId} onSelect={handleSelect} />
    </Sheet>
  );
}
