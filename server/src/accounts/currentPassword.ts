import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { verifyPassword } from './passwordHash';
import type { Session } from './sessions';
import { accounts } from './tables';

/** How long a session started from a mailed code is exempt from the current password. */
const PASSWORD_RESET_WINDOW_MS = 15 * 60_000;

function requiresCurrentPassword(session: Session, now: Date): boolean {
  const sessionAgeMs = now.getTime() - session.createdAt.getTime();
  const isReset = session.signInMethod === 'email' && sessionAgeMs < PASSWORD_RESET_WINDOW_MS;
  return session.member.hasPassword && !isReset;
}

/** Throws `wrong_password` unless `currentPassword` matches or `session` is exempt. */
export async function assertCurrentPassword(
  { database, clock }: Dependencies,
  session: Session,
  currentPassword: string | undefined,
): Promise<void> {
  if (!requiresCurrentPassword(session, clock.now())) return;
  if (!currentPassword) {
    throw new ApiError('wrong_password', { message: 'Enter your current password.' });
  }
  const [account] = await database
    .select()
    .from(accounts)
    .where(eq(accounts.id, session.accountId));
  if (!(await verifyPassword(account?.passwordHash ?? null, currentPassword))) {
    throw new ApiError('wrong_password');
  }
}
