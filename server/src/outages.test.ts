import { ApiClient, createEmailAddress } from '@drawerful/test/helpers/apiClient';
import { buildDocumentBody, createDocument, createOwner } from '@drawerful/test/helpers/cabinet';
import { createTestDatabase } from '@drawerful/test/helpers/database';
import { startDatabaseProxy } from '@drawerful/test/helpers/databaseProxy';
import { createJpeg } from '@drawerful/test/helpers/files';
import { putFile } from '@drawerful/test/helpers/pages';
import { startTestServer } from '@drawerful/test/helpers/server';
import { startSmtpServer } from '@drawerful/dev/src/smtpServer';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueJob } from './jobs/task';

const POLL_OPTIONS = { timeout: 30_000 };

const task = { name: 'test_task', run: vi.fn() };
let testDatabase;
let proxy;
let server;
let database;
let owner;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
  proxy = await startDatabaseProxy(testDatabase.url);
  const env = { DATABASE_URL: proxy.url, LOG_LEVEL: 'silent' };
  server = await startTestServer({ env, tasks: [task] });
  database = server.dependencies.database;
  owner = await createOwner(server);
});
afterEach(async () => {
  await proxy.restore();
  task.run.mockReset();
  vi.restoreAllMocks();
});
afterAll(async () => {
  await server.close();
  proxy.stop();
  await testDatabase.drop();
});

function failNextWrite() {
  const error = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.dependencies.objectStore, 'putObject').mockRejectedValueOnce(error);
}

test('a lost database gives a 503 that names it', async () => {
  proxy.stop();

  const { status, headers, body } = await owner.get('/cabinet');

  expect(status).toBe(503);
  expect(headers.get('retry-after')).toBe('5');
  expect(body.message).toContain('database');
});

test('requests succeed as soon as the database is back', async () => {
  proxy.stop();
  await owner.get('/cabinet');

  await proxy.restore();

  expect((await owner.get('/cabinet')).status).toBe(200);
});

test('transactions that lose their connection at BEGIN do not exhaust the pool', async () => {
  proxy.disconnectOnStatement(/begin/);
  for (let index = 0; index <= database.$client.options.max; index += 1) {
    expect((await owner.post('/documents', buildDocumentBody())).status).toBe(503);
  }

  await proxy.restore();

  expect((await owner.post('/documents', buildDocumentBody())).status).toBe(200);
});

test('a job waits out a database outage within one attempt', async () => {
  task.run.mockImplementation(async (_dependencies, _payload, attemptNumber) => {
    // The job can start before the response to its insertion has passed the proxy.
    await insertion;
    if (task.run.mock.calls.length === 1) proxy.stop();
    await database.execute(sql`select 1`);
    return attemptNumber;
  });
  const insertion = enqueueJob(database, task, {});
  await expect.poll(() => task.run.mock.calls.length, POLL_OPTIONS).toBeGreaterThan(1);

  await proxy.restore();

  await expect.poll(() => task.run, POLL_OPTIONS).toHaveResolvedWith(1);
});

test("jobs keep running after a failure to store a job's outcome", async () => {
  const logError = vi.spyOn(server.dependencies.logger, 'error');
  task.run.mockImplementationOnce(async () => {
    await insertion;
    proxy.stop();
  });
  const insertion = enqueueJob(database, task, {});
  await expect
    .poll(() => logError, POLL_OPTIONS)
    .toHaveBeenCalledWith(expect.stringContaining('Failed to complete jobs'));

  await proxy.restore();
  await enqueueJob(database, task, {});

  await expect.poll(() => task.run, POLL_OPTIONS).toHaveBeenCalledTimes(2);
});

test('a server shuts down while its database is lost', async () => {
  const env = {
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'silent',
    ENCRYPTION_KEY: server.dependencies.settings.encryptionKey.toString('base64'),
  };
  const secondServer = await startTestServer({ env, tasks: [task] });
  await new ApiClient(secondServer.url).get('/health');
  proxy.stop();

  await expect(secondServer.close()).resolves.toBeUndefined();
});

test('a full disk gives a 503 that names it', async () => {
  const { id } = await createDocument(owner);
  failNextWrite();

  const response = await putFile(owner, id, 0, await createJpeg());

  expect(response.status).toBe(503);
  expect(response.body.message).toContain('disk is full');
});

test('an upload that a full disk refused succeeds when it is repeated', async () => {
  const { id } = await createDocument(owner);
  const jpeg = await createJpeg();
  failNextWrite();
  await putFile(owner, id, 0, jpeg);

  expect((await putFile(owner, id, 0, jpeg)).body).toEqual({ nextIndex: 1 });
});

test('sign-in mail gets a 503 until the mail server is back', async () => {
  const stoppedSmtpServer = await startSmtpServer({ onMessage() {} });
  await stoppedSmtpServer.close();
  const env = { SMTP_URL: stoppedSmtpServer.url, LOG_LEVEL: 'silent' };
  const mailingServer = await startTestServer({ env, tasks: [] });
  onTestFinished(mailingServer.close);
  const client = new ApiClient(mailingServer.url);
  const body = { email: createEmailAddress() };
  expect((await client.post('/auth/email-link', body)).status).toBe(503);

  const port = Number(new URL(stoppedSmtpServer.url).port);
  const smtpServer = await startSmtpServer({ port, onMessage() {} });
  onTestFinished(smtpServer.close);

  expect((await client.post('/auth/email-link', body)).status).toBe(202);
});
