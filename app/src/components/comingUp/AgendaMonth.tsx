import { useEffect, useState, type ReactElement } from 'react';
import { useAgenda } from '../../hooks/useAgenda';
import { useListKeys } from '../../hooks/useListKeys';
import { defineStyles, useStyles } from '../../hooks/useStyles';
import { useToday } from '../../hooks/useToday';
import { formatCalendarDate, formatMonth } from '../../utils/dates';
import { AppText, Card } from '../common';
import { PagedList } from '../documents/PagedList';
import { AgendaRow } from './AgendaRow';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { getMonthRange } from './months';
import type { DocumentSelectionProps } from './viewProps';

/** A month's calendar above its entries. Selecting a day filters the entries to that day. */
export function AgendaMonth(selectionProps: DocumentSelectionProps): ReactElement {
  const styles = useStyles(createStyles);
  const [monthOffset, setMonthOffset] = useState(0);
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const range = getMonthRange(useToday(), monthOffset);
  const query = useAgenda(range);
  const { data: monthEntries = [], fetchNextPage } = query;
  const entries = selectedDate
    ? monthEntries.filter(({ date }) => date === selectedDate)
    : monthEntries;
  const monthName = formatMonth(range.from);
  const rowRegistry = useListKeys({
    items: entries,
    openId: selectionProps.selectedDocumentId,
    getDocumentId: ({ document }) => document.id,
    onOpen: ({ document }) => selectionProps.onOpenDocument(document.id),
  });

  // The grid marks the whole month, so every page is loaded without waiting for a scroll.
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (canFetchNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [canFetchNextPage, fetchNextPage, query.dataUpdatedAt]);

  function changeMonth(newMonthOffset: number): void {
    setMonthOffset(newMonthOffset);
    setSelectedDate(null);
  }

  return (
    <PagedList
      query={query}
      items={entries}
      header={
        <Card style={styles.card}>
          <MonthHeader title={monthName} monthOffset={monthOffset} onChange={changeMonth} />
          <MonthGrid
            firstDate={range.from}
            entries={monthEntries}
            selectedDate={selectedDate}
            onDatePress={(date) => setSelectedDate(date === selectedDate ? null : date)}
          />
        </Card>
      }
      renderItem={({ item, index }) => (
        <AgendaRow
          entry={item}
          previousEntry={entries[index - 1]}
          buttonProps={rowRegistry.getButtonProps(item.id)}
          {...selectionProps}
        />
      )}
      emptyState={
        <AppText color="textSecondary" align="center" style={styles.emptyText}>
          No papers are due or expiring{' '}
          {selectedDate ? `on ${formatCalendarDate(selectedDate)}` : `in ${monthName}`}.
        </AppText>
      }
    />
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  card: { padding: spacing.xs, marginBottom: spacing.ms },
  emptyText: { padding: spacing.md },
}));
