import type { CurrentMember, Role } from '@drawerful/contract';
import { eq, sql } from 'drizzle-orm';
import { businesses } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';
import { pushTokenIdsColumn } from '../reminders/pushTokens';
import { loadVisibleIds, omitHiddenIds } from '../team/allowedIds';
import { members } from '../team/tables';
import { accounts } from './tables';

const profileColumns = {
  displayName: accounts.displayName,
  aiConsent: accounts.aiConsent,
  reminderHour: accounts.reminderHour,
  reminderMail: accounts.reminderMail,
  timeZone: accounts.timeZone,
};

/** Selects a `CurrentMember` from `accounts` left-joined to `members` and `businesses`. */
export const currentMemberColumns = {
  id: accounts.id,
  email: accounts.email,
  ...profileColumns,
  hasPassword: sql<boolean>`${accounts.passwordHash} is not null`,
  businessId: members.businessId,
  businessName: businesses.name,
  role: sql<Role>`coalesce(${members.role}, 'member')`,
  sensitiveAccess: sql<boolean>`coalesce(${members.sensitiveAccess}, false)`,
  allowedDrawerIds: members.allowedDrawerIds,
  allowedFolderIds: members.allowedFolderIds,
  pushTokenIds: pushTokenIdsColumn,
};

/** Returns `member` without the allowed ids that a lock or a sensitive mark hides from them. */
export async function serializeCurrentMember(
  { database }: Dependencies,
  member: CurrentMember,
): Promise<CurrentMember> {
  const { businessId, allowedDrawerIds, allowedFolderIds } = member;
  if (businessId === null || (allowedDrawerIds === null && allowedFolderIds === null))
    return member;
  return omitHiddenIds(member, await loadVisibleIds(database, { ...member, businessId }));
}

export async function updateProfile(
  { database }: Dependencies,
  member: CurrentMember,
  changes: Partial<Pick<CurrentMember, keyof typeof profileColumns>>,
): Promise<CurrentMember> {
  if (Object.keys(changes).length === 0) {
    return member;
  }
  const [profile] = await database
    .update(accounts)
    .set(changes)
    .where(eq(accounts.id, member.id))
    .returning(profileColumns);
  return { ...member, ...profile };
}
