import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';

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
  reminderMail: boolean().notNull().default(true),
  timeZone: text().notNull().default('UTC'),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  /** A deleted account keeps its row, so that documents and audit events keep `displayName`. */
  deletedAt: timestamp(TIMESTAMP_OPTIONS),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    tokenHash: bytea().notNull().unique('sessions_token_hash_unique'),
    signInMethod: text({ enum: ['password', 'email'] }).notNull(),
    userAgent: text(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    lastUsedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('sessions_account_index').on(table.accountId)],
);

/** The latest code mailed to each address. The address need not have an account. */
export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: bytea().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

/** The column names and their order are those that `RateLimiterPostgres` requires. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  /** Unix time in milliseconds. */
  expire: bigint({ mode: 'number' }),
});
