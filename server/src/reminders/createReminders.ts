import { sql } from 'drizzle-orm';
import { accounts } from '../accounts/tables';
import type { Database, QueryExecutor } from '../db/types';
import { IS_OPEN_ITEM } from '../review/queries';
import { reviewItems } from '../review/tables';
import { type CheckWindow, getCheckWindow } from './checkWindow';
import { reminderCheckpoint, reminders } from './tables';

/**
 * Inserts today's reminder for each member whose hour is in their zone's window. The primary key
 * makes concurrent checks safe. The `dayStart` condition stops a second reminder after a change to
 * a zone with another date. Visibility is applied later, when delivery counts the items.
 */
async function insertReminders(
  executor: QueryExecutor,
  windows: CheckWindow[],
  now: Date,
): Promise<void> {
  await executor.execute(sql`
    insert into ${reminders} (member_id, local_date, expires_at, created_at, next_attempt_at)
    select ${accounts.id}, "localDate", "dayEnd", ${now.toISOString()}, ${now.toISOString()}
    from ${accounts}
    join json_to_recordset(${JSON.stringify(windows)}) as windows (
      "timeZone" text, "localDate" date, "dayStart" timestamptz, "dayEnd" timestamptz,
      "firstHour" smallint, "lastHour" smallint
    ) on "timeZone" = ${accounts.timeZone}
    where ${accounts.reminderHour} between "firstHour" and "lastHour"
      and exists (
        select from ${reviewItems}
        where ${reviewItems.assigneeId} = ${accounts.id}
          and ${IS_OPEN_ITEM} and ${reviewItems.remindOn} <= "localDate"
      )
      and not exists (
        select from ${reminders}
        where ${reminders.memberId} = ${accounts.id} and ${reminders.createdAt} >= "dayStart"
      )
    order by ${accounts.id}
    on conflict do nothing
  `);
}

/** Creates the reminders that became due between the latest check on any server and `now`. */
export async function createDueReminders(database: Database, now: Date): Promise<void> {
  const [checkpoint] = await database.select().from(reminderCheckpoint);
  const previousCheckAt = checkpoint?.checkedAt ?? now;
  const zones = await database.selectDistinct({ timeZone: accounts.timeZone }).from(accounts);
  const windows = zones.map(({ timeZone }) => getCheckWindow(timeZone, previousCheckAt, now));
  await insertReminders(database, windows, now);
  // Written last, so that the next check covers the window of one that was interrupted.
  await database
    .insert(reminderCheckpoint)
    .values({ checkedAt: now })
    .onConflictDoUpdate({ target: reminderCheckpoint.id, set: { checkedAt: now } });
}
