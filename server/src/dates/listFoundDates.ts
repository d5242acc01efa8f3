import type { FoundDate, ListResponse } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import type { Dependencies } from '../dependencies';
import { decryptPageText } from '../reading/pageCipher';
import { listEncryptedTexts } from '../reading/pageText';

const MAX_PAGE_COUNT = 3;
const MAX_TEXT_LENGTH = 20_000;

/** Finds dates in the first pages of a visible document. Nothing is stored or changed. */
export async function listFoundDates(
  { database, keyStore }: Dependencies,
  actor: Actor,
  documentId: string,
): Promise<ListResponse<FoundDate>> {
  const document = await loadVisibleDocument(database, actor, documentId);
  const rows = await listEncryptedTexts(database, [document.id]);
  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const text = rows
    .slice(0, MAX_PAGE_COUNT)
    .map((row) => decryptPageText(keys, row) ?? '')
    .join('\n');
  // Imported on first use, which keeps chrono out of an idle server's memory.
  const { findDates } = await import('./findDates');
  return { items: findDates(text.slice(0, MAX_TEXT_LENGTH)), nextCursor: null };
}
