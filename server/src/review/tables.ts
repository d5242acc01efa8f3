import type { ReviewItem, ReviewReason } from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  date,
  index,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses } from '../cabinet/tables';
import { TIMESTAMP_OPTIONS } from '../db/columns';
import { documents } from '../documents/tables';

export const reviewItems = pgTable(
  'review_items',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders items that have the same `date`. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    assigneeId: uuid()
      .notNull()
      .references(() => accounts.id),
    assignedBy: uuid().references(() => accounts.id),
    reason: text().$type<ReviewReason>().notNull(),
    date: date().notNull(),
    remindOn: date().notNull(),
    note: text(),
    status: text().$type<ReviewItem['status']>().notNull().default('open'),
    doneAt: timestamp(TIMESTAMP_OPTIONS),
    /** The item whose completion with `passToId` created this one. */
    predecessorId: uuid(),
  },
  (table) => [
    index('review_items_assignee_index')
      .on(table.assigneeId, table.remindOn)
      .where(sql`${table.status} = 'open'`),
    index('review_items_business_index')
      .on(table.businessId, table.date, table.sequenceNumber)
      .where(sql`${table.status} = 'open'`),
    index('review_items_document_index').on(table.documentId),
    uniqueIndex('review_items_open_deadline_index')
      .on(table.documentId, table.reason)
      .where(sql`${table.status} = 'open' and ${table.reason} <> 'review'`),
  ],
);

export type ReviewItemRow = typeof reviewItems.$inferSelect;
