import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { startTestServer } from '@drawerful/test/helpers/server';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { StoreUnavailableError } from '../storage/objectStore';
import { recordHeartbeats, unlockAbandonedJobs } from './heartbeat';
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

function startTask(task) {
  const runner = startJobRunner(server.dependencies, [task]);
  onTestFinished(() => runner.stop());
  return task;
}

async function listJobs({ name }) {
  const { rows } = await database.execute(
    sql`select * from graphile_worker.jobs where task_identifier = ${name}`,
  );
  return rows;
}

/** Starts a job that runs until its runner stops, and returns once its lock is `lockAgeMs` old. */
async function startLongJob(name, lockAgeMs) {
  const task = startTask({
    name,
    run: (_dependencies, _payload, _attemptNumber, shutdownSignal) => once(shutdownSignal, 'abort'),
    dedicatedConcurrency: 1,
  });
  await enqueueJob(database, task, {});
  await expect.poll(() => getLockHolder(task), POLL_OPTIONS).not.toBeNull();
  await delay(lockAgeMs);
  return task;
}

async function getLockHolder(task) {
  const [job] = await listJobs(task);
  return job.locked_by;
}

test('a job runs with its payload', async () => {
  const payloads = [];
  const task = startTask({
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
  const task = startTask({
    name: 'fail_query',
    run: () => database.execute(sql`select ${'Termination letter'}::uuid`),
  });
  await enqueueJob(database, task, {}, { maxAttempts: 1 });
  await expect
    .poll(async () => (await listJobs(task))[0].last_error, POLL_OPTIONS)
    .toMatch(/^See the "Job failed" log entry with jobId=\d+$/);
});

test('a job whose heartbeat has expired is unlocked', async () => {
  const task = await startLongJob('expired_heartbeat', 10);
  await unlockAbandonedJobs(database, 0);
  expect(await getLockHolder(task)).toBeNull();
});

test('a long job with a recent heartbeat stays locked', async () => {
  const timeoutMs = 2_000;
  const task = await startLongJob('recent_heartbeat', timeoutMs);
  const poolId = await getLockHolder(task);
  await recordHeartbeats(database, [poolId]);
  await unlockAbandonedJobs(database, timeoutMs);
  expect(await getLockHolder(task)).toBe(poolId);
});

test('an object store outage postpones a job without using an attempt', async () => {
  const task = startTask({
    name: 'read_object',
    run: () => Promise.reject(new StoreUnavailableError('Offline')),
  });
  await enqueueJob(database, task, {}, { jobKey: 'original', priority: 7, maxAttempts: 1 });
  await expect
    .poll(() => listJobs(task), POLL_OPTIONS)
    .toMatchObject([{ key: null, attempts: 0, priority: 7 }]);
});
