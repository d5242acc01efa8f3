import type { ReactElement } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';
import * as KeyboardController from 'react-native-keyboard-controller';

/** Leaves room for a field's error message between the field and the keyboard. */
const FOCUSED_FIELD_OFFSET = 48;

export function KeyboardAwareScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardController.KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function KeyboardAvoidingView(props: ViewProps): ReactElement {
  return <KeyboardController.KeyboardAvoidingView behavior="padding" {...props} />;
}
