import type { DocumentDetail } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { loadVisibleDocument } from '../access/loaders';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { loadDocumentDetail } from '../documents/getDocument';
import { documents } from '../documents/tables';

/** Clears a Filing Basket entry's `holdReason`. A document that is not held is left unchanged. */
export function releaseHold(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<DocumentDetail> {
  return database.transaction(async (transaction) => {
    const current = await loadVisibleDocument(transaction, actor, id, { forUpdate: true });
    if (current.holdReason === null) return loadDocumentDetail(transaction, actor, current);

    const now = clock.now();
    const values = { holdReason: null, updatedAt: now };
    await transaction.update(documents).set(values).where(eq(documents.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'release_hold',
      subjectType: 'document',
      subjectId: id,
      before: { holdReason: current.holdReason },
      after: { holdReason: null },
      at: now,
    });
    return loadDocumentDetail(transaction, actor, { ...current, ...values });
  });
}
