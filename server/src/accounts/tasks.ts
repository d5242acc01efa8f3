import { lte } from 'drizzle-orm';
import { defineTask, type Task } from '../jobs/task';
import { getIdleCutoff } from './sessions';
import { rateLimits, sessions, signInCodes } from './tables';

export const deleteExpiredCredentialsTask = defineTask({
  name: 'delete_expired_credentials',
  cron: '17 * * * *',
  async run({ database, clock }) {
    const now = clock.now();
    await database.delete(sessions).where(lte(sessions.lastUsedAt, getIdleCutoff(now)));
    await database.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
    // rate-limiter-flexible computes `expire` from the system time, not from `clock`.
    await database.delete(rateLimits).where(lte(rateLimits.expire, Date.now()));
  },
});

export const accountTasks: Task[] = [deleteExpiredCredentialsTask];
