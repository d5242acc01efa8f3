import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { getDatabaseUrl } from '@drawerful/dev/src/postgresServer';
import { ApiClient } from '@drawerful/test/helpers/apiClient';
import { createTestDatabase } from '@drawerful/test/helpers/database';
import { startTestServer } from '@drawerful/test/helpers/server';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

async function startServerForTest(env = {}) {
  const server = await startTestServer({ env: { LOG_LEVEL: 'silent', ...env } });
  onTestFinished(() => server.close());
  return server;
}

async function getHealthStatus(server) {
  return (await new ApiClient(server.url).get('/health')).status;
}

test('two servers start concurrently on one empty database', async () => {
  const database = await createTestDatabase();
  onTestFinished(() => database.drop());
  const env = { DATABASE_URL: database.url, ENCRYPTION_KEY: randomBytes(32).toString('base64') };
  const servers = await Promise.all([startServerForTest(env), startServerForTest(env)]);
  expect(await Promise.all(servers.map(getHealthStatus))).toEqual([200, 200]);
});

test('the server recovers after its database connections are terminated', async () => {
  const server = await startServerForTest();
  await server.dependencies.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'drawerful'
      and pid <> pg_backend_pid()
  `);
  await expect.poll(() => getHealthStatus(server), { timeout: 20_000 }).toBe(200);
});

test('a missing database is reported as DATABASE_URL', async () => {
  const env = { DATABASE_URL: getDatabaseUrl('drawerful_test_missing') };
  await expect(startServerForTest(env)).rejects.toThrow(/^DATABASE_URL is unusable/);
});

test('a data directory that is a file is reported as DATA_DIR', async () => {
  const env = { DATA_DIR: import.meta.filename };
  await expect(startServerForTest(env)).rejects.toThrow(/^DATA_DIR is unusable/);
});

test('a port in use is reported as PORT', async () => {
  const { port } = new URL((await startServerForTest()).url);
  await expect(startServerForTest({ PORT: port })).rejects.toThrow(/^PORT is unusable/);
});

test('a request that is active at shutdown is completed', async () => {
  let shutdown;
  const mailer = {
    async sendMail() {
      shutdown = server.close();
    },
  };
  const server = await startTestServer({ mailer });
  const client = new ApiClient(server.url);
  const response = await client.post('/auth/email-link', { email: 'ana@example.com' });
  await shutdown;
  expect(response.status).toBe(202);
});

test('a connection without a request is closed before the shutdown timeout', async () => {
  let shutdown;
  const mailer = {
    // The timeout would also abort this request.
    async sendMail() {
      shutdown = server.close();
      await once(unusedSocket, 'close');
    },
  };
  const server = await startTestServer({ mailer });
  const unusedSocket = connect(Number(new URL(server.url).port), '127.0.0.1');
  await once(unusedSocket, 'connect');
  const client = new ApiClient(server.url);
  const response = await client.post('/auth/email-link', { email: 'ana@example.com' });
  await shutdown;
  expect(response.status).toBe(202);
});
