import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/types';
import { ApiError } from '../http/apiError';
import { rateLimits } from './tables';

const WINDOW_SECONDS = 15 * 60;

/**
 * Attempts per window. `perIp` allows for a whole office behind one address. `perEmail` exceeds
 * `perEmailAndIp`, so that one client cannot lock out an account's owner.
 */
const LIMITS = {
  signUp: { perIp: 300, perEmailAndIp: 10, perEmail: 50 },
  password: { perIp: 300, perEmailAndIp: 10, perEmail: 50 },
  currentPassword: { perIp: 300, perEmailAndIp: 10, perEmail: 20 },
  code: { perIp: 300, perEmailAndIp: 10, perEmail: 20 },
  mail: { perIp: 150, perEmailAndIp: 5, perEmail: 10 },
  inviteCode: { perIp: 1000, perEmailAndIp: 10, perEmail: 10 },
  inviteMail: { perIp: 300, perEmailAndIp: 10, perEmail: 20 },
};

export interface Attempt {
  kind: keyof typeof LIMITS;
  email: string;
  ipAddress: string | undefined;
}

interface Counter {
  limiter: RateLimiterPostgres;
  key: string;
}

/** Creates a limiter of `points` per `duration` seconds, whose counts survive a restart. */
export function createRateLimiter(
  database: Database,
  limit: { keyPrefix: string; points: number; duration: number },
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    ...limit,
  });
}

/** Consumes one point of `key`, and throws `rate_limited` if none is left. */
export async function consumePoint({ limiter, key }: Counter): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? new ApiError('rate_limited') : rejection;
  }
}

function createCounters(database: Database, { kind, email, ipAddress = '' }: Attempt): Counter[] {
  const createCounter = (scope: keyof typeof LIMITS.password, subject: string): Counter => ({
    key: createHash('sha256').update(subject).digest('base64url'),
    limiter: createRateLimiter(database, {
      keyPrefix: `${kind}:${scope}`,
      points: LIMITS[kind][scope],
      duration: WINDOW_SECONDS,
    }),
  });
  // Narrowest first: a client that exceeds it stops consuming the shared counters.
  return [
    createCounter('perEmailAndIp', `${email} ${ipAddress}`),
    createCounter('perIp', ipAddress),
    createCounter('perEmail', email),
  ];
}

/** Counts `attempt`, and throws `rate_limited` if it exceeds a limit. */
export async function consumeAttempt(database: Database, attempt: Attempt): Promise<void> {
  for (const counter of createCounters(database, attempt)) await consumePoint(counter);
}

/**
 * Runs `operation` under a limit on its failures. The attempt is counted first and refunded on
 * success, so that concurrent requests cannot exceed the limit.
 */
export async function limitFailures<Result>(
  database: Database,
  attempt: Attempt,
  operation: () => Promise<Result>,
): Promise<Result> {
  await consumeAttempt(database, attempt);
  const result = await operation();
  const counters = createCounters(database, attempt);
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
  return result;
}
