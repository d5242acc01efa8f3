import { expect, test } from 'vitest';
import { formatDefaultName } from './documentDefaults';

test('a default name has the date and 24-hour time of its time zone', () => {
  const name = formatDefaultName(new Date('2027-01-09T02:05:00Z'), 'America/Chicago');

  expect(name).toBe('Scan 2027-01-08 20:05');
});

test('a default name formats the hour after midnight as 00', () => {
  expect(formatDefaultName(new Date('2027-01-09T00:05:00Z'), 'UTC')).toBe('Scan 2027-01-09 00:05');
});
