import type { Database } from '../db/types';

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
    // `true` closes the connection, which releases the lock.
    client.release(true);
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
    client.release(true);
  }
}
