import { pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { businesses } from '../cabinet/tables';
import { bytea } from '../db/columns';

export const businessKeys = pgTable('business_keys', {
  businessId: uuid()
    .primaryKey()
    .references(() => businesses.id),
  version: smallint().notNull(),
  /** The business's root key, encrypted with `ENCRYPTION_KEY`. */
  wrappedKey: bytea().notNull(),
});
