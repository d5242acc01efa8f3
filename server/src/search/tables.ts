import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import {
  bigint,
  customType,
  date,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';
import { documents } from '../documents/tables';
import { filePages } from '../pages/tables';
import { members } from '../team/tables';

/** Every lookup reads the GIN index's whole pending list. PostgreSQL's default is 4 MB. */
export const PENDING_LIST_LIMIT_KB = 256;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** Returns the expression that the GIN index covers. */
export function buildIndexedTerms(columns: Record<'terms' | 'textTerms', SQLWrapper>): SQL {
  return sql`(${columns.terms} || ${columns.textTerms})`;
}

export const searchDocuments = pgTable(
  'search_documents',
  {
    documentId: uuid()
      .primaryKey()
      .references(() => documents.id, { onDelete: 'cascade' }),
    // Copied from `documents`, so that matches are filtered and sorted before any join. The
    // trigger `documents_sync_search` keeps them and the folder term current.
    businessId: uuid().notNull(),
    arrivalNumber: bigint({ mode: 'number' }).notNull(),
    paperDate: date().notNull(),
    tokenizerVersion: smallint().notNull(),
    /** The business term, the folder term and the name's terms, without positions. */
    terms: tsvector().notNull(),
    /** The union of the current pages' terms, up to `MAX_VECTOR_TERM_COUNT`. */
    textTerms: tsvector().notNull().default(''),
    /** The rest of that union, if any. `textTerms` then also holds `OVERFLOW_TERM`. */
    overflowTerms: text().array(),
  },
  (table) => [
    index('search_documents_order_index').on(
      table.businessId,
      table.paperDate,
      table.arrivalNumber,
    ),
    index('search_documents_terms_index')
      .using('gin', buildIndexedTerms(table))
      .with({ gin_pending_list_limit: PENDING_LIST_LIMIT_KB }),
    index('search_documents_version_index').on(table.tokenizerVersion),
  ],
);

/** The keyed hashes of the words on one page of a file. They locate a hit without decryption. */
export const searchPages = pgTable(
  'search_pages',
  {
    fileId: uuid().notNull(),
    filePageIndex: integer().notNull(),
    /** The `textSource` of the page when it was indexed. It changes when OCR replaces partial text. */
    textSource: text(),
    keyVersion: smallint().notNull(),
    tokenizerVersion: smallint().notNull(),
    /** Sorted by hash and without positions, so word order and repetition are not stored. */
    terms: tsvector().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fileId, table.filePageIndex] }),
    foreignKey({
      name: 'search_pages_file_page_fk',
      columns: [table.fileId, table.filePageIndex],
      foreignColumns: [filePages.fileId, filePages.index],
    }),
  ],
);

export const searchEntries = pgTable(
  'search_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a member's entries, including those with the same `at`. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    businessId: uuid().notNull(),
    /** A keyed hash of the member and the query, which identifies a repeated search. */
    queryHash: bytea().notNull(),
    encryptedQuery: bytea().notNull(),
    at: timestamp(TIMESTAMP_OPTIONS).notNull(),
  },
  (table) => [uniqueIndex('search_entries_query_index').on(table.memberId, table.queryHash)],
);
