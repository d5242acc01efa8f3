import { startTestServer } from '@drawerful/test/helpers/server';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startJobRunner } from './runner';
import { defineTask, enqueueJob } from './task';

const POLL_OPTIONS = { timeout: 20_000 };

let server;
let database;

beforeAll(async () => {
  server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
  database = server.dependencies.database;
});
afterAll(() => server.close());

async function startTask(task) {
  const runner = await startJobRunner(server.dependencies, [task]);
  onTestFinished(() => runner.stop());
  return task;
}

async function listJobs({ name }) {
  const { rows } = await database.execute(
    sql`select * from graphile_worker.jobs where task_identifier = ${name}`,
  );
  return rows;
}

test('a job runs with its payload', async () => {
  const payloads = [];
  const task = await startTask({
    name: 'record_payload',
    run: async (_dependencies, payload) => payloads.push(payload),
  });
  await enqueueJob(database, task, { pageIndex: 3 });
  await expect.poll(() => payloads, POLL_OPTIONS).toEqual([{ pageIndex: 3 }]);
});

test('a job is discarded when its transaction rolls back', async () => {
  const task = defineTask({ name: 'rolled_back', run: async () => {} });
  const result = database.transaction(async (transaction) => {
    await enqueueJob(transaction, task, {});
    transaction.rollback();
  });
  await expect(result).rejects.toThrow(TransactionRollbackError);
  expect(await listJobs(task)).toEqual([]);
});

test('a failed job stores a log reference instead of the error message', async () => {
  const task = await startTask({
    name: 'fail_query',
    run: () => database.execute(sql`select ${'Termination letter'}::uuid`),
  });
  await enqueueJob(database, task, {}, { maxAttempts: 1 });
  await expect
    .poll(async () => (await listJobs(task))[0].last_error, POLL_OPTIONS)
    .toMatch(/^See the "Job failed" log entry with jobId=\d+$/);
});
