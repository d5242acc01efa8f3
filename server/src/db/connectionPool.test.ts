import { getDatabaseUrl } from '@drawerful/dev/src/postgresServer';
import { expect, onTestFinished, test } from 'vitest';
import { createLogger } from '../logger';
import { createDatabase } from './client';

test('a client that is released twice returns to the pool once', async () => {
  const pool = createDatabase(getDatabaseUrl('postgres'), createLogger('silent')).$client;
  onTestFinished(() => pool.end());
  const releaseClient = await new Promise((resolve) =>
    pool.connect((_error, _client, release) => resolve(release)),
  );

  releaseClient();
  releaseClient();

  expect(pool.idleCount).toBe(1);
});

test('a release after a failure to connect does nothing', async () => {
  const pool = createDatabase(getDatabaseUrl('postgres'), createLogger('silent')).$client;
  await pool.end();

  const releaseClient = await new Promise((resolve) =>
    pool.connect((_error, _client, release) => resolve(release)),
  );

  expect(releaseClient).not.toThrow();
});
