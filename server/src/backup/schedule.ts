import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import type { BackupState } from './tables';

/** In the process's time zone. */
const BACKUP_HOUR = 2;
const RETRY_DELAY_HOURS = 1;

function getLatestScheduledTime(now: Date): Date {
  const day = now.getHours() >= BACKUP_HOUR ? now : subDays(now, 1);
  return setHours(startOfDay(day), BACKUP_HOUR);
}

export function isBackupDue(
  { lastSuccessAt, lastFailureAt }: Pick<BackupState, 'lastSuccessAt' | 'lastFailureAt'>,
  now: Date,
): boolean {
  if (lastFailureAt) return lastFailureAt <= subHours(now, RETRY_DELAY_HOURS);
  return !lastSuccessAt || lastSuccessAt < getLatestScheduledTime(now);
}
