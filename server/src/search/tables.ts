import {
  bigint,
  customType,
  date,
  index,
  pgTable,
  smallint,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytea, TIMESTAMP_OPTIONS } from '../db/columns';
import { documents } from '../documents/tables';
import { members } from '../team/tables';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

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
  },
  (table) => [
    index('search_documents_order_index').on(
      table.businessId,
      table.paperDate,
      table.arrivalNumber,
    ),
    // Every lookup reads the whole pending list, so it is limited to 256 kB (default: 4 MB).
    index('search_documents_terms_index')
      .using('gin', table.terms)
      .with({ gin_pending_list_limit: 256 }),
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
