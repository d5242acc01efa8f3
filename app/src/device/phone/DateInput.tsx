import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO, parseISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AppText, Button, Icon, IconButton, Touchable } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate } from '../../utils/dates';
import type { DateInputProps } from '../components';

/** iOS shows an inline calendar; Android shows a dialog that closes on selection. */
export function DateInput({ label, value, onChange }: DateInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [inlineDate, setInlineDate] = useState<Date | null>(null);
  const text = value === null ? 'Choose a date' : formatCalendarDate(value);

  // parseISO and formatISO both use local time, so the calendar date never shifts.
  function togglePicker(): void {
    const initialDate = value === null ? new Date() : parseISO(value);
    if (Platform.OS === 'ios') {
      setInlineDate(inlineDate ? null : initialDate);
      return;
    }
    // On Android, the `DateTimePicker` component resets the dialog's selection on every render.
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialDate,
      onValueChange: (_event, date) => selectDate(date, { keepOpen: false }),
    });
  }

  function selectDate(date: Date, { keepOpen }: { keepOpen: boolean }): void {
    setInlineDate(keepOpen ? date : null);
    onChange(formatISO(date, { representation: 'date' }));
  }

  function clearDate(): void {
    setInlineDate(null);
    onChange(null);
  }

  return (
    <View>
      <View style={styles.field}>
        <Touchable aria-label={`${label}, ${text}`} style={styles.button} onPress={togglePicker}>
          <Icon name="calendar" size={20} />
          <AppText color={value === null ? 'textSecondary' : 'text'}>{text}</AppText>
        </Touchable>
        {value !== null && (
          <IconButton icon="close-circle" label={`Clear ${label}`} onPress={clearDate} />
        )}
      </View>
      {inlineDate && (
        <>
          <DateTimePicker
            mode="date"
            display="inline"
            accentColor={colors.primary}
            value={inlineDate}
            onValueChange={(_event, date) => selectDate(date, { keepOpen: true })}
          />
          <Button
            label="Use this date"
            variant="text"
            onPress={() => selectDate(inlineDate, { keepOpen: false })}
          />
        </>
      )}
    </View>
  );
}

const createStyles = defineStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.ms,
    borderRadius: radii.md,
  },
}));
