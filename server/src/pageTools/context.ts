import type { AuditAction } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { type AuditEventInput, recordAuditEvent } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import type { BusinessKeys } from '../storage/keyStore';
import { acquireAccessLock } from '../team/accessLock';

export interface EditContext {
  transaction: Transaction;
  actor: Actor;
  keys: BusinessKeys;
  now: Date;
}

/** Runs `applyEdit` in a transaction during which no lock or member access can change. */
export async function runEditTransaction<Result>(
  { database, keyStore, clock }: Dependencies,
  requestActor: Actor,
  applyEdit: (context: EditContext) => Promise<Result>,
): Promise<Result> {
  const keys = await keyStore.getBusinessKeys(requestActor.businessId);
  return database.transaction(async (transaction) => {
    const actor = await acquireAccessLock(transaction, requestActor, 'shared');
    return applyEdit({ transaction, actor, keys, now: clock.now() });
  });
}

/** `fields` must not identify another document, which may later be hidden from the reader. */
export function recordDocumentEvent(
  { transaction, actor, now }: EditContext,
  documentId: string,
  action: AuditAction,
  fields: Pick<AuditEventInput, 'before' | 'after'> = {},
): Promise<void> {
  return recordAuditEvent(transaction, {
    ...fields,
    actor,
    action,
    subjectType: 'document',
    subjectId: documentId,
    at: now,
  });
}
