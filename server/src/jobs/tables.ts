import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../db/columns';

export const jobHeartbeats = pgTable('job_heartbeats', {
  /** The id of a graphile-worker pool, as in its jobs' `locked_by`. */
  poolId: text().primaryKey(),
  recordedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
});
