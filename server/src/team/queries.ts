import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { accounts } from '../accounts/tables';
import type { QueryExecutor } from '../db/types';
import { pushTokenIdsColumn } from '../reminders/pushTokens';
import { members } from './tables';

function selectActors(executor: QueryExecutor, condition: SQL | undefined): Promise<Actor[]> {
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
    .where(condition)
    .orderBy(sql`lower(${accounts.displayName})`, members.id);
}

/** Returns every member of the business with unfiltered access, ordered by name. */
export function listActors(executor: QueryExecutor, businessId: string): Promise<Actor[]> {
  return selectActors(executor, eq(members.businessId, businessId));
}

export async function findActor(
  executor: QueryExecutor,
  businessId: string,
  memberId: string,
): Promise<Actor | undefined> {
  const [actor] = await selectActors(
    executor,
    and(eq(members.businessId, businessId), eq(members.id, memberId)),
  );
  return actor;
}
