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
