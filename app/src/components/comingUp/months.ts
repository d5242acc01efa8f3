import { addMonths, endOfMonth, formatISO, parseISO, startOfMonth } from 'date-fns';
import type { AgendaRange } from './agenda';

/** Returns the first and last day of the month that is `monthOffset` months after `calendarDate`. */
export function getMonthRange(calendarDate: string, monthOffset: number): Required<AgendaRange> {
  // parseISO and formatISO both use local time, so the calendar date never shifts.
  const date = addMonths(parseISO(calendarDate), monthOffset);
  return {
    from: formatISO(startOfMonth(date), { representation: 'date' }),
    to: formatISO(endOfMonth(date), { representation: 'date' }),
  };
}
