import { useState, type ReactElement } from 'react';
import { useShortcut } from '../../hooks/useShortcut';
import { TextField, type TextFieldProps } from '../common/TextField';

interface SubmitTextFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  onSubmit(): void;
  onArrowKey(offset: 1 | -1): void;
}

/** A text field that keeps the focus on Enter and submits once while Enter is held down. */
export function SubmitTextField({
  onSubmit,
  onArrowKey,
  ...textFieldProps
}: SubmitTextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const options = { isEnabled: isFocused, firesInTextFields: true };
  useShortcut('Enter', onSubmit, options);
  useShortcut('ArrowDown', () => onArrowKey(1), { ...options, firesOnRepeat: true });
  useShortcut('ArrowUp', () => onArrowKey(-1), { ...options, firesOnRepeat: true });

  return (
    <TextField
      {...textFieldProps}
      autoComplete="off"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
