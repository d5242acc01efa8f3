import { BASKET_FILTER } from '@drawerful/contract';
import { type SQL, sql } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../db/types';
import type { DocumentRow } from '../documents/tables';
import { buildNameTerms } from './nameTerms';
import { searchDocuments } from './tables';
import { TOKENIZER_VERSION } from './tokenizer';

export type IndexedDocument = Pick<
  DocumentRow,
  'id' | 'businessId' | 'folderId' | 'name' | 'paperDate' | 'arrivalNumber'
>;

/** Returns the term that restricts a lookup in the term index to one business. */
export function getBusinessTerm(businessId: string): string {
  return `@${businessId}`;
}

/** Returns the term of every document in a folder. `sync_search_document` uses the same format. */
export function getFolderTerm(folderId: string): string {
  return `#${folderId}`;
}

/** No term contains a space. One string is much cheaper to send than an array. */
export function buildTermVector(terms: string[]): SQL {
  return sql`array_to_tsvector(string_to_array(${terms.join(' ')}, ' '))`;
}

export function buildIndexRow(document: IndexedDocument): PgInsertValue<typeof searchDocuments> {
  const { id, businessId, folderId, name, paperDate, arrivalNumber } = document;
  const folderTerm = getFolderTerm(folderId ?? BASKET_FILTER);
  return {
    documentId: id,
    businessId,
    paperDate,
    arrivalNumber,
    tokenizerVersion: TOKENIZER_VERSION,
    terms: buildTermVector([getBusinessTerm(businessId), folderTerm, ...buildNameTerms(name)]),
  };
}

/** Creates the index rows of `documents` or replaces their name terms, in one statement. */
export async function indexDocumentNames(
  executor: QueryExecutor,
  documents: IndexedDocument[],
): Promise<void> {
  await executor
    .insert(searchDocuments)
    .values(documents.map(buildIndexRow))
    .onConflictDoUpdate({
      target: searchDocuments.documentId,
      // `tokenizerVersion` stays, because it also describes the row's page terms.
      set: { terms: sql`excluded.terms` },
    });
}

/** Call this in the transaction that creates or renames `document`. */
export async function indexDocumentName(
  executor: QueryExecutor,
  document: IndexedDocument,
): Promise<void> {
  await indexDocumentNames(executor, [document]);
}
