import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses } from '../cabinet/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';

export const members = pgTable(
  'members',
  {
    id: uuid()
      .primaryKey()
      .references(() => accounts.id),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    role: text({ enum: ['owner', 'member'] }).notNull(),
    sensitiveAccess: boolean().notNull().default(false),
    allowedDrawerIds: uuid().array(),
    allowedFolderIds: uuid().array(),
    joinedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('members_business_index').on(table.businessId)],
);
