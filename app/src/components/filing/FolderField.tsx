import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { FieldLayout, IconTile, SelectButton } from '../common';
import { FolderPickerSheet } from './FolderPickerSheet';

interface FolderFieldProps {
  value: string | null;
  error?: string;
  labelAccessory?: ReactNode;
  onChange(folderId: string): void;
  ref?: Ref<View>;
}

export function FolderField({
  value,
  error,
  labelAccessory,
  onChange,
  ref,
}: FolderFieldProps): ReactElement {
  const folder = useFilingFolder(value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <FieldLayout label="Folder" labelAccessory={labelAccessory} error={error}>
      <SelectButton
        ref={ref}
        label="Folder"
        value={folder?.label}
        placeholder="Choose a folder"
        leading={folder && <IconTile {...getFolderAppearance(folder)} size={28} />}
        invalid={error !== undefined}
        onPress={() => setIsPickerVisible(true)}
      />
      <FolderPickerSheet
        isVisible={isPickerVisible}
        selectedFolderId={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldLayout>
  );
}
