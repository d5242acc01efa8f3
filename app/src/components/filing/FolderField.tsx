import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { getFolderAppearance } from '../../constants/folderAppearance';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText, FieldLayout, Icon, IconTile, Touchable } from '../common';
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
  const styles = useStyles(createStyles);
  const folder = useFilingFolder(value);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const text = folder?.label ?? 'Choose a folder';

  return (
    <FieldLayout label="Folder" labelAccessory={labelAccessory} error={error}>
      <Touchable
        ref={ref}
        aria-label={`Folder: ${text}`}
        style={[styles.input, error !== undefined && styles.invalid]}
        onPress={() => setIsPickerVisible(true)}
      >
        {folder && <IconTile {...getFolderAppearance(folder)} size={28} />}
        <AppText color={folder ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <FolderPickerSheet
        isVisible={isPickerVisible}
        selectedFolderId={value}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </FieldLayout>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.ms,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.md,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}));
