import { signUp } from '@drawerful/test/helpers/apiClient';
import { createOwner, uploadDocument } from '@drawerful/test/helpers/cabinet';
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

test('a request is logged with the id in its response', async () => {
  const { headers } = await fetch(`${server.url}/health`);
  await expect.poll(() => logOutput).toContain(`"requestId":"${headers.get('x-request-id')}"`);
});

test('a sign-up is logged without its password', async () => {
  const { password } = await signUp(server);
  await expect.poll(() => logOutput).toContain('"route":"/auth/signup"');
  expect(logOutput).not.toContain(password);
});

test("an upload and a download are logged without the document's name", async () => {
  const owner = await createOwner(server);
  const { id } = await uploadDocument(owner, { name: DOCUMENT_NAME });
  await owner.get(`/documents/${id}/pdf`);
  await expect.poll(() => logOutput).toContain('"route":"/documents/:id/pdf"');
  expect(logOutput).not.toContain(DOCUMENT_NAME);
});

test('a JSON syntax error is logged without the parsed text', async () => {
  await new Response('payroll').json().catch((err) => logger.error({ err }, 'Parsing failed'));
  expect(logOutput).toContain('"type":"SyntaxError"');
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
