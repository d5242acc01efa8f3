import type { MediaType, Rotation } from '@drawerful/contract';
import {
  boolean,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/tables';
import { businesses } from '../cabinet/tables';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';
import { documents } from '../documents/tables';
import type { PageContent } from '../reading/types';

/** An uploaded original. It is immutable; its object key derives from `id`. */
export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    mediaType: text().$type<MediaType>().notNull(),
    byteCount: integer().notNull(),
    /** Of the plaintext, in lower-case hex. */
    sha256: text().notNull(),
    pageCount: integer().notNull(),
    needsPassword: boolean().notNull().default(false),
    keyVersion: smallint().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [index('files_hash_index').on(table.businessId, table.sha256, table.createdAt)],
);

/** One page of a file. The object keys of its previews derive from the primary key. */
export const filePages = pgTable(
  'file_pages',
  {
    fileId: uuid()
      .notNull()
      .references(() => files.id),
    index: integer().notNull(),
    /** After the file's own orientation: pixels for an image, points for a PDF page. */
    width: integer().notNull(),
    height: integer().notNull(),
    /** Null until reading ends. A page that awaits OCR can already have its text layer's text. */
    textSource: text().$type<PageContent['source']>(),
    textConfidence: smallint().notNull().default(0),
    /** Each encrypted value starts with the version of its key. */
    encryptedText: bytea(),
    encryptedWordLayout: bytea(),
    readerVersion: smallint(),
  },
  (table) => [primaryKey({ columns: [table.fileId, table.index] })],
);

/** One page of a document, which points at one page of a file. Rows are never deleted. */
export const pages = pgTable(
  'pages',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    index: integer().notNull(),
    /** The sort key within the document. Initially equal to `index`. */
    position: integer().notNull(),
    rotation: smallint().$type<Rotation>().notNull().default(0),
    fileId: uuid().notNull(),
    filePageIndex: integer().notNull(),
    createdAt: timestamp(TIMESTAMP_OPTIONS).notNull(),
    removedAt: timestamp(TIMESTAMP_OPTIONS),
    /** Null on a removed page if a split or merge transferred it to another document. */
    removedBy: uuid().references(() => accounts.id),
  },
  (table) => [
    primaryKey({ columns: [table.documentId, table.index] }),
    index('pages_file_index').on(table.fileId),
    foreignKey({
      name: 'pages_file_page_fk',
      columns: [table.fileId, table.filePageIndex],
      foreignColumns: [filePages.fileId, filePages.index],
    }),
  ],
);

/** The idempotency record of an accepted upload: a repeat is answered from this row. */
export const uploads = pgTable(
  'uploads',
  {
    documentId: uuid()
      .notNull()
      .references(() => documents.id),
    sha256: text().notNull(),
    nextIndex: integer().notNull(),
    uploadedBy: uuid()
      .notNull()
      .references(() => accounts.id),
  },
  (table) => [primaryKey({ columns: [table.documentId, table.sha256] })],
);

export type FileRow = typeof files.$inferSelect;
export type UploadRow = typeof uploads.$inferSelect;
