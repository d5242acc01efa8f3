import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { documents, type DocumentRow } from './tables';

/** For jobs only: it applies no visibility predicate. */
export async function lockDocumentRow(
  transaction: Transaction,
  documentId: string,
): Promise<DocumentRow | undefined> {
  const [document] = await transaction
    .select()
    .from(documents)
    .where(eq(documents.id, documentId))
    .for('no key update');
  return document;
}
