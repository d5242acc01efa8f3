import { createDateFormatter, getLocalDate } from '@drawerful/contract';

const DAY_MS = 86_400_000;

const FORMAT_OPTIONS = {
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  weekdayDate: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

/** An ISO 8601 timestamp, epoch milliseconds or a `Date`. */
type Instant = string | number | Date;

/** Constructing a formatter is too slow to repeat for each row of a list. */
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function formatInstant(instant: Instant, formatName: FormatName, timeZone: string): string {
  const cacheKey = `${formatName} ${timeZone}`;
  let formatter = formatterCache.get(cacheKey);
  if (!formatter) {
    formatter = createDateFormatter({ ...FORMAT_OPTIONS[formatName], timeZone });
    formatterCache.set(cacheKey, formatter);
  }
  return formatter.format(new Date(instant));
}

/** Formats YYYY-MM-DD as "Jan 8, 2027". The result does not depend on the device's time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return formatInstant(calendarDate, 'date', 'UTC');
}

/** Formats YYYY-MM-DD as "Friday, Jan 8, 2027". */
export function formatWeekdayDate(calendarDate: string): string {
  return formatInstant(calendarDate, 'weekdayDate', 'UTC');
}

/** Formats YYYY-MM-DD as "January 2027". */
export function formatMonth(calendarDate: string): string {
  return formatInstant(calendarDate, 'month', 'UTC');
}

/** Returns the first and last calendar date of `year`. */
export function getYearRange(year: number): { from: string; to: string } {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function formatDate(instant: Instant, timeZone: string): string {
  return formatInstant(instant, 'date', timeZone);
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatInstant(instant, 'time', timeZone);
}

export function formatDateTime(instant: Instant, timeZone: string): string {
  return `${formatDate(instant, timeZone)} at ${formatTime(instant, timeZone)}`;
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function toCalendarDate(instant: Instant, timeZone: string): string {
  return getLocalDate(new Date(instant), timeZone);
}

/** Both dates are YYYY-MM-DD. The result is negative if `endDate` is the earlier one. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Formats YYYY-MM-DD as "Today", "Yesterday", "Tomorrow" or "Monday, Jan 4, 2027". */
export function formatDayHeading(
  calendarDate: string,
  timeZone: string,
  now: Instant = Date.now(),
): string {
  const ageInDays = countDaysBetween(calendarDate, toCalendarDate(now, timeZone));
  if (ageInDays === 0) return 'Today';
  if (ageInDays === 1) return 'Yesterday';
  if (ageInDays === -1) return 'Tomorrow';
  return formatWeekdayDate(calendarDate);
}
