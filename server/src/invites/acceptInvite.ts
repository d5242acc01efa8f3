import type { CurrentMember } from '@drawerful/contract';
import { and, eq } from 'drizzle-orm';
import { acquireAccountLock } from '../accounts/accountLock';
import { recordAuditEvent } from '../audit/recordEvent';
import { businesses } from '../cabinet/tables';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { lockBusinessAccess } from '../team/accessLock';
import { findActor } from '../team/queries';
import { members } from '../team/tables';
import { leaveEmptyBusiness } from './emptyBusiness';
import { hashInviteCode } from './inviteCodes';
import { buildCreatorIsOwnerCondition, pickInviteAccess } from './queries';
import { type InviteRow, invites } from './tables';

/** Reads the invite under the access lock, and throws the reason if `email` cannot accept it. */
async function loadAcceptableInvite(
  transaction: Transaction,
  inviteId: string,
  email: string,
  now: Date,
): Promise<InviteRow> {
  const matchesId = eq(invites.id, inviteId);
  const [invite] = await transaction.select().from(invites).where(matchesId);
  if (!invite) throw new ApiError('invite_not_found');
  if (invite.usedBy !== null) throw new ApiError('invite_used');

  const isCreatorOwner =
    (await transaction.$count(invites, and(matchesId, buildCreatorIsOwnerCondition()))) > 0;
  if (invite.revokedAt !== null || !isCreatorOwner) throw new ApiError('invite_revoked');
  if (invite.expiresAt <= now) throw new ApiError('invite_expired');
  if (invite.email !== email) throw new ApiError('invite_email_mismatch');
  return invite;
}

export function acceptInvite(
  { database, clock, settings }: Dependencies,
  account: CurrentMember,
  code: string,
): Promise<CurrentMember> {
  return database.transaction(async (transaction) => {
    const [match] = await transaction
      .select({ inviteId: invites.id, businessId: businesses.id, businessName: businesses.name })
      .from(invites)
      .innerJoin(businesses, eq(businesses.id, invites.businessId))
      .where(eq(invites.codeHash, hashInviteCode(settings.encryptionKey, code)));
    if (!match) throw new ApiError('invite_not_found');
    const { inviteId, businessId, businessName } = match;

    const { businessId: previousBusinessId } = await acquireAccountLock(transaction, account.id);
    // Sorted, so that two owners who accept each other's invites cannot deadlock.
    const affectedBusinessIds = [businessId, previousBusinessId].filter((id) => id !== null).sort();
    for (const id of affectedBusinessIds) await lockBusinessAccess(transaction, id, 'exclusive');

    const now = clock.now();
    const access = pickInviteAccess(
      await loadAcceptableInvite(transaction, inviteId, account.email, now),
    );
    const previousMembership =
      previousBusinessId && (await findActor(transaction, previousBusinessId, account.id));
    if (previousMembership) await leaveEmptyBusiness(transaction, previousMembership, now);

    const [member] = await transaction
      .insert(members)
      .values({ id: account.id, businessId, ...access, joinedAt: now })
      .onConflictDoNothing()
      .returning();
    if (!member) throw new ApiError('already_member');
    await transaction.update(invites).set({ usedBy: account.id }).where(eq(invites.id, inviteId));
    await recordAuditEvent(transaction, {
      actor: member,
      action: 'join_business',
      subjectType: 'member',
      subjectId: member.id,
      after: access,
      at: now,
    });
    return { ...account, ...access, businessId, businessName };
  });
}
