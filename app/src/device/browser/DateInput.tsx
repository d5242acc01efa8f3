import { isCalendarDate } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText, Chip } from '../../components/common';
import { createInputStyles } from '../../components/common/inputStyles';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate, formatWeekdayDate } from '../../utils/dates';
import { parseTypedDate } from '../../utils/typedDates';
import type { DateDirection, DateInputProps } from '../components';
import { DatePickerButton } from './DatePickerButton';

interface TypedEntry {
  text: string;
  /** The value that was reported for `text`. */
  value: string | null;
}

function resolveText(text: string, today: string, direction?: DateDirection): string | null {
  if (text.trim() === '') return null;
  const [date, ...otherDates] = parseTypedDate(text, today, direction);
  return date && otherDates.length === 0 ? date : text;
}

/** A text input for dates in any common notation, with a button for the browser's picker. */
export function DateInput({ label, direction, value, onChange }: DateInputProps): ReactElement {
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const { colors } = useTheme();
  const today = useToday();
  const [entry, setEntry] = useState<TypedEntry | null>(null);
  const [isFocused, setIsFocused] = useState(false);

  const date = value !== null && isCalendarDate(value) ? value : null;
  const unresolvedText = date === null ? value : null;
  // The entry is stale once the form sets a different value.
  const typedText = entry?.value === value ? entry.text : null;
  const candidates =
    unresolvedText === null ? [] : parseTypedDate(unresolvedText, today, direction);
  const isInvalid = unresolvedText !== null && !isFocused;

  function changeText(text: string): void {
    const newValue = resolveText(text, today, direction);
    setEntry({ text, value: newValue });
    onChange(newValue);
  }

  function selectDate(selectedDate: string | null): void {
    setEntry(null);
    onChange(selectedDate);
  }

  return (
    <>
      <View style={inputStyles.container}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          autoComplete="off"
          autoCorrect={false}
          placeholder="Type a date"
          placeholderTextColor={colors.textSecondary}
          value={typedText ?? (date ? formatCalendarDate(date) : (unresolvedText ?? ''))}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.input,
            inputStyles.withTrailingButton,
            isFocused && inputStyles.focused,
            isInvalid && inputStyles.invalid,
          ]}
        />
        <DatePickerButton value={date} onChange={selectDate} />
      </View>
      {date !== null && typedText !== null && (
        <AppText aria-live="polite" variant="small" color="textSecondary">
          {formatWeekdayDate(date)}
        </AppText>
      )}
      {unresolvedText !== null && (
        <AppText
          role={isInvalid ? 'alert' : 'status'}
          variant="small"
          color={isInvalid ? 'error' : 'textSecondary'}
        >
          {candidates.length > 0
            ? 'Which date do you mean?'
            : `Enter a real date, like ${formatCalendarDate(today)}.`}
        </AppText>
      )}
      {candidates.length > 0 && (
        <View style={styles.candidates}>
          {candidates.map((candidate) => (
            <Chip
              key={candidate}
              label={formatCalendarDate(candidate)}
              onPress={() => selectDate(candidate)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  candidates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
