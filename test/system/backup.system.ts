import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, inject, test, vi } from 'vitest';
import { ApiClient, signUp } from '../helpers/apiClient';
import {
  signUpOwner,
  listNames,
  requireSuccess,
  uploadDocument,
  type MemberClient,
} from '../helpers/cabinet';
import { computeSha256, createPdf } from '../helpers/files';
import { acceptInvite, createInvite } from '../helpers/invites';
import { putLock } from '../helpers/locks';
import {
  createDeployment,
  startServerProcess,
  type Deployment,
  type ServerProcess,
} from './serverProcess';

const SETUP_TIMEOUT_MS = 180_000;
const UPLOADER_COUNT = 2;

let deployment: Deployment;
let server: ServerProcess;
let owner: ApiClient;
let cabinet: Awaited<ReturnType<typeof populateCabinet>>;

function runCommand(name: string, env: Record<string, string>) {
  const entryPath = path.join(inject('serverBuildDirectory'), 'cli.js');
  return promisify(execFile)(process.execPath, [entryPath, name], {
    env: { ...process.env, ...env },
  });
}

async function uploadPdf(client: MemberClient, name: string, text: string) {
  const pdf = await createPdf({ pageTexts: [text] });
  const { id } = await uploadDocument(client, {
    name,
    folderId: client.folderIds.AP,
    files: [pdf],
  });
  return { id, sha256: computeSha256(pdf) };
}

async function expectLeaseInSearch(client: ApiClient) {
  const results = await requireSuccess(client.get('/search?q=warehouse'));
  expect(JSON.stringify(results)).toContain('"Lease"');
}

async function populateCabinet(url: string, { mailbox }: Deployment) {
  const owner = await signUpOwner({ url });
  const member = await signUp({ url });
  await createInvite(owner, member.email);
  await requireSuccess(acceptInvite(member, mailbox.getLatestCode(member.email)));
  const lease = await uploadPdf(owner, 'Lease', 'The tenant rents the warehouse on Dock Street');
  const offer = await uploadPdf(owner, 'Offer', 'We offer to buy the delivery van this spring');
  await requireSuccess(putLock(owner, 'document', offer.id, []));
  await vi.waitFor(() => expectLeaseInSearch(owner), { timeout: 60_000, interval: 250 });
  const members = await requireSuccess(owner.get('/members'));
  const offerHistory = await requireSuccess(owner.get(`/documents/${offer.id}/history`));
  return { owner, member, lease, offer, members, offerHistory };
}

async function backUpDuringUploads(env: Record<string, string>, client: ApiClient) {
  let isRunning = true;
  const backup = runCommand('backup', env).finally(() => (isRunning = false));
  const uploaders = Array.from({ length: UPLOADER_COUNT }, async () => {
    while (isRunning) await uploadDocument(client);
  });
  await Promise.all([backup, ...uploaders]);
}

beforeAll(async () => {
  deployment = await createDeployment();
  const { ENCRYPTION_KEY, BACKUP_DIR } = deployment.env;
  const source = await createDeployment();
  const sourceEnv = { ...source.env, ENCRYPTION_KEY, BACKUP_DIR };
  const sourceServer = await startServerProcess(sourceEnv);
  try {
    cabinet = await populateCabinet(sourceServer.url, source);
    await backUpDuringUploads(sourceEnv, cabinet.owner);
  } finally {
    await sourceServer.stop();
    // Drops the database and deletes the data directory.
    await source.close();
  }

  await runCommand('restore', deployment.env);
  server = await startServerProcess(deployment.env);
  owner = new ApiClient(server.url, cabinet.owner.token);
}, SETUP_TIMEOUT_MS);

afterAll(async () => {
  await server?.stop();
  await deployment.close();
});

test('every member is restored', async () => {
  expect((await owner.get('/members')).body).toEqual(cabinet.members);
});

test('a lock still hides its document', async () => {
  const member = new ApiClient(server.url, cabinet.member.token);
  const names = await listNames(member, `/folders/${cabinet.owner.folderIds.AP}/documents`);
  expect(names).toEqual(['Lease']);
});

test('history is restored', async () => {
  const { body } = await owner.get(`/documents/${cabinet.offer.id}/history`);
  expect(body).toEqual(cabinet.offerHistory);
});

test('a download has the hash of its upload', async () => {
  const { body } = await owner.get(`/documents/${cabinet.lease.id}/pdf`);
  expect(computeSha256(body)).toBe(cabinet.lease.sha256);
});

test('every file in the dump is intact, including those uploaded during the backup', async () => {
  expect((await runCommand('verify', deployment.env)).stdout).toContain(': 0 problems');
});

test('a preview is rendered again', async () => {
  const { headers } = await owner.get(`/documents/${cabinet.lease.id}/pages/0?size=thumb`);
  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('search finds page text', () => expectLeaseInSearch(owner));

test('the restored backup is the last good one', async () => {
  expect((await owner.get('/backup')).body.health).toBe('ok');
});

test('the restored server can back up into the same directory', async () => {
  expect((await runCommand('backup', deployment.env)).stdout).toContain(deployment.env.BACKUP_DIR);
});

test('restore exits with 1 and names a wrong key', async () => {
  const env = { ...deployment.env, ENCRYPTION_KEY: randomBytes(32).toString('base64') };
  await expect(runCommand('restore', env)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('ENCRYPTION_KEY is not the key'),
  });
});
