import { getLocalDateTime } from '@drawerful/contract';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Returns the wall-clock time of `timestamp` in `timeZone`, encoded as a UTC timestamp. */
function getWallTime(timestamp: number, timeZone: string): number {
  const { date, time } = getLocalDateTime(new Date(timestamp), timeZone);
  return Date.parse(`${date}T${time}:00Z`);
}

/**
 * Returns the epoch milliseconds of `hour` on `calendarDate` in `timeZone`. A repeated hour gives its
 * first occurrence, and a skipped hour the end of the gap. @date-fns/tz needs polyfills on Hermes.
 */
export function getZonedTimestamp(calendarDate: string, hour: number, timeZone: string): number {
  const getOffset = (timestamp: number): number => getWallTime(timestamp, timeZone) - timestamp;
  const wallTime = Date.parse(calendarDate) + hour * HOUR_MS;
  // The two offsets differ only near a daylight saving transition.
  const offsets = [getOffset(wallTime - DAY_MS), getOffset(wallTime + DAY_MS)];
  const candidates = offsets.map((offset) => wallTime - offset);
  return Math.min(
    ...candidates.filter((timestamp) => getWallTime(timestamp, timeZone) >= wallTime),
  );
}
