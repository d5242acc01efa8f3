import { lt, sql } from 'drizzle-orm';
import type { Database } from '../db/types';
import type { Dependencies } from '../dependencies';
import { sleepUnlessAborted } from './sleep';
import { jobHeartbeats } from './tables';

const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT_MS = 30_000;
/** A database outage expires every heartbeat, so the other processes get time to renew theirs. */
const GRACE_HEARTBEAT_COUNT = 3;

export async function recordHeartbeats(database: Database, poolIds: string[]): Promise<void> {
  await database
    .insert(jobHeartbeats)
    .select(sql`select distinct unnest(${sql.param(poolIds)}::text[]), now()`)
    .onConflictDoUpdate({ target: jobHeartbeats.poolId, set: { recordedAt: sql`now()` } });
}

/**
 * Frees the jobs of each pool that has neither locked a job nor recorded a heartbeat for
 * `timeoutMs`. graphile-worker would wait four hours. All times come from the database's clock.
 */
export async function unlockAbandonedJobs(
  database: Database,
  timeoutMs = HEARTBEAT_TIMEOUT_MS,
): Promise<void> {
  const cutoff = sql`now() - ${timeoutMs} * interval '1 millisecond'`;
  await database.delete(jobHeartbeats).where(lt(jobHeartbeats.recordedAt, cutoff));
  await database.execute(sql`
    select graphile_worker.force_unlock_workers(array[locked_by])
    from graphile_worker.jobs
    where locked_by is not null
      and locked_by not in (select ${jobHeartbeats.poolId} from ${jobHeartbeats})
    group by locked_by
    having max(locked_at) < ${cutoff}
  `);
}

/** Until `signal` aborts, keeps this process's running jobs locked and frees abandoned ones. */
export async function runHeartbeatLoop(
  { database, logger }: Dependencies,
  listBusyPoolIds: () => string[],
  signal: AbortSignal,
): Promise<void> {
  let consecutiveHeartbeatCount = 0;
  while (!signal.aborted) {
    try {
      await recordHeartbeats(database, listBusyPoolIds());
      consecutiveHeartbeatCount += 1;
      if (consecutiveHeartbeatCount > GRACE_HEARTBEAT_COUNT) await unlockAbandonedJobs(database);
    } catch (err) {
      consecutiveHeartbeatCount = 0;
      logger.warn({ err }, 'Job heartbeat failed');
    }
    await sleepUnlessAborted(HEARTBEAT_INTERVAL_MS, signal);
  }
}
