import { createOwner } from '@drawerful/test/helpers/cabinet';
import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { type SQL, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { documents } from '../documents/tables';
import type { Actor } from './actor';
import { buildDocumentListFilter, buildDocumentVisibility } from './visibility';

const BUSINESS_INDEX_PATTERN = /documents_\w+_index/;

let server: TestServer;
let actor: Actor;

beforeAll(async () => {
  server = await startTestServer();
  const owner = await createOwner(server);
  actor = (await owner.get('/me')).body;
});
afterAll(() => server.close());

/** Returns the plan for `filter` when PostgreSQL uses an index wherever it can. */
function explainFilter(filter: SQL) {
  return server.dependencies.database.transaction(async (transaction) => {
    await transaction.execute(sql`set local enable_seqscan = off`);
    const { rows } = await transaction.execute(
      sql`explain select * from ${documents} where ${filter}`,
    );
    return JSON.stringify(rows);
  });
}

test('an index on the business serves `buildDocumentListFilter`', async () => {
  expect(await explainFilter(buildDocumentListFilter(actor))).toMatch(BUSINESS_INDEX_PATTERN);
});

test('no index on the business serves `buildDocumentVisibility`', async () => {
  expect(await explainFilter(buildDocumentVisibility(actor))).not.toMatch(BUSINESS_INDEX_PATTERN);
});
