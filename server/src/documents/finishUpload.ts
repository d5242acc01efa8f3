import { and, eq, inArray } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { findUploadTarget } from '../access/uploadTarget';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { type DocumentRow, documents } from './tables';

const FINISHED_STATUSES: DocumentRow['status'][] = ['basket', 'filed'];

async function isOwnFinishedDocument(
  transaction: Transaction,
  actor: Actor,
  id: string,
): Promise<boolean> {
  const rowCount = await transaction.$count(
    documents,
    and(
      eq(documents.id, id),
      eq(documents.businessId, actor.businessId),
      eq(documents.createdBy, actor.id),
      inArray(documents.status, FINISHED_STATUSES),
    ),
  );
  return rowCount > 0;
}

/** Completes an "uploading" or "failed" document with the pages that it has. */
export function finishUpload(
  { database, clock }: Dependencies,
  actor: Actor,
  id: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    // Finishing can hide a document from its creator, whose repeat must still succeed.
    if (await isOwnFinishedDocument(transaction, actor, id)) return;

    const document = await findUploadTarget(transaction, actor, id, { forUpdate: true });
    if (!document) throw new ApiError('forbidden');
    if (FINISHED_STATUSES.includes(document.status)) return;
    if (document.pageCount === 0) throw new ApiError('no_pages');

    const now = clock.now();
    const status = document.folderId === null ? 'basket' : 'filed';
    await transaction.update(documents).set({ status, updatedAt: now }).where(eq(documents.id, id));
    await recordAuditEvent(transaction, {
      actor,
      action: 'finish_upload',
      subjectType: 'document',
      subjectId: id,
      after: { pageCount: document.pageCount },
      at: now,
    });
  });
}
