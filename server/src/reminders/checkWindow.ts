import { TZDate } from '@date-fns/tz';
import { endOfDay, lightFormat, startOfDay } from 'date-fns';

/** The local hours of one time zone's current day that a check covers. */
export interface CheckWindow {
  timeZone: string;
  localDate: string;
  dayStart: Date;
  dayEnd: Date;
  firstHour: number;
  lastHour: number;
}

/**
 * Returns today's hours from `previousCheckAt` to `now`, inclusive. They include an hour that a
 * clock change skipped, and the hours during which no server ran.
 */
export function getCheckWindow(timeZone: string, previousCheckAt: Date, now: Date): CheckWindow {
  const localNow = new TZDate(now, timeZone);
  const dayStart = new Date(startOfDay(localNow));
  const previousHour =
    previousCheckAt < dayStart ? 0 : new TZDate(previousCheckAt, timeZone).getHours();
  return {
    timeZone,
    localDate: lightFormat(localNow, 'yyyy-MM-dd'),
    dayStart,
    dayEnd: new Date(endOfDay(localNow)),
    // `previousHour` is the later one if the clock was set back.
    firstHour: Math.min(previousHour, localNow.getHours()),
    lastHour: localNow.getHours(),
  };
}
