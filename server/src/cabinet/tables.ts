import type { DefaultFolderName } from '@drawerful/contract';
import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { TIMESTAMP_OPTIONS } from '../db/columns';

export const businesses = pgTable('businesses', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
});

export const drawers = pgTable(
  'drawers',
  {
    id: uuid().primaryKey().defaultRandom(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    name: text().notNull(),
    lockedTo: uuid().array(),
    sortOrder: integer().notNull(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index('drawers_business_index').on(table.businessId)],
);

export const folders = pgTable(
  'folders',
  {
    id: uuid().primaryKey().defaultRandom(),
    drawerId: uuid()
      .notNull()
      .references(() => drawers.id),
    name: text().notNull(),
    defaultName: text().$type<DefaultFolderName>(),
    sensitive: boolean().notNull().default(false),
    lockedTo: uuid().array(),
    deletedAt: timestamp(TIMESTAMP_OPTIONS),
  },
  (table) => [index('folders_drawer_index').on(table.drawerId)],
);

export type DrawerRow = typeof drawers.$inferSelect;
export type FolderRow = typeof folders.$inferSelect;
