import { randomUUID } from 'node:crypto';
import { ApiClient } from '@drawerful/test/helpers/apiClient';
import { createOwner } from '@drawerful/test/helpers/cabinet';
import { getSharedServer } from '@drawerful/test/helpers/sharedServer';
import { beforeAll, expect, test } from 'vitest';

const JSON_HEADERS = { 'content-type': 'application/json' };

const server = await getSharedServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

test('authentication precedes body parsing', async () => {
  const response = await new ApiClient(server.url).patch('/me', Buffer.from('{'), JSON_HEADERS);
  expect(response.status).toBe(401);
});

test.each(['{', 'null', '"text"', '[]', '\0'])('the JSON body %j gets 400', async (text) => {
  const response = await owner.patch('/me', Buffer.from(text), JSON_HEADERS);
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test('a body of another media type is refused, not ignored', async () => {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const response = await owner.patch('/me', { reminderHour: 6 }, headers);
  expect(response.body.message).toBe('Send this request as application/json.');
});

test('an oversized JSON body gets 413', async () => {
  const response = await owner.patch('/me', { displayName: 'n'.repeat(300_000) });
  expect(response).toMatchObject({ status: 413, body: { code: 'request_too_large' } });
});

test.each([
  [{ displayName: ' ' }, 'Your name: Enter a name.'],
  [{ timeZone: 'Mars/Olympus' }, 'Time zone: Choose a known time zone.'],
  [{ reminderHour: 24 }, 'Reminder hour: Use 23 or less.'],
  [{ aiConsent: 'maybe' }, "AI Suggestions: This isn't valid."],
])('the message for %j names the field', async (body, expectedMessage) => {
  expect((await owner.patch('/me', body)).body.message).toBe(expectedMessage);
});

test('the message for a missing body names the first required field', async () => {
  expect((await owner.post('/drawers')).body.message).toBe('Name: This is required.');
});

test.each(['not-an-id', '%00', '%zz'])('the id %s is answered as an unknown id is', async (id) => {
  const { body } = await owner.get(`/documents/${randomUUID()}`);
  expect(await owner.get(`/documents/${id}`)).toMatchObject({ status: 403, body });
});

test('a NUL character in a name is saved as a space', async () => {
  const response = await owner.patch('/me', { displayName: 'Ana\0Ruiz' });
  expect(response.body.displayName).toBe('Ana Ruiz');
});

test.each(['%00', 'not-a-cursor', Buffer.from('["2027-01-08",1]').toString('base64url')])(
  'the cursor %s gets 400',
  async (cursor) => {
    expect((await owner.get(`/basket?cursor=${cursor}`)).status).toBe(400);
  },
);

test('an unknown route gets a JSON 404', async () => {
  const response = await owner.get('/unknown');
  expect(response).toMatchObject({ status: 404, body: { code: 'route_not_found' } });
});

test('JSON responses are not cacheable', async () => {
  expect((await owner.get('/me')).headers.get('cache-control')).toBe('no-store');
});
