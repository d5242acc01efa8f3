import { useEffect, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useCanFile } from '../../hooks/useCanFile';
import { useFilingFolder } from '../../hooks/useFilingFolder';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { FormTextField, SwitchRow } from '../common';
import { SuggestionButton } from '../suggestions/SuggestionButton';
import { SuggestionMark } from '../suggestions/SuggestionMark';
import type { FilingValues, SuggestionState } from './filingForm';
import { FolderField } from './FolderField';

interface FilingFieldsProps {
  /** True if the member may not clear the document's sensitive mark. */
  isSensitiveLocked?: boolean;
  /** The name field's placeholder. */
  placeholder?: string;
  suggestion: SuggestionState;
}

/** The name, folder and Sensitive fields of the enclosing `FormProvider`. */
export function FilingFields({
  isSensitiveLocked = false,
  placeholder,
  suggestion: { isLoading, name: suggestedName, folderId: suggestedFolderId },
}: FilingFieldsProps): ReactElement {
  const styles = useStyles(createStyles);
  const canFile = useCanFile();
  const { control, setValue } = useFormContext<FilingValues>();
  const { field: folderField, fieldState: folderState } = useController({
    control,
    name: 'folderId',
  });
  const { field: sensitiveField } = useController({ control, name: 'sensitive' });
  const name = useWatch({ control, name: 'name' });
  const suggestedFolder = useFilingFolder(suggestedFolderId);
  const isFolderSuggested = suggestedFolder?.id === folderField.value;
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
        labelAccessory={<SuggestionMark isLoading={isLoading} isApplied={name === suggestedName} />}
        placeholder={placeholder}
        autoComplete="off"
      />
      {suggestedName !== null && name !== suggestedName && (
        <SuggestionButton
          value={suggestedName}
          onPress={() => setValue('name', suggestedName, { shouldValidate: true })}
        />
      )}
      {canFile && (
        <FolderField
          ref={folderField.ref}
          value={folderField.value}
          labelAccessory={
            <SuggestionMark
              isLoading={isLoading && folderField.value === null}
              isApplied={isFolderSuggested}
            />
          }
          error={folderState.error?.message}
          onChange={folderField.onChange}
        />
      )}
      {suggestedFolder && !isFolderSuggested && (
        <SuggestionButton
          value={suggestedFolder.label}
          onPress={() => folderField.onChange(suggestedFolder.id)}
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
