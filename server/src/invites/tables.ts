import { boolean, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses } from '../cabinet/tables';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    /** A keyed hash, for lookup by code. */
    codeHash: bytea().notNull().unique('invites_code_hash_unique'),
    /** Kept so that its creator can read the code of a pending invite. */
    encryptedCode: bytea().notNull(),
    email: text().notNull(),
    role: text({ enum: ['owner', 'member'] }).notNull(),
    sensitiveAccess: boolean().notNull().default(false),
    allowedDrawerIds: uuid().array(),
    allowedFolderIds: uuid().array(),
    mailed: boolean().notNull().default(false),
    createdBy: uuid()
      .notNull()
      .references(() => accounts.id),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    expiresAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    revokedAt: timestamp(TIMESTAMP_OPTIONS),
    usedBy: uuid().references(() => accounts.id),
  },
  (table) => [index('invites_business_index').on(table.businessId, table.email)],
);

export type InviteRow = typeof invites.$inferSelect;
