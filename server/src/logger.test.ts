import { signUp } from '@drawerful/test/helpers/apiClient';
import { startTestServer } from '@drawerful/test/helpers/server';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createLogger } from './logger';

const DOCUMENT_NAME = 'Termination letter';

let server;
let logOutput = '';
const logger = createLogger('info', { write: (line) => (logOutput += line) });

beforeAll(async () => {
  server = await startTestServer({ logger });
});
afterAll(() => server.close());
beforeEach(() => {
  logOutput = '';
});

async function logFailedQuery(query) {
  await server.dependencies.database
    .execute(query)
    .catch((err) => logger.error({ err }, 'Query failed'));
}

test('a request is logged without its token', async () => {
  const { token } = await signUp(server);
  await expect.poll(() => logOutput).toContain('"route":"/me"');
  expect(logOutput).not.toContain(token);
});

test('a request is logged without its query string', async () => {
  await fetch(`${server.url}/search?q=payroll`);
  await expect.poll(() => logOutput).toContain('"route":"/search"');
  expect(logOutput).not.toContain('payroll');
});

test('a query error is logged without its parameters', async () => {
  await logFailedQuery(sql`select ${DOCUMENT_NAME}::uuid`);
  expect(logOutput).toContain('"code":"22P02"');
  expect(logOutput).not.toContain(DOCUMENT_NAME);
});

test('a constraint violation is logged without the failing row', async () => {
  await logFailedQuery(sql`insert into documents (name) values (${DOCUMENT_NAME})`);
  expect(logOutput).toContain('violates not-null constraint');
  expect(logOutput).not.toContain(DOCUMENT_NAME);
});
