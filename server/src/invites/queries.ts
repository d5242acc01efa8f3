import type { Invite, MemberAccess, PendingInvite } from '@drawerful/contract';
import { and, desc, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import type { Dependencies } from '../dependencies';
import { tryDecryptText } from '../storage/textCipher';
import { loadVisibleIds, omitHiddenIds } from '../team/allowedIds';
import { members } from '../team/tables';
import { type InviteRow, invites } from './tables';

export function pickInviteAccess({
  role,
  sensitiveAccess,
  allowedDrawerIds,
  allowedFolderIds,
}: InviteRow): MemberAccess {
  return { role, sensitiveAccess, allowedDrawerIds, allowedFolderIds };
}

export function serializeInvite(row: InviteRow): Omit<Invite, 'code'> {
  const { id, businessId, email, createdBy, usedBy, mailed } = row;
  const expiresAt = row.expiresAt.toISOString();
  return {
    id,
    businessId,
    email,
    ...pickInviteAccess(row),
    createdBy,
    expiresAt,
    usedBy,
    mailed,
  };
}

/** An invite is valid only while its creator is an owner, so a former owner cannot return by one. */
export function buildCreatorIsOwnerCondition(): SQL {
  return sql`exists (select from ${members}
    where ${members.id} = ${invites.createdBy}
      and ${members.businessId} = ${invites.businessId}
      and ${members.role} = 'owner')`;
}

/** Matches the invites that can be accepted at `now`. */
export function buildPendingCondition(now: Date): SQL | undefined {
  return and(
    isNull(invites.usedBy),
    isNull(invites.revokedAt),
    gt(invites.expiresAt, now),
    buildCreatorIsOwnerCondition(),
  );
}

export async function listPendingInvites(
  { database, clock, keyStore }: Dependencies,
  actor: Actor,
): Promise<PendingInvite[]> {
  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const visibleIds = await loadVisibleIds(database, actor);
  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.businessId, actor.businessId), buildPendingCondition(clock.now())))
    .orderBy(desc(invites.createdAt), invites.id);
  return rows.map((row) => ({
    ...omitHiddenIds(serializeInvite(row), visibleIds),
    code:
      row.createdBy === actor.id ? (tryDecryptText(keys, row.encryptedCode, row.id) ?? null) : null,
  }));
}
