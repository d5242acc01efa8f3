import type { PoolClient } from 'pg';
import type { Database } from '../db/types';

/** Closing the connection frees the lock even if unlocking fails, but only some time later. */
async function releaseLockClient(client: PoolClient): Promise<void> {
  await Promise.allSettled([client.query('select pg_advisory_unlock_all()')]);
  client.release(true);
}

/** Waits for the session-level lock `lockName`, and holds it while `operation` runs. */
export async function runWithLock<Result>(
  database: Database,
  lockName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return await operation();
  } finally {
    await releaseLockClient(client);
  }
}

/** Like `runWithLock`, but skips `operation` if another session holds the lock. */
export async function runUnlessLocked(
  database: Database,
  lockName: string,
  operation: () => Promise<void>,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    const { rows } = await client.query<{ acquired: boolean }>(
      'select pg_try_advisory_lock(hashtext($1)) as acquired',
      [lockName],
    );
    if (rows[0]?.acquired) await operation();
  } finally {
    await releaseLockClient(client);
  }
}
