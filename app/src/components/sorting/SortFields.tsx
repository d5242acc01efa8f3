import { useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useHasKeyboard } from '../../hooks/useHasKeyboard';
import { SwitchRow } from '../common';
import { SuggestionButton } from '../suggestions/SuggestionButton';
import { SuggestionMark } from '../suggestions/SuggestionMark';
import { FolderMatchList } from './FolderMatchList';
import { SubmitTextField } from './SubmitTextField';
import type { SortForm } from './useSortForm';

interface SortFieldsProps {
  sortForm: SortForm;
  /** True if the member may not clear the document's sensitive mark. */
  isSensitiveLocked: boolean;
}

export function SortFields({ sortForm, isSensitiveLocked }: SortFieldsProps): ReactElement {
  const { form, suggestion, typeAhead, submitForm } = sortForm;
  const { control } = form;
  const { selectedFolder } = typeAhead;
  const hasKeyboard = useHasKeyboard();
  const { field: nameField, fieldState: nameState } = useController({ control, name: 'name' });
  const { field: folderField, fieldState: folderState } = useController({
    control,
    name: 'folderId',
  });
  const { field: sensitiveField } = useController({ control, name: 'sensitive' });
  const folderInputRef = useRef<TextInput>(null);
  // The whole name stays selected until the first input, so typing also replaces a late suggestion.
  const [isNameSelected, setIsNameSelected] = useState(hasKeyboard);
  const isFolderSensitive = selectedFolder?.sensitive ?? false;
  const isNameSuggested = nameField.value === suggestion.name;

  return (
    <>
      <SubmitTextField
        ref={nameField.ref}
        label="Name"
        labelAccessory={
          <SuggestionMark isLoading={suggestion.isLoading} isApplied={isNameSuggested} />
        }
        // An on-screen keyboard would cover the page.
        autoFocus={hasKeyboard}
        selection={isNameSelected ? { start: 0, end: nameField.value.length } : undefined}
        enterKeyHint={selectedFolder ? 'done' : 'next'}
        value={nameField.value}
        error={nameState.error?.message}
        onKeyPress={() => setIsNameSelected(false)}
        onPointerDown={() => setIsNameSelected(false)}
        onTouchStart={() => setIsNameSelected(false)}
        onChangeText={(name) => {
          setIsNameSelected(false);
          nameField.onChange(name);
        }}
        onArrowKey={typeAhead.moveSelection}
        onSubmit={selectedFolder ? submitForm : () => folderInputRef.current?.focus()}
      />
      {suggestion.name !== null && !isNameSuggested && (
        <SuggestionButton
          value={suggestion.name}
          onPress={() => nameField.onChange(suggestion.name)}
        />
      )}
      <SubmitTextField
        ref={(input) => {
          folderInputRef.current = input;
          folderField.ref(input);
        }}
        label="Folder"
        labelAccessory={
          <SuggestionMark
            isLoading={suggestion.isLoading && !selectedFolder}
            isApplied={selectedFolder?.id === suggestion.folderId}
          />
        }
        placeholder="Type to find a folder"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        value={typeAhead.query}
        error={folderState.error?.message}
        onChangeText={typeAhead.changeQuery}
        onArrowKey={typeAhead.moveSelection}
        onSubmit={submitForm}
      />
      <FolderMatchList typeAhead={typeAhead} />
      {/* Derived, so that passing over a sensitive folder while typing leaves no mark. */}
      <SwitchRow
        label="Sensitive"
        description={
          isFolderSensitive
            ? 'Everything in this folder is sensitive.'
            : 'Only for people with sensitive access.'
        }
        value={sensitiveField.value || isFolderSensitive}
        disabled={isFolderSensitive || isSensitiveLocked}
        onValueChange={sensitiveField.onChange}
      />
    </>
  );
}
