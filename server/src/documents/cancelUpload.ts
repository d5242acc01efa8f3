import { and, eq, isNull, or } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { documents } from './tables';

/**
 * Soft-deletes the actor's own unfinished document, even if its folder is now hidden, unless
 * colleagues can already see pages of it. Any other `id` is a no-op with the same result, so the
 * call is repeatable and reveals nothing.
 */
export function cancelUpload(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const now = clock.now();
    const [document] = await transaction
      .update(documents)
      .set({ deletedAt: now, deletedBy: actor.id, updatedAt: now })
      .where(
        and(
          eq(documents.id, id),
          eq(documents.businessId, actor.businessId),
          eq(documents.createdBy, actor.id),
          or(
            eq(documents.status, 'uploading'),
            and(eq(documents.status, 'failed'), eq(documents.pageCount, 0)),
          ),
          isNull(documents.deletedAt),
        ),
      )
      .returning({ id: documents.id });
    if (!document) return;

    await recordAuditEvent(transaction, {
      actor,
      action: 'delete',
      subjectType: 'document',
      subjectId: id,
      at: now,
    });
  });
}
