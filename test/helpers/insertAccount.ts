import { randomUUID } from 'node:crypto';
import { hashPassword } from '@drawerful/server/src/accounts/passwordHash';
import { createSession } from '@drawerful/server/src/accounts/sessions';
import { accounts } from '@drawerful/server/src/accounts/tables';
import { type AccountClient, ApiClient, createEmailAddress, type SignUpOptions } from './apiClient';
import type { TestServer } from './server';

// Argon2 is slow by design, so inserted accounts share one password and its hash.
const SHARED_PASSWORD = randomUUID();
const SHARED_PASSWORD_HASH = await hashPassword(SHARED_PASSWORD);

/** Inserts an account and a session directly in the database, and returns the account's client. */
export async function insertAccount(
  { url, clock, dependencies: { database } }: TestServer,
  options: SignUpOptions,
): Promise<AccountClient> {
  const {
    email = createEmailAddress(),
    password = SHARED_PASSWORD,
    displayName = 'Test User',
    timeZone,
  } = options;
  const passwordHash = options.password ? await hashPassword(password) : SHARED_PASSWORD_HASH;
  const id = randomUUID();
  const createdAt = clock.now();
  await database
    .insert(accounts)
    .values({ id, email, passwordHash, displayName, timeZone, createdAt });
  const token = await createSession(database, {
    accountId: id,
    signInMethod: 'password',
    createdAt,
  });
  return Object.assign(new ApiClient(url, token), { token, memberId: id, email, password });
}
