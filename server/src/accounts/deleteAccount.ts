import type { CurrentMember } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { acquireAccessLock } from '../team/accessLock';
import { endMembership } from '../team/membership';
import { members } from '../team/tables';
import { acquireAccountLock } from './accountLock';
import { accounts, sessions, signInCodes } from './tables';

async function deleteMembership(transaction: Transaction, actor: Actor, now: Date): Promise<void> {
  const member = await acquireAccessLock(transaction, actor, 'exclusive');
  await recordAuditEvent(transaction, {
    actor: member,
    action: 'leave_business',
    subjectType: 'member',
    subjectId: member.id,
    after: { accountDeleted: true },
    at: now,
  });
  const memberCount = await transaction.$count(members, eq(members.businessId, member.businessId));
  if (memberCount > 1) {
    await endMembership(transaction, actor, member, now);
  } else {
    // The last-owner check does not apply, because there is no other member to promote.
    await transaction.delete(members).where(eq(members.id, member.id));
  }
}

/** Ends the membership and every session, and frees the address. The row keeps `displayName`. */
export function deleteAccount(
  { database, clock }: Dependencies,
  account: CurrentMember,
): Promise<void> {
  const { id, email } = account;
  const now = clock.now();
  return database.transaction(async (transaction) => {
    const { businessId } = await acquireAccountLock(transaction, id);
    if (businessId !== null) await deleteMembership(transaction, { ...account, businessId }, now);
    await transaction
      .update(accounts)
      // This `email` fails `emailSchema`, so no sign-in or invite can match it.
      .set({ email: `deleted:${id}`, emailVerifiedAt: null, passwordHash: null, deletedAt: now })
      .where(eq(accounts.id, id));
    await transaction.delete(sessions).where(eq(sessions.accountId, id));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
  });
}
