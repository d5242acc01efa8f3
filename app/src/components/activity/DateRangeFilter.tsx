import { calendarDateSchema } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import type { ActivityFilter } from '../../hooks/useActivity';
import { formatCalendarDate } from '../../utils/dates';
import { Button, ButtonRow, DateField, Sheet } from '../common';
import { FilterButton } from './FilterButton';

type DateRange = Pick<ActivityFilter, 'from' | 'to'>;

interface DateRangeFilterProps {
  range: DateRange;
  onChange(range: DateRange): void;
}

function formatRange({ from, to }: DateRange): string {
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
        <DateField
          label="First day"
          value={draft.from ?? null}
          error={fromError}
          onChange={(date) => setDraft({ ...draft, from: date ?? undefined })}
        />
        <DateField
          label="Last day"
          value={draft.to ?? null}
          error={toError}
          onChange={(date) => setDraft({ ...draft, to: date ?? undefined })}
        />
      </Sheet>
    </>
  );
}
