import { createHash } from 'node:crypto';
import { ApiClient, signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { sessions } from './tables';
import { deleteExpiredCredentialsTask } from './tasks';

const DAY_MS = 24 * 60 * 60_000;
const PUBLIC_URL = 'https://papers.example.com';

let server;
let anonymous;

beforeAll(async () => {
  server = await startTestServer({ env: { PUBLIC_URL } });
  anonymous = new ApiClient(server.url);
});
afterAll(() => server.close());

function listSessionRows({ memberId }) {
  const { database } = server.dependencies;
  return database.select().from(sessions).where(eq(sessions.accountId, memberId));
}

describe('a token', () => {
  test('is stored as its SHA-256 hash', async () => {
    const account = await signUp(server);
    const [row] = await listSessionRows(account);
    expect(row.tokenHash).toEqual(createHash('sha256').update(account.token).digest());
  });

  test('ends on sign-out', async () => {
    const account = await signUp(server);
    await account.post('/auth/logout');
    expect((await account.get('/me')).status).toBe(401);
  });

  test('ends after 90 idle days', async () => {
    const account = await signUp(server);
    server.clock.advanceTime(90 * DAY_MS);
    expect((await account.get('/me')).status).toBe(401);
  });

  test('is renewed by use', async () => {
    const account = await signUp(server);
    server.clock.advanceTime(89 * DAY_MS);
    await account.get('/me');
    server.clock.advanceTime(89 * DAY_MS);
    expect((await account.get('/me')).status).toBe(200);
  });
});

test('the cleanup task deletes only expired sessions', async () => {
  const idleAccount = await signUp(server);
  server.clock.advanceTime(90 * DAY_MS);
  const activeAccount = await signUp(server);
  await deleteExpiredCredentialsTask.run(server.dependencies);
  expect(await listSessionRows(idleAccount)).toHaveLength(0);
  expect(await listSessionRows(activeAccount)).toHaveLength(1);
});

describe('GET /auth/session', () => {
  test('returns the signed-in member', async () => {
    const account = await signUp(server);
    expect((await account.get('/auth/session')).body.member.id).toBe(account.memberId);
  });

  test('returns null when signed out', async () => {
    expect((await anonymous.get('/auth/session')).body).toEqual({ member: null });
  });
});

describe('the cookie', () => {
  async function logInWithCookie() {
    const { email, password } = await signUp(server);
    const response = await anonymous.post('/auth/login', { email, password });
    const [cookie, ...attributes] = response.headers.get('set-cookie').split('; ');
    return { cookie, attributes };
  }

  test('is HttpOnly, SameSite and Secure', async () => {
    const { attributes } = await logInWithCookie();
    expect(attributes).toEqual(expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Secure']));
  });

  test('authenticates a read', async () => {
    const { cookie } = await logInWithCookie();
    expect((await anonymous.get('/me', { cookie })).status).toBe(200);
  });

  test.each([
    [{ origin: PUBLIC_URL }, 200],
    [{ origin: 'https://alias.example.com', 'sec-fetch-site': 'same-origin' }, 200],
    [{ origin: 'https://other.example.com', 'sec-fetch-site': 'same-site' }, 403],
    [{ origin: 'null' }, 403],
    [{}, 403],
  ])('on a change with headers %j gets %i', async (headers, expectedStatus) => {
    const { cookie } = await logInWithCookie();
    const response = await anonymous.patch('/me', { reminderHour: 6 }, { cookie, ...headers });
    expect(response.status).toBe(expectedStatus);
  });

  test('is not issued to a sign-in from another origin', async () => {
    const { email, password } = await signUp(server);
    const headers = { origin: 'https://other.example.com' };
    const response = await anonymous.post('/auth/login', { email, password }, headers);
    expect(response).toMatchObject({ status: 403, body: { code: 'invalid_origin' } });
  });

  test('is renewed with its session', async () => {
    const { cookie } = await logInWithCookie();
    server.clock.advanceTime(DAY_MS);
    const response = await anonymous.get('/me', { cookie });
    expect(response.headers.get('set-cookie')).toContain(cookie);
  });

  test('is cleared on sign-out', async () => {
    const { cookie } = await logInWithCookie();
    const response = await anonymous.post('/auth/logout', {}, { cookie, origin: PUBLIC_URL });
    expect(response.headers.get('set-cookie')).toMatch(/^drawerful_session=;/);
  });
});
