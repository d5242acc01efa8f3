import type { ExportFilter } from '@drawerful/contract';
import { jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';

/** Stored because a streamed download is a GET, and a selection's ids do not fit in a URL. */
export const exportRequests = pgTable('export_requests', {
  id: uuid().primaryKey(),
  accountId: uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' }),
  filter: jsonb().$type<ExportFilter>().notNull(),
  expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});
