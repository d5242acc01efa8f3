import { randomUUID } from 'node:crypto';
import { test as baseTest } from 'vitest';
import { type AiRecorder, startAiRecorder } from './aiRecorder';
import type { ApiClient } from './apiClient';
import { createOwner, type MemberClient, requireSuccess } from './cabinet';
import { createJpeg } from './files';
import { startTestServer, type TestServer } from './server';

interface SuggestionFixtures {
  aiRecorder: AiRecorder;
  server: TestServer;
  /** Has given consent. */
  owner: MemberClient;
}

export async function giveConsent<Client extends ApiClient>(client: Client) {
  await requireSuccess(client.patch('/me', { aiConsent: 'allowed' }));
  return client;
}

/** Requests a suggestion for `file` (by default a JPEG) under an id that no document has. */
export async function postScan(client: ApiClient, file?: Uint8Array, rotation = 0) {
  const path = `/documents/${randomUUID()}/suggest?rotation=${rotation}`;
  return client.post(path, file ?? (await createJpeg()));
}

/** Gives each file a server with an AI recorder, and each test a new business. */
export const test = baseTest.extend<SuggestionFixtures>({
  aiRecorder: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
    async ({}, provide) => {
      const aiRecorder = await startAiRecorder();
      await provide(aiRecorder);
      await aiRecorder.close();
    },
    { scope: 'file' },
  ],
  server: [
    async ({ aiRecorder }, provide) => {
      const server = await startTestServer({ env: aiRecorder.env });
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  owner: async ({ server, aiRecorder }, provide) => {
    await provide(await giveConsent(await createOwner(server)));
    aiRecorder.reset();
  },
});
