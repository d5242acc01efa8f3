import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvents } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { acquireOwnerLock } from '../team/accessLock';
import { pickInviteAccess } from './queries';
import { invites } from './tables';

/** Revokes and audits the unused invites of the actor's business that match `filter`. */
export async function revokeUnusedInvites(
  transaction: Transaction,
  actor: Pick<Actor, 'id' | 'businessId'>,
  now: Date,
  filter?: SQL,
): Promise<void> {
  const rows = await transaction
    .update(invites)
    .set({ revokedAt: now })
    .where(
      and(
        eq(invites.businessId, actor.businessId),
        isNull(invites.usedBy),
        isNull(invites.revokedAt),
        filter,
      ),
    )
    .returning();
  await recordAuditEvents(
    transaction,
    rows.map((row) => ({
      actor,
      action: 'revoke_invite',
      subjectType: 'invite',
      subjectId: row.id,
      before: { email: row.email, ...pickInviteAccess(row) },
      at: now,
    })),
  );
}

/** Revoking an already revoked invite succeeds and changes nothing. */
export function revokeInvite(
  { database, clock }: Dependencies,
  actor: Actor,
  inviteId: string,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await acquireOwnerLock(transaction, actor);
    const [invite] = await transaction
      .select({ usedBy: invites.usedBy })
      .from(invites)
      .where(and(eq(invites.id, inviteId), eq(invites.businessId, actor.businessId)));
    if (!invite) throw new ApiError('forbidden');
    if (invite.usedBy !== null) {
      throw new ApiError('invite_used', {
        message: 'They have already joined. You can remove them in Team.',
      });
    }
    await revokeUnusedInvites(transaction, actor, clock.now(), eq(invites.id, inviteId));
  });
}
