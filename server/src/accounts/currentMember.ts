import type { CurrentMember, Role } from '@drawerful/contract';
import { eq, sql } from 'drizzle-orm';
import { businesses } from '../cabinet/tables';
import type { Dependencies } from '../dependencies';
import { members } from '../team/tables';
import { accounts } from './tables';

const profileColumns = {
  displayName: accounts.displayName,
  aiConsent: accounts.aiConsent,
  reminderHour: accounts.reminderHour,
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
};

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
