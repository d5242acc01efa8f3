import { pgTable, smallint, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../cabinet/tables';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';

export const businessKeys = pgTable('business_keys', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  version: smallint().notNull(),
  /** The business's root key, encrypted with `ENCRYPTION_KEY`. */
  wrappedKey: bytea().notNull(),
});

/** One row, which identifies the `ENCRYPTION_KEY` of this database. */
export const keyChecks = pgTable('key_checks', {
  id: smallint().primaryKey().default(1),
  fingerprint: bytea().notNull(),
});

/** An original that an upload has started to store, and that no `files` row references yet. */
export const pendingFiles = pgTable('pending_files', {
  objectKey: text().primaryKey(),
  /** Identifies the database instance that inserted the row. A restore changes the current value. */
  databaseEpoch: text().notNull(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
