import { startTestServer } from '@drawerful/test/helpers/server';
import { afterAll, beforeAll, expect, it } from 'vitest';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

it.each([
  'update audit_events set actor_id = null',
  'delete from audit_events',
  'truncate audit_events',
  'delete from pages',
  'truncate pages',
  'delete from file_pages',
  "update files set sha256 = ''",
  'delete from files',
  'truncate businesses cascade',
])('the database rejects "%s"', async (statement) => {
  await expect(server.dependencies.database.$client.query(statement)).rejects.toThrow(
    'is not allowed on table',
  );
});
