import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useCanFile } from '../../hooks/useCanFile';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FormTextField, SwitchRow } from '../common';
import type { FilingValues } from './filingForm';
import { FolderField } from './FolderField';

interface FilingFieldsProps {
  /** True if the member may not clear the document's sensitive mark. */
  isSensitiveLocked?: boolean;
  /** The name field's placeholder. */
  placeholder?: string;
}

/** The name, folder and Sensitive fields of the enclosing `FormProvider`. */
export function FilingFields({
  isSensitiveLocked = false,
  placeholder,
}: FilingFieldsProps): ReactElement {
  const styles = useStyles(createStyles);
  const canFile = useCanFile();
  const { control, setValue } = useFormContext<FilingValues>();
  const { field: folderField, fieldState: folderState } = useController({
    control,
    name: 'folderId',
  });
  const { field: sensitiveField } = useController({ control, name: 'sensitive' });
  const isFolderSensitive = useFilingFolder(folderField.value)?.sensitive ?? false;

  useEffect(() => {
    if (isFolderSensitive) setValue('sensitive', true, { shouldDirty: true });
  }, [isFolderSensitive, setValue]);

  return (
    <View style={styles.container}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={placeholder}
        autoComplete="off"
      />
      {canFile && (
        <FolderField
          ref={folderField.ref}
          value={folderField.value}
          error={folderState.error?.message}
          onChange={folderField.onChange}
        />
      )}
      <SwitchRow
        label="Sensitive"
        description={
          isFolderSensitive
            ? 'Everything in this folder is sensitive.'
            : 'Only for people with sensitive access.'
        }
        value={sensitiveField.value}
        disabled={isFolderSensitive || isSensitiveLocked}
        onValueChange={sensitiveField.onChange}
      />
    </View>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  container: { gap: spacing.ms },
}));
