import { expect, test } from 'vitest';
import { getDeadlineUrgency } from './deadlineUrgency';

test.each([
  ['due', '2027-01-07', 'past'],
  ['due', '2027-01-08', 'today'],
  ['due', '2027-01-11', 'soon'],
  ['due', '2027-01-12', 'later'],
  ['expiry', '2027-02-07', 'soon'],
  ['expiry', '2027-02-08', 'later'],
] as const)('on 2027-01-08, the %s date %s has the urgency "%s"', (reason, date, expected) => {
  expect(getDeadlineUrgency(reason, date, '2027-01-08')).toBe(expected);
});
