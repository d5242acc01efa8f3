import { REMINDER_LEAD_DAYS, type DeadlineReason } from '@drawerful/contract';
import { countDaysBetween } from '../../utils/dates';

export const URGENCY_TONES = {
  past: 'error',
  today: 'warning',
  soon: 'warning',
  later: 'neutral',
} as const;

export type DeadlineUrgency = keyof typeof URGENCY_TONES;

/** A deadline is `soon` from the day of its first reminder. Both dates are YYYY-MM-DD. */
export function getDeadlineUrgency(
  reason: DeadlineReason,
  date: string,
  today: string,
): DeadlineUrgency {
  const remainingDays = countDaysBetween(today, date);
  if (remainingDays < 0) return 'past';
  if (remainingDays === 0) return 'today';
  return remainingDays <= REMINDER_LEAD_DAYS[reason] ? 'soon' : 'later';
}
