import { useState, type ReactElement } from 'react';
import { Button } from '../common';
import { FolderPickerSheet } from '../filing/FolderPickerSheet';

/** Chooses one folder for every card of Review Scan. */
export function SharedFolderButton({
  onSelect,
}: {
  onSelect(folderId: string): void;
}): ReactElement {
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <Button
        compact
        variant="outline"
        icon="folder-move"
        label="Choose one folder for all"
        onPress={() => setIsPickerVisible(true)}
      />
      <FolderPickerSheet
        isVisible={isPickerVisible}
        selectedFolderId={null}
        onSelect={({ id }) => onSelect(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
