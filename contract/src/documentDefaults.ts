import { getLocalDateTime } from './dateFormatter';

/** Returns the name that replaces a blank one: "Scan YYYY-MM-DD HH:mm". */
export function formatDefaultName(capturedAt: Date, timeZone: string): string {
  const { date, time } = getLocalDateTime(capturedAt, timeZone);
  return `Scan ${date} ${time}`;
}
