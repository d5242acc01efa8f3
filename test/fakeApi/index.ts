import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { CurrentMember } from '@drawerful/contract';
import { ApiClient } from '../helpers/apiClient';
import type { MemberClient } from '../helpers/cabinet';
import { createApp, type Switches } from './app';
import { createStore, insertMember, insertSession } from './store';

export interface FakeApi {
  url: string;
  switches: Switches;
  /** Adds a member to the business and returns a signed-in client. */
  addMember(fields?: Partial<CurrentMember>): MemberClient;
  close(): Promise<void>;
}

/** Serves one in-memory business on a loopback port, so that the app's own HTTP client runs. */
export async function startFakeApi(): Promise<FakeApi> {
  const store = createStore();
  const switches = { delayMs: 0, isUnauthenticated: false, forbiddenIds: [], isOffline: false };
  const server = createApp(store, switches).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    switches,
    addMember(fields = {}) {
      const member = insertMember(store, fields);
      const token = insertSession(store, member);
      const folderEntries = store.folders.map(({ name, id }) => [name, id]);
      return Object.assign(new ApiClient(url, token), {
        token,
        memberId: member.id,
        email: member.email,
        password: member.password,
        businessId: store.businessId,
        drawerId: store.drawers[0].id,
        folderIds: Object.fromEntries(folderEntries),
      });
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
