import { TZDate, tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_TIME_ZONES = 1_000;

interface LocalDay {
  localDate: string;
  dayStart: Date;
  dayEnd: Date;
}

/** The local hours of one time zone's current day that a check covers. */
export interface CheckWindow extends LocalDay {
  timeZone: string;
  firstHour: number;
  lastHour: number;
}

/** The current day of each time zone. Computing them all takes longer than the check's query. */
const localDayCache = new LRUCache<string, LocalDay>({ max: MAX_CACHED_TIME_ZONES });

function getLocalDay(timeZone: string, now: Date): LocalDay {
  const cachedDay = localDayCache.get(timeZone);
  if (cachedDay && cachedDay.dayStart <= now && now <= cachedDay.dayEnd) return cachedDay;

  const localNow = new TZDate(now, timeZone);
  const day = {
    localDate: lightFormat(localNow, 'yyyy-MM-dd'),
    dayStart: new Date(startOfDay(localNow)),
    dayEnd: new Date(endOfDay(localNow)),
  };
  localDayCache.set(timeZone, day);
  return day;
}

function getLocalHour(timeZone: string, instant: Date): number {
  return addMinutes(instant, tzOffset(timeZone, instant)).getUTCHours();
}

/**
 * Returns today's hours from `previousCheckAt` to `now`, inclusive. They include an hour that a
 * clock change skipped, and the hours during which no server ran.
 */
export function getCheckWindow(timeZone: string, previousCheckAt: Date, now: Date): CheckWindow {
  const day = getLocalDay(timeZone, now);
  const previousHour = previousCheckAt < day.dayStart ? 0 : getLocalHour(timeZone, previousCheckAt);
  const lastHour = getLocalHour(timeZone, now);
  // `previousHour` is the later one if the clock was set back.
  return { ...day, timeZone, firstHour: Math.min(previousHour, lastHour), lastHour };
}
