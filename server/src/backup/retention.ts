import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subHours } from 'date-fns/subHours';
import { deleteSnapshot, listSnapshotIds, parseSnapshotTime } from './layout';

/** Within this age every snapshot is kept, so a manual backup does not replace last night's. */
const MIN_AGE_HOURS = 24;

const RETENTION_RULES = [
  { periodCount: 7, getPeriodStart: startOfDay<Date> },
  { periodCount: 4, getPeriodStart: startOfISOWeek<Date> },
  { periodCount: 12, getPeriodStart: startOfMonth<Date> },
];

/**
 * Each rule keeps the newest snapshot of its latest periods. Periods without a snapshot are not
 * counted, so downtime expires nothing. `snapshotIds` must be sorted newest first.
 */
export function selectExpiredSnapshotIds(snapshotIds: string[], now: Date): string[] {
  const retainedIds = RETENTION_RULES.flatMap(({ periodCount, getPeriodStart }) => {
    const newestIdByPeriod = new Map<number, string>();
    for (const id of snapshotIds) {
      const period = getPeriodStart(parseSnapshotTime(id)).getTime();
      if (!newestIdByPeriod.has(period)) newestIdByPeriod.set(period, id);
    }
    return [...newestIdByPeriod.values()].slice(0, periodCount);
  });
  const cutoff = subHours(now, MIN_AGE_HOURS);
  return snapshotIds.filter((id) => !retainedIds.includes(id) && parseSnapshotTime(id) < cutoff);
}

/** Leaves `objects/` as it is: files are never deleted, so the newest snapshot needs them all. */
export async function deleteExpiredSnapshots(backupDirectory: string, now: Date): Promise<void> {
  for (const id of selectExpiredSnapshotIds(await listSnapshotIds(backupDirectory), now)) {
    await deleteSnapshot(backupDirectory, id);
  }
}
