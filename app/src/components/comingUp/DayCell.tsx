import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatWeekdayDate } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { AppText, Touchable } from '../common';
import type { AgendaEntry } from './agenda';
import { AGENDA_KINDS } from './agendaKinds';

const MAX_DOT_COUNT = 3;
const DOT_SIZE = 6;
/** Two digits at this scale still fit a seventh of a phone's width. */
const MAX_FONT_SCALE = 2;

interface DayCellProps {
  date: string;
  dayOfMonth: number;
  entries: readonly AgendaEntry[];
  isSelected: boolean;
  onPress(): void;
}

export function DayCell({
  date,
  dayOfMonth,
  entries,
  isSelected,
  onPress,
}: DayCellProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isToday = date === useToday();
  const documentCount = new Set(entries.map(({ document }) => document.id)).size;
  const labelParts = [
    isToday && 'Today',
    formatWeekdayDate(date),
    documentCount > 0 && formatCount(documentCount, 'paper'),
  ];
  const unselectedColor = isToday ? 'primary' : 'text';

  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, isSelected && styles.selected]}
    >
      <AppText
        variant={isToday || documentCount > 0 ? 'bodyStrong' : 'body'}
        color={isSelected ? 'onPrimary' : unselectedColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {dayOfMonth}
      </AppText>
      <View style={styles.dots}>
        {entries.slice(0, MAX_DOT_COUNT).map(({ id, kind }) => (
          <View
            key={id}
            style={[
              styles.dot,
              { backgroundColor: colors[isSelected ? 'onPrimary' : AGENDA_KINDS[kind].tone] },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radii, spacing, tints }) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
    borderRadius: radii.lg,
  },
  today: { backgroundColor: tints.primary },
  selected: { backgroundColor: colors.primary, outlineOffset: spacing.xxs },
  dots: { flexDirection: 'row', gap: spacing.xxs, height: DOT_SIZE },
  dot: { width: DOT_SIZE, borderRadius: radii.round },
}));
