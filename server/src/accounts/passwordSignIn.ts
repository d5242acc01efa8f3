import type { logInBodySchema, signUpBodySchema } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashPassword, verifyPassword } from './passwordHash';
import { createSession } from './sessions';
import { assertAccountAllowed } from './signUpPolicy';
import { accounts } from './tables';

/** Creates an account and returns a session token. */
export async function createAccount(
  dependencies: Dependencies,
  { password, ...profile }: z.output<typeof signUpBodySchema>,
  userAgent?: string,
): Promise<string> {
  const { database, clock } = dependencies;
  await assertAccountAllowed(dependencies, profile.email);
  const passwordHash = await hashPassword(password);
  const createdAt = clock.now();
  return database.transaction(async (transaction) => {
    const [account] = await transaction
      .insert(accounts)
      .values({ ...profile, passwordHash, createdAt })
      .onConflictDoNothing({ target: accounts.email })
      .returning({ id: accounts.id });
    if (!account) {
      throw new ApiError('email_taken');
    }
    return createSession(transaction, {
      accountId: account.id,
      signInMethod: 'password',
      userAgent,
      createdAt,
    });
  });
}

/** Verifies the credentials and returns a session token. */
export async function signInWithPassword(
  { database, clock }: Dependencies,
  { email, password }: z.output<typeof logInBodySchema>,
  userAgent?: string,
): Promise<string> {
  const [account] = await database.select().from(accounts).where(eq(accounts.email, email));
  const isMatch = await verifyPassword(account?.passwordHash ?? null, password);
  if (!account || !isMatch) {
    throw new ApiError('invalid_credentials');
  }
  return database.transaction(async (transaction) => {
    // The password may have been revoked during verification. The row lock orders this insert
    // before any later revocation, which then deletes the new session too.
    const [lockedAccount] = await transaction
      .select({ passwordHash: accounts.passwordHash })
      .from(accounts)
      .where(eq(accounts.id, account.id))
      .for('share');
    if (lockedAccount?.passwordHash !== account.passwordHash) {
      throw new ApiError('invalid_credentials');
    }
    return createSession(transaction, {
      accountId: account.id,
      signInMethod: 'password',
      userAgent,
      createdAt: clock.now(),
    });
  });
}
