import type { Invite, MemberAccess } from '@drawerful/contract';
import { and, desc, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { listVisibleDrawerRows, listVisibleFolderRows } from '../cabinet/queries';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { decryptText } from '../storage/textCipher';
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

export function serializeInvite(row: InviteRow, code: string): Invite {
  const { id, businessId, email, createdBy, usedBy, mailed } = row;
  const expiresAt = row.expiresAt.toISOString();
  return {
    id,
    businessId,
    code,
    email,
    ...pickInviteAccess(row),
    createdBy,
    expiresAt,
    usedBy,
    mailed,
  };
}

/** Returns the ids of the drawers and folders that `actor` may see. */
export async function listVisibleContainerIds(
  executor: QueryExecutor,
  actor: Actor,
): Promise<Set<string>> {
  const drawerRows = await listVisibleDrawerRows(executor, actor);
  const folderRows = await listVisibleFolderRows(executor, actor);
  return new Set([...drawerRows, ...folderRows].map(({ id }) => id));
}

/** An invite is valid only while its creator is an owner, so a former owner cannot return by one. */
export function buildCreatorIsOwnerCondition(): SQL {
  return sql`exists (select from ${members}
    where ${members.id} = ${invites.createdBy}
      and ${members.businessId} = ${invites.businessId}
      and ${members.role} = 'owner')`;
}

export async function listPendingInvites(
  { database, clock, keyStore }: Dependencies,
  actor: Actor,
): Promise<Invite[]> {
  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const visibleIds = await listVisibleContainerIds(database, actor);
  const rows = await database
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.businessId, actor.businessId),
        isNull(invites.usedBy),
        isNull(invites.revokedAt),
        gt(invites.expiresAt, clock.now()),
        buildCreatorIsOwnerCondition(),
      ),
    )
    .orderBy(desc(invites.createdAt), invites.id);
  return rows.map((row) => ({
    ...serializeInvite(row, decryptText(keys, row.encryptedCode, row.id)),
    allowedDrawerIds: row.allowedDrawerIds?.filter((id) => visibleIds.has(id)) ?? null,
    allowedFolderIds: row.allowedFolderIds?.filter((id) => visibleIds.has(id)) ?? null,
  }));
}
