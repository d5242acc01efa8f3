import { createDatabase } from '@drawerful/server/src/db/client';
import type { Database } from '@drawerful/server/src/db/types';
import { documents } from '@drawerful/server/src/documents/tables';
import { createLogger } from '@drawerful/server/src/logger';
import { ne, sql } from 'drizzle-orm';
import type { Deployment } from './serverProcess';

export function openDatabase({ env }: Deployment) {
  return createDatabase(env.DATABASE_URL, createLogger('silent'));
}

export function countUnreadDocuments(database: Database) {
  return database.$count(documents, ne(documents.reading, 'done'));
}

export function countLockedJobs(database: Database) {
  return database.$count(sql`graphile_worker.jobs`, sql`locked_by is not null`);
}
