import { and, eq, sql } from 'drizzle-orm';
import { businesses } from '../cabinet/tables';
import type { Transaction } from '../db/types';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { buildPendingCondition } from '../invites/queries';
import { invites } from '../invites/tables';
import type { Settings } from '../settings';
import { accounts } from './tables';

/**
 * With SIGN_UP=invited, throws `invite_required` unless `email` has an account or a pending
 * invite. A server without a business accepts any address, so that its first owner can sign up.
 */
export async function assertAccountAllowed(
  { database, settings, clock }: Dependencies,
  email: string,
): Promise<void> {
  if (settings.signUpPolicy === 'open') return;
  const [businessCount, accountCount, inviteCount] = await Promise.all([
    database.$count(businesses),
    database.$count(accounts, eq(accounts.email, email)),
    database.$count(invites, and(eq(invites.email, email), buildPendingCondition(clock.now()))),
  ]);
  if (businessCount > 0 && accountCount === 0 && inviteCount === 0) {
    throw new ApiError('invite_required');
  }
}

/**
 * With SIGN_UP=invited, allows only the server's first business. Otherwise, anyone who knows an
 * invited address could sign up with it, create a business and invite others.
 */
export async function assertBusinessAllowed(
  transaction: Transaction,
  { signUpPolicy }: Settings,
): Promise<void> {
  if (signUpPolicy === 'open') return;
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended('first_business', 0))`,
  );
  if ((await transaction.$count(businesses)) > 0) {
    throw new ApiError('invite_required', {
      message: "New businesses can't be created here. Join with the code in your invite.",
    });
  }
}
