import { currentMemberSchema } from '@drawerful/contract';
import { ApiClient, createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { accounts } from './tables';

const NEW_PASSWORD = 'a different password';

let server;
let anonymous;

beforeAll(async () => {
  server = await startTestServer();
  anonymous = new ApiClient(server.url);
});
afterAll(() => server.close());

function logIn(email, password) {
  return anonymous.post('/auth/login', { email, password });
}

describe('sign-up', () => {
  test('creates a member with default settings and no business', async () => {
    const account = await signUp(server, { displayName: 'Ana', timeZone: 'America/Chicago' });
    const { body } = await account.get('/me');
    expect(currentMemberSchema.strict().parse(body)).toMatchObject({
      displayName: 'Ana',
      timeZone: 'America/Chicago',
      businessId: null,
      aiConsent: 'unset',
      reminderHour: 8,
      pushTokenIds: [],
    });
  });

  test('refuses an address that differs from an existing one only in case', async () => {
    const { email, password } = await signUp(server);
    const body = { email: email.toUpperCase(), password, displayName: 'Ana' };
    const response = await anonymous.post('/auth/signup', body);
    expect(response).toMatchObject({ status: 409, body: { code: 'email_taken' } });
  });

  test.each([
    [9, 400],
    [10, 200],
    [256, 200],
    [257, 400],
  ])('answers a password of %i characters with %i', async (length, expectedStatus) => {
    const body = { email: createEmailAddress(), password: 'p'.repeat(length), displayName: 'Ana' };
    expect((await anonymous.post('/auth/signup', body)).status).toBe(expectedStatus);
  });

  test('stores the password as an Argon2id hash', async () => {
    const { email } = await signUp(server);
    const { database } = server.dependencies;
    const [row] = await database.select().from(accounts).where(eq(accounts.email, email));
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });
});

describe('sign-in', () => {
  test('returns a token for the account', async () => {
    const account = await signUp(server);
    const { body } = await logIn(account.email, account.password);
    const response = await new ApiClient(server.url, body.token).get('/me');
    expect(response.body.id).toBe(account.memberId);
  });

  test('ignores case and outer spaces in the address', async () => {
    const { email, password } = await signUp(server);
    expect((await logIn(` ${email.toUpperCase()} `, password)).status).toBe(200);
  });

  test('accepts either Unicode form of an accented password', async () => {
    const { email, password } = await signUp(server, { password: 'contraseña larga' });
    expect((await logIn(email, password.normalize('NFD'))).status).toBe(200);
  });

  test('answers a wrong password and an unknown address identically', async () => {
    const { email } = await signUp(server);
    const wrongPassword = await logIn(email, 'wrong password');
    const unknownAddress = await logIn(createEmailAddress(), 'wrong password');
    expect([wrongPassword.status, unknownAddress.status]).toEqual([401, 401]);
    expect(unknownAddress.body).toEqual(wrongPassword.body);
  });
});

describe('a password change', () => {
  function changePassword(account, currentPassword) {
    return account.put('/me/password', { password: NEW_PASSWORD, currentPassword });
  }

  test('replaces the password', async () => {
    const account = await signUp(server);
    await changePassword(account, account.password);
    expect((await logIn(account.email, account.password)).status).toBe(401);
    expect((await logIn(account.email, NEW_PASSWORD)).status).toBe(200);
  });

  test.each([undefined, 'wrong password'])('is refused with currentPassword=%s', async (value) => {
    const response = await changePassword(await signUp(server), value);
    expect(response).toMatchObject({ status: 400, body: { code: 'wrong_password' } });
  });

  test('ends every session except the current one', async () => {
    const account = await signUp(server);
    const { body } = await logIn(account.email, account.password);
    await changePassword(account, account.password);
    expect((await new ApiClient(server.url, body.token).get('/me')).status).toBe(401);
    expect((await account.get('/me')).status).toBe(200);
  });
});

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const account = await signUp(server);
    const { body: original } = await account.get('/me');
    await account.patch('/me', { reminderHour: 6 });
    expect((await account.get('/me')).body).toEqual({ ...original, reminderHour: 6 });
  });

  test('ignores fields that are not settings', async () => {
    const account = await signUp(server);
    const response = await account.patch('/me', { role: 'owner', email: createEmailAddress() });
    expect(response.body).toMatchObject({ role: 'member', email: account.email });
  });
});
