import { pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../db/columns';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  emailVerifiedAt: timestamp(TIMESTAMP_OPTIONS),
  passwordHash: text(),
  displayName: text().notNull(),
  aiConsent: text({ enum: ['unset', 'allowed', 'off'] })
    .notNull()
    .default('unset'),
  reminderHour: smallint().notNull().default(8),
  timeZone: text().notNull().default('UTC'),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
