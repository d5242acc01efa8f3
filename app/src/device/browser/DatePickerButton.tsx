import { useRef, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/common';
import { createInputStyles } from '../../components/common/inputStyles';
import { useTheme } from '../../context/ThemeContext';
import { useStyles } from '../../hooks/useStyles';
import type { DateInputProps } from '../components';

/** Opens the browser's date picker. Positioned at the right edge of its parent. */
export function DatePickerButton({ value, onChange }: Omit<DateInputProps, 'label'>): ReactElement {
  const styles = useStyles(createInputStyles);
  const { isDark } = useTheme();
  const inputRef = useRef<HTMLInputElement>(null);

  function showPicker(): void {
    inputRef.current?.showPicker();
  }

  return (
    <View style={styles.trailingButton}>
      <IconButton
        icon="calendar"
        label="Choose from a calendar"
        color="primary"
        onPress={showPicker}
      />
      {/* Transparent and above the button, because iOS opens its picker only on a direct tap. */}
      <input
        ref={inputRef}
        type="date"
        aria-hidden
        tabIndex={-1}
        max="9999-12-31"
        value={value ?? ''}
        onClick={showPicker}
        onChange={(event) => onChange(event.target.value || null)}
        style={{ ...inputStyle, colorScheme: isDark ? 'dark' : 'light' }}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
