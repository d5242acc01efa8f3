import { ApiClient, createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { signInCodes } from './tables';

const MINUTE_MS = 60_000;
const NEW_PASSWORD = 'a different password';

let server;
let anonymous;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  anonymous = new ApiClient(server.url);
});
afterAll(() => server.close());

async function requestCode(email = createEmailAddress()) {
  await anonymous.post('/auth/email-link', { email });
  return { email, code: server.mailbox.getLatestCode(email) };
}

function submitCode(body) {
  return anonymous.post('/auth/email-link', body);
}

async function signInByMail(email) {
  const { body } = await submitCode(await requestCode(email));
  return new ApiClient(server.url, body.token);
}

async function createVerifiedAccount() {
  const credentials = { email: createEmailAddress(), password: 'the first password' };
  const client = await signInByMail(credentials.email);
  await client.put('/me/password', { password: credentials.password });
  return credentials;
}

describe('a mail request', () => {
  test('sends a link and the same code to type', async () => {
    const { email, code } = await requestCode();
    const lines = server.mailbox.getLatestMessage(email).text.split('\n');
    expect(lines).toContain(code);
    expect(lines).toContain(
      `${server.url}/app/email-link?email=${encodeURIComponent(email)}&code=${code}`,
    );
  });

  test('reaches an address that contains an ampersand', async () => {
    const { email } = await requestCode('r&d@example.com');
    expect(server.mailbox.getLatestLink(email).searchParams.get('email')).toBe(email);
  });

  test('gets the same answer with and without an account', async () => {
    const account = await signUp(server);
    for (const email of [account.email, createEmailAddress()]) {
      const response = await anonymous.post('/auth/email-link', { email });
      expect(response).toMatchObject({ status: 202, body: undefined });
    }
  });

  test('answers 503 if the mail is not accepted', async () => {
    vi.spyOn(server.dependencies.mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP 451'));
    const response = await anonymous.post('/auth/email-link', { email: createEmailAddress() });
    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });
});

describe('a code', () => {
  test('signs in to the existing account', async () => {
    const account = await signUp(server);
    const client = await signInByMail(account.email);
    expect((await client.get('/me')).body.id).toBe(account.memberId);
  });

  test('creates an account for a new address', async () => {
    const credentials = await requestCode('ana.ruiz@example.com');
    const { body } = await submitCode({ ...credentials, timeZone: 'America/Denver' });
    const response = await new ApiClient(server.url, body.token).get('/me');
    expect(response.body).toMatchObject({ displayName: 'ana.ruiz', timeZone: 'America/Denver' });
  });

  test('is not stored in plain text', async () => {
    const { email, code } = await requestCode();
    const { database } = server.dependencies;
    const [row] = await database.select().from(signInCodes).where(eq(signInCodes.email, email));
    expect(Object.values(row).join()).not.toContain(code);
  });

  test('may be typed with spaces', async () => {
    const { email, code } = await requestCode();
    const response = await submitCode({ email, code: ` ${code.slice(0, 4)} ${code.slice(4)} ` });
    expect(response.status).toBe(200);
  });

  test('is still valid after its link is fetched', async () => {
    const credentials = await requestCode();
    await fetch(server.mailbox.getLatestLink(credentials.email));
    expect((await submitCode(credentials)).status).toBe(200);
  });

  test('works once, even for concurrent requests', async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([submitCode(credentials), submitCode(credentials)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('works only for its own address', async () => {
    const { code } = await requestCode();
    const { email } = await requestCode();
    expect((await submitCode({ email, code })).body.code).toBe('invalid_code');
  });

  test.each([
    [14, 200],
    [15, 401],
  ])('after %i minutes gets %i', async (minutes, expectedStatus) => {
    const credentials = await requestCode();
    server.clock.advanceTime(minutes * MINUTE_MS);
    expect((await submitCode(credentials)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts gets %i', async (attemptCount, expectedStatus) => {
    const credentials = await requestCode();
    await Promise.all(
      Array.from({ length: attemptCount }, () => submitCode({ ...credentials, code: '1' })),
    );
    expect((await submitCode(credentials)).status).toBe(expectedStatus);
  });
});

describe('verification of an address', () => {
  test('revokes the earlier tokens the first time', async () => {
    const account = await signUp(server);
    await signInByMail(account.email);
    expect((await account.get('/me')).status).toBe(401);
  });

  test('revokes the earlier password the first time', async () => {
    const { email, password } = await signUp(server);
    await signInByMail(email);
    expect((await anonymous.post('/auth/login', { email, password })).status).toBe(401);
  });

  test('leaves no valid token to a concurrent password sign-in', async () => {
    const { email, password } = await signUp(server);
    const credentials = await requestCode(email);
    const [{ body }] = await Promise.all([
      anonymous.post('/auth/login', { email, password }),
      submitCode(credentials),
    ]);
    expect((await new ApiClient(server.url, body.token).get('/me')).status).toBe(401);
  });

  test('leaves no valid password to a concurrent password change', async () => {
    const account = await signUp(server);
    const { email, code } = await requestCode(account.email);
    await Promise.all([
      account.put('/me/password', { password: NEW_PASSWORD, currentPassword: account.password }),
      submitCode({ email, code }),
    ]);
    const response = await anonymous.post('/auth/login', { email, password: NEW_PASSWORD });
    expect(response.status).toBe(401);
  });

  test('keeps the password the second time', async () => {
    const credentials = await createVerifiedAccount();
    await signInByMail(credentials.email);
    expect((await anonymous.post('/auth/login', credentials)).status).toBe(200);
  });
});

describe('a forgotten password', () => {
  test('can be replaced after a sign-in by mail', async () => {
    const { email } = await createVerifiedAccount();
    const client = await signInByMail(email);
    await client.put('/me/password', { password: NEW_PASSWORD });
    const response = await anonymous.post('/auth/login', { email, password: NEW_PASSWORD });
    expect(response.status).toBe(200);
  });

  test('cannot be replaced 15 minutes after that sign-in', async () => {
    const { email } = await createVerifiedAccount();
    const client = await signInByMail(email);
    server.clock.advanceTime(15 * MINUTE_MS);
    const response = await client.put('/me/password', { password: NEW_PASSWORD });
    expect(response.body.code).toBe('wrong_password');
  });
});
