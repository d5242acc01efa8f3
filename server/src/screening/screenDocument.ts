import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import type { PageText } from '../reading/pageText';
import { reassignInaccessibleItems } from '../review/reassignment';
import { determineHoldReason } from './determineHoldReason';

/**
 * Replaces an "unread" hold with the result of screening `texts`, which are all of the document's
 * current pages. Does nothing while a page is pending, or once a member has released or filed the
 * entry. `transaction` must hold the row lock under which `document` was loaded.
 */
export async function screenDocument(
  transaction: Transaction,
  document: DocumentRow,
  texts: PageText[],
  now: Date,
): Promise<void> {
  if (document.holdReason !== 'unread') return;
  if (texts.length === 0 || texts.some((page) => page.source === null)) return;

  const names = [document.name, document.suggestedName].filter((name) => name !== null);
  const holdReason = await determineHoldReason(names, texts);
  await transaction.update(documents).set({ holdReason }).where(eq(documents.id, document.id));
  if (holdReason === null) return;
  const { businessId, id: documentId } = document;
  await reassignInaccessibleItems(transaction, { businessId, documentId }, now);
}
