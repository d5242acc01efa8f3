import type { DocumentSource, DocumentSummary, HoldReason, Rotation } from '@drawerful/contract';
import {
  bigint,
  boolean,
  date,
  integer,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses, folders } from '../cabinet/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';

export const documents = pgTable('documents', {
  id: uuid().primaryKey(),
  /** Orders documents that have the same `paperDate`. */
  arrivalNumber: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
  businessId: uuid()
    .notNull()
    .references(() => businesses.id),
  folderId: uuid().references(() => folders.id),
  name: text().notNull(),
  status: text().$type<DocumentSummary['status']>().notNull(),
  source: text().$type<DocumentSource>().notNull(),
  /** The number of files that must arrive before the status leaves "uploading". */
  expectedFileCount: integer().notNull(),
  sensitive: boolean().notNull().default(false),
  holdReason: text().$type<HoldReason>(),
  lockedTo: uuid().array(),
  paperDate: date().notNull(),
  dueDate: date(),
  expiryDate: date(),
  suggestedName: text(),
  suggestedFolderId: uuid(),
  createdBy: uuid()
    .notNull()
    .references(() => accounts.id),
  createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  deletedAt: timestamp(TIMESTAMP_OPTIONS),
  deletedBy: uuid().references(() => accounts.id),
  // Denormalized from `pages`, so that a list reads one table.
  pageCount: integer().notNull().default(0),
  nextPageIndex: integer().notNull().default(0),
  firstPageIndex: integer(),
  firstPageRotation: smallint().$type<Rotation>().notNull().default(0),
  hasPdf: boolean().notNull().default(false),
  needsPassword: boolean().notNull().default(false),
});

export type DocumentRow = typeof documents.$inferSelect;
