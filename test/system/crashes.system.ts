import { setTimeout as delay } from 'node:timers/promises';
import { closeDependencies, createDependencies } from '@drawerful/server/src/dependencies';
import { getOriginalLocation } from '@drawerful/server/src/pages/originals';
import { listPageSources } from '@drawerful/server/src/pages/queries';
import { parseSettings } from '@drawerful/server/src/settings';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { ApiClient, type ApiResponse } from '../helpers/apiClient';
import { buildDocumentBody, signUpOwner, requireSuccess } from '../helpers/cabinet';
import { computeSha256, createPdf } from '../helpers/files';
import { putFile } from '../helpers/pages';
import { countLockedJobs, countUnreadDocuments } from './queries';
import { createDeployment, startServerProcess } from './serverProcess';

const KILL_COUNT = 50;
const UPLOADER_COUNT = 4;
const FILES_PER_DOCUMENT = 3;
const RETRY_DELAY_MS = 50;
const KILL_DELAY_STEP_MS = 3;
const RECOVERY_TIMEOUT_MS = 120_000;

const acknowledgedHashesByDocumentId = new Map<string, string[]>();
let acknowledgedFileCount = 0;
let isUploading = true;
let deployment;
let dependencies;
let server;
let owner;
let lastKillTime;
let interruptedJobCount;

/** Repeats a request against the current server until one answers, as the upload queue does. */
async function sendUntilAnswered(sendRequest: (client: ApiClient) => Promise<ApiResponse>) {
  while (true) {
    try {
      return await sendRequest(new ApiClient(server.url, owner.token));
    } catch {
      await delay(RETRY_DELAY_MS);
    }
  }
}

async function uploadDocuments() {
  while (isUploading) {
    const body = buildDocumentBody({ fileCount: FILES_PER_DOCUMENT });
    await requireSuccess(sendUntilAnswered((client) => client.post('/documents', body)));
    const hashes = [];
    for (let index = 0; index < FILES_PER_DOCUMENT; index += 1) {
      const pdf = await createPdf({ pageTexts: [`Invoice for turbine parts, page ${index}`] });
      await requireSuccess(sendUntilAnswered((client) => putFile(client, body.id, index, pdf)));
      hashes.push(computeSha256(pdf));
      acknowledgedFileCount += 1;
    }
    acknowledgedHashesByDocumentId.set(body.id, hashes);
  }
}

/** Kills each server after it has acknowledged a file, each time a little later. */
async function killServers() {
  const env = { ...deployment.env, PORT: new URL(server.url).port };
  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    const previousFileCount = acknowledgedFileCount;
    await vi.waitUntil(() => acknowledgedFileCount > previousFileCount, {
      interval: 5,
      timeout: 60_000,
    });
    await delay(killIndex * KILL_DELAY_STEP_MS);
    await server.stop('SIGKILL');
    lastKillTime = Date.now();
    interruptedJobCount = await countLockedJobs(dependencies.database);
    server = await startServerProcess(env);
  }
  isUploading = false;
}

/** Decrypts and hashes the original of each page, in page order. */
async function computeStoredHashes(documentId: string) {
  const { database, fileStore } = dependencies;
  const sources = await listPageSources(database, documentId);
  const originals = await Promise.all(
    sources.map(({ file }) => fileStore.readFile(getOriginalLocation(file))),
  );
  return originals.map(computeSha256);
}

beforeAll(async () => {
  deployment = await createDeployment();
  dependencies = createDependencies(parseSettings(deployment.env));
  server = await startServerProcess(deployment.env);
  owner = await signUpOwner(server);
  await Promise.all([killServers(), ...Array.from({ length: UPLOADER_COUNT }, uploadDocuments)]);
}, 600_000);

afterAll(async () => {
  await server.stop();
  await closeDependencies(dependencies);
  await deployment.close();
});

test('every acknowledged page is stored intact, once and in order', async () => {
  expect(acknowledgedFileCount).toBeGreaterThanOrEqual(KILL_COUNT);
  for (const [documentId, expectedHashes] of acknowledgedHashesByDocumentId) {
    expect(await computeStoredHashes(documentId)).toEqual(expectedHashes);
  }
});

test('the interrupted jobs finish within two minutes of the last kill', async () => {
  const { database } = dependencies;
  expect(interruptedJobCount).toBeGreaterThan(0);

  await expect
    .poll(
      async () => ({
        unreadDocumentCount: await countUnreadDocuments(database),
        lockedJobCount: await countLockedJobs(database),
      }),
      { interval: 500, timeout: lastKillTime + RECOVERY_TIMEOUT_MS - Date.now() },
    )
    .toEqual({ unreadDocumentCount: 0, lockedJobCount: 0 });
});
