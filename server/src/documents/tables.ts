import type {
  DocumentDetail,
  DocumentSource,
  DocumentSummary,
  HoldReason,
  Rotation,
} from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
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
import { buildSortKeys } from './sortKeys';
import { buildTypeFilters } from './typeFilters';

/** One index serves both orders of a non-null field. A nullable date has a key for each order. */
const SORT_INDEXES = [
  { indexName: 'name', sort: 'name', order: 'asc' },
  { indexName: 'page_count', sort: 'pageCount', order: 'asc' },
  { indexName: 'due_asc', sort: 'dueDate', order: 'asc' },
  { indexName: 'due_desc', sort: 'dueDate', order: 'desc' },
  { indexName: 'expiry_asc', sort: 'expiryDate', order: 'asc' },
  { indexName: 'expiry_desc', sort: 'expiryDate', order: 'desc' },
] as const;

export const documents = pgTable(
  'documents',
  {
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
    reading: text().$type<DocumentDetail['reading']>().notNull().default('pending'),
    lockedTo: uuid().array(),
    paperDate: date().notNull(),
    dueDate: date(),
    expiryDate: date(),
    assigneeId: uuid().references(() => accounts.id),
    suggestedName: text(),
    suggestedFolderId: uuid(),
    createdBy: uuid()
      .notNull()
      .references(() => accounts.id),
    /** The capture time that the client reported, if any. */
    capturedAt: timestamp(TIMESTAMP_OPTIONS),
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
    // Denormalized from `review_items`.
    paid: boolean().notNull().default(false),
    /** The assignees of the open and done items; null if there are none. */
    itemAssigneeIds: uuid().array(),
  },
  // One partial index per type filter. Lists scan them backward: Drizzle declares a descending index
  // column NULLS LAST, which would not match ORDER BY ... DESC.
  (table) => [
    ...Object.entries(buildTypeFilters(table)).map(([type, typeFilter]) =>
      index(`documents_list_${type}_index`)
        .on(table.businessId, table.folderId, table.paperDate, table.arrivalNumber)
        .where(sql`${table.deletedAt} is null and ${typeFilter}`),
    ),
    ...SORT_INDEXES.map(({ indexName, sort, order }) =>
      index(`documents_sort_${indexName}_index`)
        .on(
          table.businessId,
          table.folderId,
          buildSortKeys(table, order)[sort],
          table.arrivalNumber,
        )
        .where(sql`${table.deletedAt} is null`),
    ),
    index('documents_due_index')
      .on(table.businessId, table.dueDate, table.arrivalNumber)
      .where(sql`${table.dueDate} is not null`),
    index('documents_expiry_index')
      .on(table.businessId, table.expiryDate, table.arrivalNumber)
      .where(sql`${table.expiryDate} is not null`),
    index('documents_locked_index')
      .on(table.businessId)
      .where(sql`${table.lockedTo} is not null`),
    index('documents_trash_index')
      .on(table.businessId, table.deletedAt, table.arrivalNumber)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

/**
 * The number of undeleted documents per combination of the visibility columns, maintained by the
 * triggers in `9999_document_counts.sql`. A combination can have several rows; its count is their sum.
 */
export const documentCounts = pgTable(
  'document_counts',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    businessId: uuid().notNull(),
    folderId: uuid(),
    status: text().$type<DocumentSummary['status']>().notNull(),
    sensitive: boolean().notNull(),
    holdReason: text().$type<HoldReason>(),
    lockedTo: uuid().array(),
    createdBy: uuid().notNull(),
    /** Null outside the Filing Basket, where an assignment does not affect visibility. */
    itemAssigneeIds: uuid().array(),
    documentCount: integer().notNull(),
  },
  (table) => [
    index('document_counts_group_index').on(table.businessId, table.createdBy, table.status),
  ],
);

export type DocumentRow = typeof documents.$inferSelect;
