import { ApiClient, createEmailAddress, signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { consumeAttempt } from './rateLimits';
import { rateLimits } from './tables';

let server;
let anonymous;

beforeAll(async () => {
  server = await startTestServer({ env: { TRUST_PROXY: '1' } });
  anonymous = new ApiClient(server.url);
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.dependencies.database.delete(rateLimits);
});

/** Sends `requestCount` concurrent requests and returns how many were not rate-limited. */
async function countAdmittedRequests(requestCount, path, body) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, () => anonymous.post(path, body)),
  );
  return responses.filter(({ status }) => status !== 429).length;
}

async function createRateLimitedAccount() {
  const { email, password } = await signUp(server);
  await countAdmittedRequests(60, '/auth/login', { email, password: 'wrong password' });
  return { email, password };
}

test.each([
  ['wrong passwords', 10, '/auth/login', { password: 'wrong password' }],
  ['wrong codes', 10, '/auth/email-link', { code: '1' }],
  ['mail requests', 5, '/auth/email-link', {}],
])('concurrent %s are limited to %i', async (_description, limit, path, fields) => {
  const body = { email: createEmailAddress(), ...fields };
  expect(await countAdmittedRequests(15, path, body)).toBe(limit);
});

test('the correct password is refused once the limit is reached', async () => {
  const response = await anonymous.post('/auth/login', await createRateLimitedAccount());
  expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
});

test('failures from one IP address do not block sign-in from another', async () => {
  const credentials = await createRateLimitedAccount();
  const headers = { 'x-forwarded-for': '192.0.2.7' };
  expect((await anonymous.post('/auth/login', credentials, headers)).status).toBe(200);
});

test('a limit ends when its window expires', async () => {
  const credentials = await createRateLimitedAccount();
  await server.dependencies.database.update(rateLimits).set({ expire: Date.now() - 1 });
  expect((await anonymous.post('/auth/login', credentials)).status).toBe(200);
});

test('successful sign-ins are not counted', async () => {
  const { email, password } = await signUp(server);
  for (let index = 0; index < 12; index++) {
    expect((await anonymous.post('/auth/login', { email, password })).status).toBe(200);
  }
});

test('mail to one address is limited across IP addresses', async () => {
  const { database } = server.dependencies;
  const email = createEmailAddress();
  for (let index = 0; index < 10; index++) {
    await consumeAttempt(database, { kind: 'mail', email, ipAddress: `192.0.2.${index}` });
  }
  expect((await anonymous.post('/auth/email-link', { email })).status).toBe(429);
});

test('mail from one IP address is limited across recipients', async () => {
  const { database } = server.dependencies;
  for (let index = 0; index < 150; index++) {
    const email = createEmailAddress();
    await consumeAttempt(database, { kind: 'mail', email, ipAddress: '127.0.0.1' });
  }
  const response = await anonymous.post('/auth/email-link', { email: createEmailAddress() });
  expect(response.status).toBe(429);
});

test('twenty colleagues at one IP address all join, despite typing errors', async () => {
  async function joinWithErrors() {
    const { email } = await signUp(server);
    const responses = [
      await anonymous.post('/auth/login', { email, password: 'wrong password' }),
      await anonymous.post('/auth/email-link', { email }),
      await anonymous.post('/auth/email-link', { email, code: '1' }),
      await anonymous.post('/auth/email-link', {
        email,
        code: server.mailbox.getLatestCode(email),
      }),
    ];
    return responses.map(({ status }) => status);
  }
  const statuses = await Promise.all(Array.from({ length: 20 }, joinWithErrors));
  expect(statuses).toEqual(Array(20).fill([401, 202, 401, 200]));
});
