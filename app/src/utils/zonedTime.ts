import { createDateFormatter } from '@drawerful/contract';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Returns the wall-clock time of `timestamp` in the formatter's zone, encoded as a UTC timestamp. */
function getWallTime(timestamp: number, formatter: Intl.DateTimeFormat): number {
  const [month, day, year, hour, minute] = formatter.format(timestamp).split(/\D+/);
  // With `hour12: false`, some engines format midnight as hour 24.
  return Date.parse(`${year}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}:00Z`);
}

/**
 * Returns the epoch milliseconds of `hour` on `calendarDate` in `timeZone`. A repeated hour gives its
 * first occurrence, and a skipped hour the end of the gap. @date-fns/tz needs polyfills on Hermes.
 */
export function getZonedTimestamp(calendarDate: string, hour: number, timeZone: string): number {
  const formatter = createDateFormatter({
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  const getOffset = (timestamp: number): number => getWallTime(timestamp, formatter) - timestamp;
  const wallTime = Date.parse(calendarDate) + hour * HOUR_MS;
  // The two offsets differ only near a daylight saving transition.
  const offsets = [getOffset(wallTime - DAY_MS), getOffset(wallTime + DAY_MS)];
  const candidates = offsets.map((offset) => wallTime - offset);
  return Math.min(
    ...candidates.filter((timestamp) => getWallTime(timestamp, formatter) >= wallTime),
  );
}
