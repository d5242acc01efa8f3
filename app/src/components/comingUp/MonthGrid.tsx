import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { AppText } from '../common';
import type { AgendaEntry } from './agenda';
import { DayCell } from './DayCell';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** `Calendar` reads its theme only on mount, so every color comes from our own components. */
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface MonthGridProps {
  firstDate: string;
  entries: readonly AgendaEntry[];
  selectedDate: string | null;
  onDatePress(date: string): void;
}

/** `Calendar` forwards no custom props to `dayComponent`. */
const MonthGridContext = createContext<MonthGridProps | null>(null);

function WeekdayRow(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_NAMES.map((name) => (
        <AppText
          key={name}
          variant="captionStrong"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.weekday}
        >
          {name}
        </AppText>
      ))}
    </View>
  );
}

function CalendarDay({ date }: { date?: DateData }): ReactElement | null {
  const { entries, selectedDate, onDatePress } = useRequiredContext(MonthGridContext, 'MonthGrid');
  if (!date) return null;
  const { dateString, day } = date;
  return (
    <DayCell
      date={dateString}
      dayOfMonth={day}
      entries={entries.filter((entry) => entry.date === dateString)}
      isSelected={dateString === selectedDate}
      onPress={() => onDatePress(dateString)}
    />
  );
}

export function MonthGrid(props: MonthGridProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <MonthGridContext value={props}>
      <Calendar
        initialDate={props.firstDate}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayRow}
        dayComponent={CalendarDay}
        style={styles.calendar}
      />
    </MonthGridContext>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
}));
