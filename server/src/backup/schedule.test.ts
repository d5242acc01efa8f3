import { expect, test } from 'vitest';
import { isCheckDue, RECHECK_CYCLE_LENGTH } from './copyOriginals';
import { isBackupDue } from './schedule';

test.each([
  ['2027-06-02T01:59', false],
  ['2027-06-02T02:00', true],
  ['2027-06-05T01:00', true],
])('after a backup on June 1, at %s a backup is due: %s', (now, expected) => {
  const state = { lastSuccessAt: new Date('2027-06-01T02:00'), lastFailureAt: null };
  expect(isBackupDue(state, new Date(now))).toBe(expected);
});

test.each([
  ['2027-06-01T02:50', false],
  ['2027-06-01T03:00', true],
])('after a failure at 02:00, at %s a retry is due: %s', (now, expected) => {
  const state = { lastSuccessAt: null, lastFailureAt: new Date('2027-06-01T02:00') };
  expect(isBackupDue(state, new Date(now))).toBe(expected);
});

test('an old copy is read again once in each cycle', () => {
  const file = { id: '9f3c51aa-0000-4000-8000-000000000000', createdAt: '2027-01-01T00:00:00Z' };
  const previousSnapshotAt = new Date('2027-06-01');
  const results = Array.from({ length: RECHECK_CYCLE_LENGTH }, (_, sequenceNumber) =>
    isCheckDue(file, { sequenceNumber, previousSnapshotAt }),
  );
  expect(results.filter(Boolean)).toHaveLength(1);
});
