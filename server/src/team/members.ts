import { isDeepStrictEqual } from 'node:util';
import { type Member, type MemberAccess, memberAccessSchema } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { reassignInaccessibleItems } from '../review/reassignment';
import { acquireOwnerLock } from './accessLock';
import { loadVisibleIds, mergeAllowedIds, omitHiddenIds } from './allowedIds';
import { assertAnotherOwner, endOwnership } from './membership';
import { findActor, listActors } from './queries';
import { members } from './tables';

const ACCESS_FIELDS = memberAccessSchema.keyof().options;

/** Returns the business's members, with only the allowed ids that `actor` may see. */
export async function listMembers({ database }: Dependencies, actor: Actor): Promise<Member[]> {
  const [allMembers, visibleIds] = await Promise.all([
    listActors(database, actor.businessId),
    loadVisibleIds(database, actor),
  ]);
  return allMembers.map((member) => omitHiddenIds(member, visibleIds));
}

export function updateMember(
  { database, clock }: Dependencies,
  actor: Actor,
  memberId: string,
  changes: Partial<MemberAccess>,
): Promise<Member> {
  return database.transaction(async (transaction) => {
    const owner = await acquireOwnerLock(transaction, actor);
    const member = await findActor(transaction, owner.businessId, memberId);
    if (!member) throw new ApiError('forbidden');

    const visibleIds = await loadVisibleIds(transaction, owner);
    const access: MemberAccess = {
      role: changes.role ?? member.role,
      sensitiveAccess: changes.sensitiveAccess ?? member.sensitiveAccess,
      ...mergeAllowedIds(member, changes, visibleIds),
    };
    const changedFields = ACCESS_FIELDS.filter(
      (field) => !isDeepStrictEqual(member[field], access[field]),
    );
    if (changedFields.length === 0) return omitHiddenIds(member, visibleIds);

    const isDemotion = isOwner(member) && access.role === 'member';
    if (isDemotion) await assertAnotherOwner(transaction, member);

    const now = clock.now();
    await transaction.update(members).set(access).where(eq(members.id, member.id));
    await recordAuditEvent(transaction, {
      actor: owner,
      action: 'change_member',
      subjectType: 'member',
      subjectId: member.id,
      before: Object.fromEntries(changedFields.map((field) => [field, member[field]])),
      after: Object.fromEntries(changedFields.map((field) => [field, access[field]])),
      at: now,
    });
    if (isDemotion) await endOwnership(transaction, owner, member, now);
    await reassignInaccessibleItems(transaction, { businessId: owner.businessId }, now);
    return omitHiddenIds({ ...member, ...access }, visibleIds);
  });
}
