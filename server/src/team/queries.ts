import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { accounts } from '../accounts/tables';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { pushTokenIdsColumn } from '../reminders/pushTokens';
import { members } from './tables';

const getActorsQuery = memoizePreparedQuery((executor, scope: 'business' | 'member') => {
  const memberFilter = scope === 'member' ? eq(members.id, sql.placeholder('memberId')) : undefined;
  return executor
    .select({
      id: members.id,
      businessId: members.businessId,
      email: accounts.email,
      displayName: accounts.displayName,
      role: members.role,
      sensitiveAccess: members.sensitiveAccess,
      allowedDrawerIds: members.allowedDrawerIds,
      allowedFolderIds: members.allowedFolderIds,
      aiConsent: accounts.aiConsent,
      reminderHour: accounts.reminderHour,
      reminderMail: accounts.reminderMail,
      timeZone: accounts.timeZone,
      pushTokenIds: pushTokenIdsColumn,
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.id, members.id))
    .where(and(eq(members.businessId, sql.placeholder('businessId')), memberFilter))
    .orderBy(sql`lower(${accounts.displayName})`, members.id);
});

/** Returns every member of the business with unfiltered access, ordered by name. */
export function listActors(executor: QueryExecutor, businessId: string): Promise<Actor[]> {
  return getActorsQuery(executor, 'business').execute({ businessId });
}

export async function findActor(
  executor: QueryExecutor,
  businessId: string,
  memberId: string,
): Promise<Actor | undefined> {
  const [actor] = await getActorsQuery(executor, 'member').execute({ businessId, memberId });
  return actor;
}
