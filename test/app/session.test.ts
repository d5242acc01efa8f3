import { createApi } from '@drawerful/app/src/api';
import { NetworkError } from '@drawerful/app/src/api/errors';
import { createRecordCache } from '@drawerful/app/src/services/recordCache';
import { buildScope, createSession } from '@drawerful/app/src/services/session';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { startFakeApi } from '../fakeApi';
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
    signedOutTokenStore: createFakeTokenStore(),
    tokenStore: createFakeTokenStore(),
  };
}

function launchApp(device = createDevice(), serverUrl = server.url) {
  const api = createApi(serverUrl);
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

describe('a bearer session that signs out without a connection', () => {
  /** Signs out while the server is unreachable, then restores the connection. */
  async function signOutOffline() {
    const fakeApi = await startFakeApi();
    onTestFinished(fakeApi.close);
    const member = fakeApi.addMember();
    const app = launchApp(createDevice(), fakeApi.url);
    await app.session.start(member.token);
    fakeApi.switches.isOffline = true;
    await app.session.signOut();
    fakeApi.switches.isOffline = false;
    return { ...app, member };
  }

  test('leaves no token for uploads', async () => {
    const { device } = await signOutOffline();

    expect(await device.tokenStore.readToken()).toBeNull();
  });

  test('is revoked at the next launch', async () => {
    const { device, member } = await signOutOffline();

    await launchApp(device, member.baseUrl).session.restore();

    expect((await member.get('/cabinet')).status).toBe(401);
  });

  test('deletes a token that the server has already revoked', async () => {
    const { device, member, session } = await signOutOffline();
    await member.post('/auth/logout');

    await session.sendPendingSignOut();

    expect(await device.signedOutTokenStore.readToken()).toBeNull();
  });
});

describe('a cookie session that signs out without a connection', () => {
  /** Launches an app whose requests carry `token` whatever it stores, as they would a cookie. */
  function launchBrowser(token: string, device = createDevice()) {
    const app = launchApp(device);
    app.api.client.setToken(token);
    vi.spyOn(app.api.client, 'setToken').mockReturnValue();
    return app;
  }

  async function signOutOffline() {
    const owner = await createOwner(server);
    const app = launchBrowser(owner.token);
    await app.session.restore();
    vi.spyOn(app.api.auth, 'logOut').mockRejectedValue(new NetworkError());
    await app.session.signOut();
    return { ...app, owner };
  }

  test('stays signed out while its cookie is still valid', async () => {
    const { session } = await signOutOffline();

    await session.revalidate();

    expect(session.getState().status).toBe('signedOut');
  });

  test('is revoked at the next launch', async () => {
    const { device, owner } = await signOutOffline();

    await launchBrowser(owner.token, device).session.restore();

    expect((await owner.get('/me')).status).toBe(401);
  });
});

test('a member response that arrives after sign-out is ignored', async () => {
  const { session } = await launchSignedInApp();

  await Promise.all([session.refreshMember(), session.clear()]);

  expect(session.getState().status).toBe('signedOut');
});
