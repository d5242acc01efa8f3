import { integer, pgTable, smallint, timestamp } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../db/columns';

/** Has at most one row, because a backup covers every business on the server. */
export const backupState = pgTable('backup_state', {
  id: smallint().primaryKey().default(1),
  /** The time of the last good backup's database snapshot. */
  lastSuccessAt: timestamp(TIMESTAMP_OPTIONS),
  /** A good backup resets this column and the following ones. */
  lastFailureAt: timestamp(TIMESTAMP_OPTIONS),
  lastNotifiedAt: timestamp(TIMESTAMP_OPTIONS),
  /** Includes interrupted attempts. */
  attemptCount: integer().notNull().default(0),
});

export type BackupState = Omit<typeof backupState.$inferSelect, 'id'>;
