import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface SearchBarProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput | null>;
  label?: string;
  value: string;
  onChangeText(value: string): void;
}

export function SearchBar({ ref, label = 'Search', ...inputProps }: SearchBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  function clearText(): void {
    inputProps.onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={[styles.bar, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textSecondary"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

/** A button with the appearance of `SearchBar`, for screens that link to Search. */
export function SearchButton({ label, onPress }: Omit<Action, 'icon'>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable onPress={() => onPress()} style={[styles.container, styles.bar]}>
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      <AppText color="textSecondary" numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing, tints, typography }) => ({
  container: { justifyContent: 'center' },
  bar: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    outlineColor: colors.primary,
    backgroundColor: tints.neutral,
  },
  input: { color: colors.text, fontSize: typography.body.fontSize },
  icon: { position: 'absolute', left: spacing.ms, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
