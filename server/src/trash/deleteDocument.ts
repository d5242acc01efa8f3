import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { documents } from '../documents/tables';

/** Soft-deletes a visible document. It keeps its folder, lock, pages and files. */
export function deleteDocument(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
    const now = clock.now();
    await transaction
      .update(documents)
      .set({ deletedAt: now, deletedBy: actor.id, updatedAt: now })
      .where(eq(documents.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'delete',
      subjectType: 'document',
      subjectId: id,
      at: now,
    });
  });
}
