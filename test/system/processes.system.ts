import { spawnSync } from 'node:child_process';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../helpers/apiClient';
import { signUpOwner, listNames, uploadDocument } from '../helpers/cabinet';
import { createPdf } from '../helpers/files';
import { createTextScan } from '../helpers/reading';
import { startLoadBalancer } from '../helpers/serverPair';
import { countLockedJobs, countUnreadDocuments, openDatabase } from './queries';
import { createDeployment, startServerProcess } from './serverProcess';

const POLL_OPTIONS = { timeout: 60_000 };
const PASSWORD_ATTEMPT_LIMIT = 10;

let deployment;
let database;
let serverProcesses;

beforeEach(async () => {
  deployment = await createDeployment();
  database = openDatabase(deployment);
  serverProcesses = [];
});
afterEach(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop()));
  await database.$client.end();
  await deployment.close();
});

async function startProcess(role: string) {
  const serverProcess = await startServerProcess({ ...deployment.env, PROCESS_ROLE: role });
  serverProcesses.push(serverProcess);
  return serverProcess;
}

async function startApiPair() {
  const apiProcesses = await Promise.all([startProcess('api'), startProcess('api')]);
  const loadBalancer = await startLoadBalancer(apiProcesses.map(({ url }) => url));
  onTestFinished(loadBalancer.close);
  return loadBalancer;
}

async function uploadPdf(owner: ApiClient) {
  const files = [await createPdf({ pageTexts: ['Invoice for turbine parts'] })];
  return uploadDocument(owner, { name: 'Paper', files });
}

function listChildPids(pid: number) {
  return spawnSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' }).stdout.match(/\d+/g) ?? [];
}

/** A zombie counts as ended, because a container's init process may never reap it. */
function isProcessRunning(pid: string) {
  const state = spawnSync('ps', ['-o', 'stat=', '-p', pid], { encoding: 'utf8' }).stdout.trim();
  return state !== '' && !state.startsWith('Z');
}

test('API processes leave reading to a worker process', async () => {
  const owner = await signUpOwner(await startApiPair());
  const { id } = await uploadPdf(owner);
  expect((await owner.get(`/documents/${id}/pages/0`)).status).toBe(200);
  expect(await countUnreadDocuments(database)).toBe(1);

  await startProcess('worker');

  await expect.poll(() => listNames(owner, '/search?q=turbine'), POLL_OPTIONS).toEqual(['Paper']);
});

test('API processes share one rate limit', async () => {
  const client = new ApiClient((await startApiPair()).url);
  const credentials = { email: 'ana@example.com', password: 'wrong password' };

  const responses = await Promise.all(
    Array.from({ length: PASSWORD_ATTEMPT_LIMIT + 4 }, () =>
      client.post('/auth/login', credentials),
    ),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
});

test('SIGTERM lets the running jobs finish', async () => {
  const server = await startProcess('all');
  await uploadDocument(await signUpOwner(server), { files: [await createTextScan('Turbine')] });
  await expect.poll(() => listChildPids(server.pid).length, POLL_OPTIONS).toBeGreaterThan(1);

  expect(await server.stop('SIGTERM')).toBe(0);

  expect(await countUnreadDocuments(database)).toBe(0);
  expect(await countLockedJobs(database)).toBe(0);
});

test('decoder and reader processes end when the server is killed', async () => {
  const server = await startProcess('all');
  await uploadPdf(await signUpOwner(server));
  await expect.poll(() => countUnreadDocuments(database), POLL_OPTIONS).toBe(0);
  const childPids = listChildPids(server.pid);
  expect(childPids.length).toBeGreaterThan(1);

  await server.stop('SIGKILL');

  await expect.poll(() => childPids.filter(isProcessRunning), POLL_OPTIONS).toEqual([]);
});
