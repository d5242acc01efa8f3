import { createApi } from '@drawerful/app/src/api';
import { NetworkError } from '@drawerful/app/src/api/errors';
import { createRecordCache } from '@drawerful/app/src/services/recordCache';
import { buildScope, createSession } from '@drawerful/app/src/services/session';
import { afterAll, expect, test, vi } from 'vitest';
import { createFakeSettingsStore, createFakeTokenStore } from '../fakeDevice/stores';
import { createOwner } from '../helpers/cabinet';
import { createMemoryDevice } from '../helpers/memoryDevice';
import { startTestServer } from '../helpers/server';

const server = await startTestServer();
afterAll(() => server.close());

function createDevice() {
  return {
    recordStore: createMemoryDevice().recordStore,
    settingsStore: createFakeSettingsStore(),
    tokenStore: createFakeTokenStore(),
  };
}

function launchApp(device = createDevice()) {
  const api = createApi(server.url);
  return { api, device, session: createSession({ api, device, onScopeEnd: vi.fn() }) };
}

async function launchSignedInApp() {
  const owner = await createOwner(server);
  const app = launchApp();
  await app.session.start(owner.token);
  return { ...app, owner };
}

test('a restart without a connection restores the member', async () => {
  const { device, owner } = await launchSignedInApp();
  const { api, session } = launchApp(device);
  vi.spyOn(api.auth, 'getSessionMember').mockRejectedValue(new NetworkError());

  await session.restore();

  expect(session.getState().member?.id).toBe(owner.memberId);
});

test('a restart with a revoked token signs out and deletes the token', async () => {
  const { device, owner } = await launchSignedInApp();
  await owner.post('/auth/logout');
  const { session } = launchApp(device);

  await session.restore();

  expect(session.getState().status).toBe('signedOut');
  expect(await device.tokenStore.readToken()).toBeNull();
});

test('sign-out deletes cached values and keeps other records', async () => {
  const { device, owner, session } = await launchSignedInApp();
  const scope = buildScope(server.url, (await owner.get('/me')).body);
  const cache = createRecordCache(device.recordStore, scope);
  await cache.writeValue('searches', ['payroll']);
  await device.recordStore.applyChanges(scope, [
    { type: 'put', collection: 'jobs', id: '1', value: 'unsent' },
  ]);

  await session.signOut();

  expect(await cache.readValue('searches')).toBeNull();
  expect(await device.recordStore.listRecords(scope, 'jobs')).toEqual(['unsent']);
});

test('a bearer session signs out without a connection', async () => {
  const { api, device, session } = await launchSignedInApp();
  vi.spyOn(api.auth, 'logOut').mockRejectedValue(new NetworkError());

  await session.signOut();

  expect(await device.tokenStore.readToken()).toBeNull();
});

test('a cookie session reports a sign-out that did not reach the server', async () => {
  const { api, device, session } = await launchSignedInApp();
  vi.spyOn(device.tokenStore, 'readToken').mockResolvedValue(null);
  vi.spyOn(api.auth, 'logOut').mockRejectedValue(new NetworkError());

  await expect(session.signOut()).rejects.toThrow(NetworkError);
  expect(session.getState().status).toBe('signedIn');
});

test('a member response that arrives after sign-out is ignored', async () => {
  const { session } = await launchSignedInApp();

  await Promise.all([session.refreshMember(), session.clear()]);

  expect(session.getState().status).toBe('signedOut');
});
