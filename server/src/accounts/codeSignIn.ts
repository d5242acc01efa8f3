import assert from 'node:assert';
import { truncateName } from '@drawerful/contract';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { deletePushTokens } from '../reminders/pushTokens';
import { createSession } from './sessions';
import { redeemSignInCode } from './signInCodes';
import { assertAccountAllowed } from './signUpPolicy';
import { accounts, sessions } from './tables';

interface CodeCredentials {
  email: string;
  code: string;
  /** Applies only if the account is created. */
  timeZone?: string;
}

/** Redeems a mailed code and returns a session token. A new address gets an account. */
export async function signInWithCode(
  dependencies: Dependencies,
  { email, code, timeZone }: CodeCredentials,
  userAgent?: string,
): Promise<string> {
  if (!(await redeemSignInCode(dependencies, email, code))) {
    throw new ApiError('invalid_code');
  }
  await assertAccountAllowed(dependencies, email);
  const now = dependencies.clock.now();
  const displayName = truncateName(email.slice(0, email.indexOf('@')));
  return dependencies.database.transaction(async (transaction) => {
    // The no-op update locks and returns an existing row.
    const [account] = await transaction
      .insert(accounts)
      .values({ email, displayName, timeZone, createdAt: now })
      .onConflictDoUpdate({ target: accounts.email, set: { email } })
      .returning();
    assert(account, 'The upsert into accounts returned no row');

    if (account.emailVerifiedAt === null) {
      // Whoever signed up with this address may not own it, so their credentials are revoked.
      await transaction
        .update(accounts)
        .set({ emailVerifiedAt: now, passwordHash: null })
        .where(eq(accounts.id, account.id));
      await transaction.delete(sessions).where(eq(sessions.accountId, account.id));
      await deletePushTokens(transaction, account.id);
    }
    return createSession(transaction, {
      accountId: account.id,
      signInMethod: 'email',
      userAgent,
      createdAt: now,
    });
  });
}
