import { createApi } from '@drawerful/app/src/api';
import { buildScope } from '@drawerful/app/src/services/session';
import { createDeviceQueue } from '@drawerful/app/src/services/uploads/deviceQueue';
import { createFakeSharedInbox } from '../fakeDevice/sharedInbox';
import { createFakeSettingsStore, createFakeTokenStore } from '../fakeDevice/stores';
import type { MemberClient } from '../helpers/cabinet';
import { createMemoryDevice } from '../helpers/memoryDevice';

/** Creates an in-memory device that is signed in to a real server, and its unstarted queue. */
export async function createSignedInDevice({ baseUrl, token }: MemberClient) {
  const device = {
    ...createMemoryDevice(),
    defaultServerUrl: baseUrl,
    settingsStore: createFakeSettingsStore(),
    sharedInbox: createFakeSharedInbox(),
    tokenStore: createFakeTokenStore(),
  };
  await device.tokenStore.writeToken(token, baseUrl);
  const api = createApi(baseUrl);
  api.client.setToken(token);
  const scope = buildScope(baseUrl, await api.auth.getSessionMember());
  await device.sharedInbox.setScope(scope);
  return { api, device, scope, queue: createDeviceQueue({ api, device, scope }) };
}
