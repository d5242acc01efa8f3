import type { Actor } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import type { Transaction } from '../db/types';
import type { DocumentRow } from './tables';

/** The values that a folder, or the Filing Basket, gives to a document that enters it. */
export type Destination = Pick<DocumentRow, 'folderId' | 'holdReason' | 'sensitive'>;

/**
 * Authorizes filing into `folderId` (null: the Filing Basket). The folder cannot be deleted or made
 * sensitive until `transaction` ends.
 */
export async function loadDestination(
  transaction: Transaction,
  actor: Actor,
  folderId: string | null,
): Promise<Destination> {
  if (folderId === null) return { folderId, holdReason: 'unread', sensitive: false };
  const folder = await loadVisibleFolder(transaction, actor, folderId, { forShare: true });
  return { folderId, holdReason: null, sensitive: folder.sensitive };
}
