/**
 * Returns an en-US formatter. If the runtime does not know `options.timeZone`, it uses the runtime's
 * own zone: an old phone's zone database lacks names that the server accepts, such as Europe/Kyiv.
 */
export function createDateFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', options);
  } catch {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone: undefined });
  }
}

/** Constructing a formatter is too slow to repeat for each request or list row. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getNumericFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    createDateFormatter({
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the YYYY-MM-DD date and the HH:mm time of `instant` in `timeZone`. */
export function getLocalDateTime(instant: Date, timeZone: string): { date: string; time: string } {
  const formattedInstant = getNumericFormatter(timeZone).format(instant);
  const [month, day, year, hour, minute] = formattedInstant.split(/\D+/);
  // With `hour12: false`, some engines format midnight as hour 24.
  return { date: `${year}-${month}-${day}`, time: `${hour === '24' ? '00' : hour}:${minute}` };
}

/** Returns the YYYY-MM-DD date of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}
