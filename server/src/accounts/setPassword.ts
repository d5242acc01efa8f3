import type { setPasswordBodySchema } from '@drawerful/contract';
import { and, eq, ne } from 'drizzle-orm';
import type * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashPassword, verifyPassword } from './passwordHash';
import type { Session } from './sessions';
import { accounts, sessions } from './tables';

/** How long a session started from a mailed code may set a password without the current one. */
const PASSWORD_RESET_WINDOW_MS = 15 * 60_000;

function requiresCurrentPassword(session: Session, now: Date): boolean {
  const sessionAgeMs = now.getTime() - session.createdAt.getTime();
  const isReset = session.signInMethod === 'email' && sessionAgeMs < PASSWORD_RESET_WINDOW_MS;
  return session.member.hasPassword && !isReset;
}

async function assertCurrentPassword(
  { database }: Dependencies,
  accountId: string,
  currentPassword: string | undefined,
): Promise<void> {
  if (!currentPassword) {
    throw new ApiError('wrong_password', { message: 'Enter your current password.' });
  }
  const [account] = await database.select().from(accounts).where(eq(accounts.id, accountId));
  if (!(await verifyPassword(account?.passwordHash ?? null, currentPassword))) {
    throw new ApiError('wrong_password');
  }
}

/** Sets the password and deletes the account's other sessions. */
export async function setPassword(
  dependencies: Dependencies,
  session: Session,
  { password, currentPassword }: z.output<typeof setPasswordBodySchema>,
): Promise<void> {
  const { accountId } = session;
  if (requiresCurrentPassword(session, dependencies.clock.now())) {
    await assertCurrentPassword(dependencies, accountId, currentPassword);
  }
  const passwordHash = await hashPassword(password);
  await dependencies.database.transaction(async (transaction) => {
    await transaction.update(accounts).set({ passwordHash }).where(eq(accounts.id, accountId));
    // Checked under the account's row lock: the session may have been revoked during hashing.
    if ((await transaction.$count(sessions, eq(sessions.id, session.id))) === 0) {
      throw new ApiError('unauthenticated');
    }
    await transaction
      .delete(sessions)
      .where(and(eq(sessions.accountId, accountId), ne(sessions.id, session.id)));
  });
}
