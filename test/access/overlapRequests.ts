import { auditEvents } from '@drawerful/server/src/audit/tables';
import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { ApiResponse } from '../helpers/apiClient';
import type { TestServer } from '../helpers/server';

function waitForBlockedQueries(server: TestServer, expectedCount: number) {
  return vi.waitUntil(
    async () => {
      const { rows } = await server.dependencies.database.execute(sql`
        select pid from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);
      return rows.length >= expectedCount;
    },
    { timeout: 15_000, interval: 10 },
  );
}

/**
 * Makes a race deterministic. Every change inserts an audit event before it commits, so a lock on
 * that table suspends the first request after its checks. It resumes only once the second request
 * is blocked too: by the first, or at its own audit event if the server failed to serialize them.
 */
export async function overlapRequests(
  server: TestServer,
  sendFirst: () => Promise<ApiResponse>,
  sendSecond: () => Promise<ApiResponse>,
) {
  const requests = await server.dependencies.database.transaction(async (transaction) => {
    await transaction.execute(sql`lock table ${auditEvents} in share mode`);
    const firstRequest = sendFirst();
    await waitForBlockedQueries(server, 1);
    const secondRequest = sendSecond();
    await waitForBlockedQueries(server, 2);
    return [firstRequest, secondRequest];
  });
  return Promise.all(requests);
}
