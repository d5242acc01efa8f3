import { startTestServer, type TestServer } from '@drawerful/test/helpers/server';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { memoizePreparedQuery, memoizeQuery } from './queryCache';

const getSumQuery = memoizeQuery((executor, { addend }: { addend: number }) =>
  executor
    .select({ sum: sql<number>`operand + ${addend}` })
    .from(sql`(select ${sql.placeholder('operand')}::integer as operand) as input`),
);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

test('equal arguments reuse the compiled query', () => {
  const { database } = server.dependencies;

  expect(getSumQuery(database, { addend: 1 })).toBe(getSumQuery(database, { addend: 1 }));
});

test('a changed argument field compiles a new query', async () => {
  const { database } = server.dependencies;
  await getSumQuery(database, { addend: 1 }).execute({ operand: 10 });

  const rows = await getSumQuery(database, { addend: 2 }).execute({ operand: 10 });

  expect(rows).toEqual([{ sum: 12 }]);
});

test('a reused query runs with its new placeholder values', async () => {
  const { database } = server.dependencies;
  await getSumQuery(database, { addend: 1 }).execute({ operand: 10 });

  const rows = await getSumQuery(database, { addend: 1 }).execute({ operand: 20 });

  expect(rows).toEqual([{ sum: 21 }]);
});

test('a query that the database has cached still runs inside a transaction', async () => {
  const { database } = server.dependencies;
  const getIsolationQuery = memoizeQuery((executor) =>
    executor
      .select({ level: sql<string>`level` })
      .from(sql`current_setting('transaction_isolation') as level`),
  );
  await getIsolationQuery(database).execute();

  const rows = await database.transaction(
    (transaction) => getIsolationQuery(transaction).execute(),
    { isolationLevel: 'serializable' },
  );

  expect(rows).toEqual([{ level: 'serializable' }]);
});

test('concurrent transactions each run a cached query on their own connection', async () => {
  const { database } = server.dependencies;
  const getProcessIdQuery = memoizeQuery((executor) =>
    executor.select({ id: sql<number>`id` }).from(sql`pg_backend_pid() as id`),
  );

  const [outerRows, innerRows] = await database.transaction(async (outer) => [
    await getProcessIdQuery(outer).execute(),
    await database.transaction((inner) => getProcessIdQuery(inner).execute()),
  ]);

  expect(innerRows).not.toEqual(outerRows);
});

test('prepared queries that share their SQL text keep their own arguments', async () => {
  const getValueQuery = memoizePreparedQuery((executor, value: number) =>
    executor.select({ value: sql<number>`value` }).from(sql`abs(${value}::integer) as value`),
  );

  const rows = await server.dependencies.database.transaction(async (transaction) => {
    await getValueQuery(transaction, 1).execute();
    return getValueQuery(transaction, 2).execute();
  });

  expect(rows).toEqual([{ value: 2 }]);
});
