import { subDays } from 'date-fns/subDays';
import { and, eq, gte, lt, lte, sql } from 'drizzle-orm';
import type { Database } from '../db/types';
import { defineTask, enqueueJob, type Task } from '../jobs/task';
import { createDueReminders } from './createReminders';
import { deliverReminder, type ReminderKey } from './deliverReminder';
import { reminders } from './tables';

const MAX_RETRY_DELAY_MINUTES = 15;
/** Longer than the 26 hours between the earliest and the latest time zone. */
const RETENTION_DAYS = 2;

export const deliverReminderTask = defineTask<ReminderKey>({
  name: 'deliver_reminder',
  // SMTP timeouts must not delay other jobs.
  dedicatedConcurrency: 2,
  async run(dependencies, key) {
    try {
      await deliverReminder(dependencies, key);
    } catch (err) {
      // `enqueueDeliveries` retries it. The queue's own backoff would grow to hours.
      dependencies.logger.error({ err, ...key }, 'Reminder delivery failed');
    }
  },
});

/** Enqueues the attempts that are due. The delay before the next one grows by a minute each time. */
async function enqueueDeliveries(database: Database, now: Date): Promise<void> {
  const keyColumns = { memberId: reminders.memberId, localDate: reminders.localDate };
  const due = database
    .select(keyColumns)
    .from(reminders)
    .where(and(lte(reminders.nextAttemptAt, now), gte(reminders.expiresAt, now)))
    .for('update', { skipLocked: true })
    .as('due');
  const retryDelay = sql`least(${reminders.attemptCount}, ${MAX_RETRY_DELAY_MINUTES}) * interval '1 minute'`;
  const keys = await database
    .update(reminders)
    .set({
      attemptCount: sql`${reminders.attemptCount} + 1`,
      nextAttemptAt: sql`${now.toISOString()}::timestamptz + ${retryDelay}`,
    })
    .from(due)
    .where(and(eq(reminders.memberId, due.memberId), eq(reminders.localDate, due.localDate)))
    .returning(keyColumns);
  for (const key of keys) {
    const jobKey = `${deliverReminderTask.name}:${key.memberId}:${key.localDate}`;
    await enqueueJob(database, deliverReminderTask, key, { jobKey });
  }
}

export async function checkReminders(database: Database, now: Date): Promise<void> {
  await createDueReminders(database, now);
  await enqueueDeliveries(database, now);
}

export const checkRemindersTask = defineTask({
  name: 'check_reminders',
  cron: '* * * * *',
  run: ({ database, clock }) => checkReminders(database, clock.now()),
});

export const deleteOldRemindersTask = defineTask({
  name: 'delete_old_reminders',
  cron: '41 * * * *',
  async run({ database, clock }) {
    const cutoff = subDays(clock.now(), RETENTION_DAYS);
    await database.delete(reminders).where(lt(reminders.expiresAt, cutoff));
  },
});

export const reminderTasks: Task[] = [
  checkRemindersTask,
  deliverReminderTask,
  deleteOldRemindersTask,
];
