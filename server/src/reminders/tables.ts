import { isNotNull } from 'drizzle-orm';
import {
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';
import { members } from '../team/tables';

export const reminders = pgTable(
  'reminders',
  {
    memberId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** The calendar date of `createdAt` in the member's time zone at that time. */
    localDate: date().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    /** The end of `localDate`. Delivery is not attempted after it. */
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    attemptCount: smallint().notNull().default(0),
    /** Null once the reminder has been delivered. */
    nextAttemptAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.localDate] }),
    index('reminders_pending_index').on(table.nextAttemptAt).where(isNotNull(table.nextAttemptAt)),
  ],
);

/** One row, holding the time of the scheduler's latest check on any server. */
export const reminderCheckpoint = pgTable('reminder_checkpoint', {
  id: smallint().primaryKey().default(1),
  checkedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export const pushTokens = pgTable(
  'push_tokens',
  {
    token: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    registeredAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('push_tokens_member_index').on(table.memberId)],
);
