import { createDateFormatter } from './dateFormatter';

/** Formats `instant` in `timeZone` as a YYYY-MM-DD date and an HH:mm time. */
function formatLocalDateTime(instant: Date, timeZone: string): { date: string; time: string } {
  const parts = createDateFormatter({
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Returns the name that replaces a blank one: "Scan YYYY-MM-DD HH:mm". */
export function formatDefaultName(capturedAt: Date, timeZone: string): string {
  const { date, time } = formatLocalDateTime(capturedAt, timeZone);
  return `Scan ${date} ${time}`;
}

/** Returns the calendar date of `capturedAt` in `timeZone`. */
export function formatDefaultPaperDate(capturedAt: Date, timeZone: string): string {
  return formatLocalDateTime(capturedAt, timeZone).date;
}
