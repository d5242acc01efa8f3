import { formatReminderBody, REMINDER_TITLE } from '@drawerful/contract';
import { and, eq, gte, isNotNull } from 'drizzle-orm';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { countReviewItems } from '../review/queries';
import { findActor } from '../team/queries';
import { members } from '../team/tables';
import { reminders } from './tables';

export type ReminderKey = Pick<typeof reminders.$inferSelect, 'memberId' | 'localDate'>;

/** Returns the member's Review Basket count, or 0 if they have left the business. */
async function countMemberItems(
  executor: QueryExecutor,
  memberId: string,
  now: Date,
): Promise<number> {
  const [member] = await executor.select().from(members).where(eq(members.id, memberId));
  const actor = member && (await findActor(executor, member.businessId, memberId));
  return actor ? countReviewItems(executor, actor, now) : 0;
}

/** Sends a pending reminder with the current count. It stays pending if sending throws. */
export function deliverReminder(
  { database, clock, pushSender }: Dependencies,
  { memberId, localDate }: ReminderKey,
): Promise<void> {
  const now = clock.now();
  const matchesKey = and(eq(reminders.memberId, memberId), eq(reminders.localDate, localDate));
  return database.transaction(async (transaction) => {
    // The row lock excludes other servers during the send, and a crash releases it.
    const [reminder] = await transaction
      .select()
      .from(reminders)
      .where(and(matchesKey, isNotNull(reminders.nextAttemptAt), gte(reminders.expiresAt, now)))
      .for('update', { skipLocked: true });
    if (!reminder) return;

    const itemCount = await countMemberItems(transaction, memberId, now);
    if (itemCount === 0) {
      await transaction.delete(reminders).where(matchesKey);
      return;
    }
    const idempotencyKey = `reminder.${localDate}.${memberId}`;
    await pushSender.send(memberId, REMINDER_TITLE, formatReminderBody(itemCount), idempotencyKey);
    await transaction.update(reminders).set({ nextAttemptAt: null }).where(matchesKey);
  });
}
