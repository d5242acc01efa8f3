import { createHash, randomBytes } from 'node:crypto';
import type { CurrentMember } from '@drawerful/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { businesses } from '../cabinet/tables';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import type { Dependencies } from '../dependencies';
import { members } from '../team/tables';
import { currentMemberColumns } from './currentMember';
import { accounts, sessions } from './tables';

export const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * 60 * 60_000;
const RENEWAL_INTERVAL_MS = 5 * 60_000;
const TOKEN_BYTES = 32;
const MAX_USER_AGENT_LENGTH = 500;

type SignInMethod = (typeof sessions.$inferSelect)['signInMethod'];

export interface Session {
  id: string;
  accountId: string;
  signInMethod: SignInMethod;
  createdAt: Date;
  lastUsedAt: Date;
  member: CurrentMember;
}

interface NewSession extends Pick<Session, 'accountId' | 'signInMethod' | 'createdAt'> {
  userAgent?: string;
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** A session whose `lastUsedAt` is not after the returned time has expired. */
export function getIdleCutoff(now: Date): Date {
  return new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);
}

const getSessionQuery = memoizePreparedQuery((database) =>
  database
    .select({
      id: sessions.id,
      accountId: sessions.accountId,
      signInMethod: sessions.signInMethod,
      createdAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
      member: currentMemberColumns,
    })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .leftJoin(members, eq(members.id, accounts.id))
    .leftJoin(businesses, eq(businesses.id, members.businessId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
      ),
    ),
);

/** Loads the unexpired session of `token`, with its member's current access, in one query. */
export async function findSession(
  { database, clock, settings }: Dependencies,
  token: string,
): Promise<Session | undefined> {
  const [session] = await getSessionQuery(database).execute({
    tokenHash: hashToken(token),
    idleCutoff: getIdleCutoff(clock.now()),
  });
  if (!session) return undefined;
  const suggestionsAvailable = settings.aiService !== null;
  return { ...session, member: { ...session.member, suggestionsAvailable } };
}

/** Inserts a session and returns its token. Only the token's hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  { userAgent, ...session }: NewSession,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await executor.insert(sessions).values({
    ...session,
    userAgent: userAgent?.slice(0, MAX_USER_AGENT_LENGTH),
    tokenHash: hashToken(token),
    lastUsedAt: session.createdAt,
  });
  return token;
}

/** Updates `lastUsedAt`, at most once per `RENEWAL_INTERVAL_MS`. Returns whether it did. */
export async function renewSession(
  { database, clock }: Dependencies,
  session: Session,
): Promise<boolean> {
  const now = clock.now();
  if (now.getTime() - session.lastUsedAt.getTime() < RENEWAL_INTERVAL_MS) {
    return false;
  }
  await database.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, session.id));
  return true;
}

export async function deleteSession({ database }: Dependencies, sessionId: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
