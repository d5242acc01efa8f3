import { randomUUID } from 'node:crypto';
import type { Business } from '@drawerful/contract';
import { acquireAccountLock } from '../accounts/accountLock';
import { assertBusinessAllowed } from '../accounts/signUpPolicy';
import { recordAuditEvent } from '../audit/recordEvent';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { members } from '../team/tables';
import { insertDrawerWithDefaultFolders } from './drawers';
import { businesses } from './tables';

const FIRST_DRAWER_NAME = 'Main';

/** Creates a business with its encryption key and first drawer, and makes `accountId` its owner. */
export function createBusiness(
  { database, clock, keyStore, settings }: Dependencies,
  accountId: string,
  name: string,
): Promise<Business> {
  const businessId = randomUUID();
  const owner = { id: accountId, businessId };
  const now = clock.now();

  return database.transaction(async (transaction) => {
    await acquireAccountLock(transaction, accountId);
    await assertBusinessAllowed(transaction, settings);
    await transaction.insert(businesses).values({ id: businessId, name, createdAt: now });
    const [member] = await transaction
      .insert(members)
      .values({ ...owner, role: 'owner', sensitiveAccess: true, joinedAt: now })
      .onConflictDoNothing()
      .returning({ id: members.id });
    if (!member) throw new ApiError('already_member');

    await keyStore.createBusinessKey(transaction, businessId);
    await recordAuditEvent(transaction, {
      actor: owner,
      action: 'create_business',
      subjectType: 'business',
      subjectId: businessId,
      after: { name },
      at: now,
    });
    await insertDrawerWithDefaultFolders(transaction, owner, FIRST_DRAWER_NAME, now);
    return { id: businessId, name, createdAt: now.toISOString(), ownerIds: [accountId] };
  });
}
