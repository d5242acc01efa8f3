import type { setPasswordBodySchema } from '@drawerful/contract';
import { and, eq, ne } from 'drizzle-orm';
import type * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { deletePushTokens } from '../reminders/pushTokens';
import { assertCurrentPassword } from './currentPassword';
import { hashPassword } from './passwordHash';
import type { Session } from './sessions';
import { accounts, sessions } from './tables';

/** Sets the password and deletes the account's other sessions. */
export async function setPassword(
  dependencies: Dependencies,
  session: Session,
  { password, currentPassword }: z.output<typeof setPasswordBodySchema>,
): Promise<void> {
  const { accountId } = session;
  await assertCurrentPassword(dependencies, session, currentPassword);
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
    await deletePushTokens(transaction, accountId);
  });
}
