import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { type CreateInviteBody, type Invite, INVITE_LIFETIME_DAYS } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { requireCurrentKey } from '../storage/keyCheck';
import { encryptText } from '../storage/textCipher';
import { acquireOwnerLock } from '../team/accessLock';
import { loadVisibleIds } from '../team/allowedIds';
import { listActors } from '../team/queries';
import { generateInviteCode, hashInviteCode } from './inviteCodes';
import { sendInviteMail } from './inviteMail';
import { pickInviteAccess, serializeInvite } from './queries';
import { revokeUnusedInvites } from './revokeInvite';
import { type InviteRow, invites } from './tables';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * 24 * 60 * 60_000;

async function validateInvite(
  transaction: Transaction,
  actor: Actor,
  body: CreateInviteBody,
): Promise<void> {
  const { drawerIds, folderIds } = await loadVisibleIds(transaction, actor);
  const hasHiddenDrawer = body.allowedDrawerIds?.some((id) => !drawerIds.has(id));
  const hasHiddenFolder = body.allowedFolderIds?.some((id) => !folderIds.has(id));
  if (hasHiddenDrawer || hasHiddenFolder) throw new ApiError('forbidden');

  const currentMembers = await listActors(transaction, actor.businessId);
  if (currentMembers.some(({ email }) => email === body.email)) {
    throw new ApiError('already_member', { message: 'This person is already on your team.' });
  }
}

async function insertInvite(
  { database, clock, keyStore, settings }: Dependencies,
  actor: Actor,
  body: CreateInviteBody,
  code: string,
): Promise<InviteRow> {
  const keys = await keyStore.getBusinessKeys(actor.businessId);
  const id = randomUUID();
  const now = clock.now();

  return database.transaction(async (transaction) => {
    await requireCurrentKey(transaction, settings.encryptionKey);
    await acquireOwnerLock(transaction, actor);
    await validateInvite(transaction, actor, body);
    // An earlier code for this address may grant more access than the new one.
    await revokeUnusedInvites(transaction, actor, now, eq(invites.email, body.email));
    const [row] = await transaction
      .insert(invites)
      .values({
        ...body,
        id,
        businessId: actor.businessId,
        codeHash: hashInviteCode(settings.encryptionKey, code),
        encryptedCode: encryptText(keys, code, id),
        createdBy: actor.id,
        createdAt: now,
        expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS),
      })
      .returning();
    assert(row, 'The insert into invites returned no row');
    await recordAuditEvent(transaction, {
      actor,
      action: 'invite_member',
      subjectType: 'invite',
      subjectId: id,
      after: { email: row.email, ...pickInviteAccess(row) },
      at: now,
    });
    return row;
  });
}

/** The invite is committed before it is mailed, so an SMTP failure does not lose its code. */
export async function createInvite(
  dependencies: Dependencies,
  actor: Actor,
  body: CreateInviteBody,
): Promise<Invite> {
  const code = generateInviteCode();
  const row = await insertInvite(dependencies, actor, body, code);
  const mailed = await sendInviteMail(dependencies, actor, { email: row.email, code });
  await dependencies.database.update(invites).set({ mailed }).where(eq(invites.id, row.id));
  return { ...serializeInvite(row), mailed, code };
}
