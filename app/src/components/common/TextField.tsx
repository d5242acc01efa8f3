import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { IconButton } from './IconButton';
import { createInputStyles } from './inputStyles';

export interface TextFieldProps extends TextInputProps, FieldLayoutProps {
  ref?: Ref<TextInput>;
}

/** A labeled text input. With `secureTextEntry`, it has a button that reveals the text. */
export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles(createInputStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = Boolean(error);

  return (
    <FieldLayout label={label} labelAccessory={labelAccessory} hint={hint} error={error}>
      <View style={styles.container}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            secureTextEntry && styles.withTrailingButton,
            isFocused && styles.focused,
            isInvalid && styles.invalid,
            style,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            color="textSecondary"
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.trailingButton}
          />
        )}
      </View>
    </FieldLayout>
  );
}
