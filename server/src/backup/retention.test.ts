import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { expect, test } from 'vitest';
import { formatSnapshotId, parseSnapshotTime } from './layout';
import { selectExpiredSnapshotIds } from './retention';

const NOW = new Date('2027-06-23T02:00');

function listNightlyIds(count: number, newest: Date) {
  return Array.from({ length: count }, (_, age) => formatSnapshotId(subDays(newest, age)));
}

test('two years of nightly pruning leave 7 daily, 4 weekly and 12 monthly snapshots', () => {
  let ids: string[] = [];
  for (const newId of listNightlyIds(730, NOW).reverse()) {
    ids.unshift(newId);
    const expiredIds = selectExpiredSnapshotIds(ids, parseSnapshotTime(newId));
    ids = ids.filter((id) => !expiredIds.includes(id));
  }

  expect(ids.map((id) => format(parseSnapshotTime(id), 'MM-dd')).join(' ')).toBe(
    '06-23 06-22 06-21 06-20 06-19 06-18 06-17 06-13 06-06 ' +
      '05-31 04-30 03-31 02-28 01-31 12-31 11-30 10-31 09-30 08-31 07-31',
  );
});

test('downtime expires nothing', () => {
  expect(selectExpiredSnapshotIds(listNightlyIds(7, subDays(NOW, 500)), NOW)).toEqual([]);
});

test("a manual backup does not replace last night's", () => {
  const ids = [NOW, subHours(NOW, 1)].map(formatSnapshotId);
  expect(selectExpiredSnapshotIds(ids, NOW)).toEqual([]);
});
