import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import { businesses } from '../cabinet/tables';
import type { Transaction } from '../db/types';
import { documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import { members } from '../team/tables';
import { revokeUnusedInvites } from './revokeInvite';

/**
 * Deletes the membership, or throws if the business has another member or any document, including
 * a deleted or uploading one. The caller holds the business's exclusive access lock.
 */
export async function leaveEmptyBusiness(
  transaction: Transaction,
  member: Pick<Actor, 'id' | 'businessId'>,
  now: Date,
): Promise<void> {
  const { businessId } = member;
  // FOR UPDATE waits for the foreign key checks of uncommitted document inserts.
  await transaction.select().from(businesses).where(eq(businesses.id, businessId)).for('update');
  const memberCount = await transaction.$count(members, eq(members.businessId, businessId));
  const documentCount = await transaction.$count(documents, eq(documents.businessId, businessId));
  if (memberCount > 1 || documentCount > 0) {
    throw new ApiError('already_member', {
      message:
        'You already belong to another business. Leave it in Account first, or ask for an invite to a different address.',
    });
  }

  await revokeUnusedInvites(transaction, member, now);
  await transaction.delete(members).where(eq(members.id, member.id));
  await recordAuditEvent(transaction, {
    actor: member,
    action: 'leave_business',
    subjectType: 'member',
    subjectId: member.id,
    at: now,
  });
}
