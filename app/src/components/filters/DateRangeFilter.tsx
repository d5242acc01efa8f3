import { calendarDateSchema } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { formatCalendarDate, getYearRange } from '../../utils/dates';
import { Button, ButtonRow, Chip, DateField, Sheet } from '../common';
import { FilterButton } from './FilterButton';

/** Inclusive calendar dates. */
interface DateRange {
  from?: string;
  to?: string;
}

interface DateRangeFilterProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

function formatRange({ from, to }: DateRange): string {
  const year = from?.slice(0, 4);
  if (from === `${year}-01-01` && to === `${year}-12-31`) return `In ${year}`;
  if (from && from === to) return formatCalendarDate(from);
  if (from && to) return `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
  if (from) return `Since ${formatCalendarDate(from)}`;
  if (to) return `Through ${formatCalendarDate(to)}`;
  return 'Any date';
}

function getDateError(date: string | undefined): string | undefined {
  return calendarDateSchema.optional().safeParse(date).error?.issues[0]?.message;
}

function getOrderError({ from, to }: DateRange): string | undefined {
  return from && to && to < from ? "The last day can't be before the first day." : undefined;
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactElement {
  const styles = useStyles(createStyles);
  const currentYear = new Date().getFullYear();
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(range);
  const fromError = getDateError(draft.from);
  const toError = getDateError(draft.to) ?? getOrderError(draft);

  function openSheet(): void {
    setDraft(range);
    setIsOpen(true);
  }

  function applyRange(newRange: DateRange): void {
    setIsOpen(false);
    onChange(newRange);
  }

  const footer = (
    <ButtonRow>
      <Button label="Any date" variant="secondary" onPress={() => applyRange({})} />
      <Button
        label="Apply"
        disabled={Boolean(fromError ?? toError)}
        onPress={() => applyRange(draft)}
      />
    </ButtonRow>
  );
  return (
    <>
      <FilterButton
        title="Date"
        valueLabel={formatRange(range)}
        isActive={Boolean(range.from ?? range.to)}
        onPress={openSheet}
      />
      <Sheet visible={isOpen} title="Date" footer={footer} onClose={() => setIsOpen(false)}>
        <View style={styles.presets}>
          <Chip label="This year" onPress={() => applyRange(getYearRange(currentYear))} />
          <Chip label="Last year" onPress={() => applyRange(getYearRange(currentYear - 1))} />
        </View>
        <DateField
          label="First day"
          direction="past"
          value={draft.from ?? null}
          error={fromError}
          onChange={(date) => setDraft({ ...draft, from: date ?? undefined })}
        />
        <DateField
          label="Last day"
          direction="past"
          value={draft.to ?? null}
          error={toError}
          onChange={(date) => setDraft({ ...draft, to: date ?? undefined })}
        />
      </Sheet>
    </>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
