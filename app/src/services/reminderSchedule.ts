import { formatReminderBody, REMINDER_TITLE } from '@drawerful/contract';
import type { Member, ReviewForecast } from '@drawerful/contract';
import type { ScheduledNotification } from '../device/notifications';
import { getZonedTimestamp } from '../utils/zonedTime';

/** Returns one notification for each forecast day with items, at `reminderHour` in `timeZone`. */
export function buildReminderSchedule(
  { days }: ReviewForecast,
  { reminderHour, timeZone }: Pick<Member, 'reminderHour' | 'timeZone'>,
): ScheduledNotification[] {
  return days
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ date, itemCount }) => ({
      id: `reminder-${date}`,
      title: REMINDER_TITLE,
      body: formatReminderBody(itemCount),
      timestamp: getZonedTimestamp(date, reminderHour, timeZone),
    }));
}
