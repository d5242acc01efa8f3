import { afterEach, expect, test, vi } from 'vitest';
import { formatCalendarDate } from './dates';
import { parseTypedDate } from './typedDates';

const TODAY = '2027-01-08';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['mar 5', '2027-03-05'],
  ['5 March 2027', '2027-03-05'],
  ['2027-03-05', '2027-03-05'],
  ['2027/3/5', '2027-03-05'],
  [' Friday, March 5th, 2027 ', '2027-03-05'],
  ['05-MAR-27', '2027-03-05'],
  ['1st of Sept. 2027', '2027-09-01'],
  ['august 21 2027', '2027-08-21'],
  ['3/25/27', '2027-03-25'],
  ['25.03.2027', '2027-03-25'],
  ['4/4/2027', '2027-04-04'],
  ['jan 8', '2027-01-08'],
  ['Tomorrow', '2027-01-09'],
])('parses "%s" as %s', (text, expectedDate) => {
  expect(parseTypedDate(text, TODAY)).toEqual([expectedDate]);
});

test('returns both dates when the day and month order is ambiguous', () => {
  expect(parseTypedDate('3/5/27', TODAY)).toEqual(['2027-03-05', '2027-05-03']);
});

test('returns both years for a recent date without a year', () => {
  expect(parseTypedDate('dec 20', TODAY)).toEqual(['2026-12-20', '2027-12-20']);
});

test.each([
  ['mar 5', '2026-03-05'],
  ['dec 20', '2026-12-20'],
  ['jan 8', '2027-01-08'],
])('parses "%s" as %s when the direction is past', (text, expectedDate) => {
  expect(parseTypedDate(text, TODAY, 'past')).toEqual([expectedDate]);
});

test('returns both years for a date within the next month when the direction is past', () => {
  expect(parseTypedDate('jan 31', TODAY, 'past')).toEqual(['2026-01-31', '2027-01-31']);
});

test.each([
  'feb 30',
  '2/29/2027',
  '2027-25-03',
  'march',
  'march 2027',
  'mar 5 202',
  'mar 5 20277',
  'j 5 2027',
  '5',
  'soon',
  'mar 5 or so',
])('rejects "%s"', (text) => {
  expect(parseTypedDate(text, TODAY)).toEqual([]);
});

test('rejects a one-digit year', () => {
  expect(parseTypedDate('mar 5 2', TODAY)).toEqual([]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
  'parses a formatted date back to the same date in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    // Santiago skips midnight on this date.
    expect(parseTypedDate(formatCalendarDate('2027-09-05'), TODAY)).toEqual(['2027-09-05']);
  },
);
