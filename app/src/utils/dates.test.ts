import { expect, test } from 'vitest';
import { formatCalendarDate, formatDateTime, formatDayHeading, toCalendarDate } from './dates';

test("a calendar date is formatted with the month's name", () => {
  expect(formatCalendarDate('2027-03-01')).toBe('Mar 1, 2027');
});

test.each([
  ['Pacific/Honolulu', '2026-12-31'],
  ['Pacific/Auckland', '2027-01-01'],
])('an instant has the calendar date of %s', (timeZone, expectedDate) => {
  expect(toCalendarDate('2027-01-01T02:00:00Z', timeZone)).toBe(expectedDate);
});

test("a time zone that the device does not know falls back to the device's own", () => {
  const localInstant = new Date(2027, 0, 8, 23, 30);
  expect(formatDateTime(localInstant, 'Europe/Unknown')).toMatch(/^Jan 8, 2027 at 11:30\sPM$/);
});

test('a timestamp is formatted in the given time zone', () => {
  expect(formatDateTime('2027-01-01T02:05:00Z', 'America/Chicago')).toMatch(
    /^Dec 31, 2026 at 8:05\sPM$/,
  );
});

test.each([
  ['2027-03-15', 'Today'],
  ['2027-03-14', 'Yesterday'],
  ['2027-03-13', 'Saturday, Mar 13, 2027'],
])('just after a 23-hour day, the heading of %s is %s', (calendarDate, expectedHeading) => {
  const now = '2027-03-15T00:30:00-04:00';
  expect(formatDayHeading(calendarDate, 'America/New_York', now)).toBe(expectedHeading);
});
