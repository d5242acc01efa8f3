import { and, eq } from 'drizzle-orm';
import { type Actor, hasSensitiveAccess } from '../access/actor';
import { loadVisibleFolder } from '../access/loaders';
import { recordAuditEvents } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import { ApiError } from '../http/apiError';
import { documents } from './tables';

/** Throws unless `actor` may clear the sensitive mark of a document in `folderId`. */
export async function assertMayClearSensitivity(
  transaction: Transaction,
  actor: Actor,
  folderId: string | null,
): Promise<void> {
  if (!hasSensitiveAccess(actor)) throw new ApiError('sensitive_access_required');
  if (folderId === null) return;
  // Locking the folder here would deadlock with `markFolderDocumentsSensitive`.
  const folder = await loadVisibleFolder(transaction, actor, folderId);
  if (folder.sensitive) throw new ApiError('always_sensitive');
}

/** Marks and audits every document in `folderId`, including hidden and deleted ones. */
export async function markFolderDocumentsSensitive(
  transaction: Transaction,
  actor: Actor,
  folderId: string,
  now: Date,
): Promise<void> {
  const isInFolder = eq(documents.folderId, folderId);
  // Documents that are already sensitive are locked too, so that no concurrent request clears one.
  await transaction
    .select({ id: documents.id })
    .from(documents)
    .where(isInFolder)
    .for('no key update');
  const markedDocuments = await transaction
    .update(documents)
    .set({ sensitive: true, updatedAt: now })
    .where(and(isInFolder, eq(documents.sensitive, false)))
    .returning({ id: documents.id });
  await recordAuditEvents(
    transaction,
    markedDocuments.map(({ id }) => ({
      actor,
      action: 'change_sensitivity',
      subjectType: 'document',
      subjectId: id,
      before: { sensitive: false },
      after: { sensitive: true },
      at: now,
    })),
  );
}
