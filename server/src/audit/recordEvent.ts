import type { AuditAction, AuditEvent } from '@drawerful/contract';
import { sql } from 'drizzle-orm';
import { buildPlaceholders } from '../db/placeholders';
import { memoizePreparedQuery } from '../db/queryCache';
import type { QueryExecutor } from '../db/types';
import { auditEvents, type ChangedFields } from './tables';

export interface AuditEventInput {
  /** `id` is null when the server acts by itself. */
  actor: { id: string | null; businessId: string };
  action: AuditAction;
  subjectType: AuditEvent['subjectType'];
  subjectId: string;
  /** The changed fields only. Refer to folders and members by id, never by name. */
  before?: ChangedFields;
  after?: ChangedFields;
  at: Date;
}

const getInsertQuery = memoizePreparedQuery((executor) =>
  executor
    .insert(auditEvents)
    .values(
      buildPlaceholders([
        'businessId',
        'documentId',
        'subjectType',
        'subjectId',
        'actorId',
        'action',
        'before',
        'after',
        'at',
      ]),
    ),
);

function buildEventRow({ actor, ...event }: AuditEventInput): typeof auditEvents.$inferInsert {
  return {
    before: null,
    after: null,
    ...event,
    businessId: actor.businessId,
    actorId: actor.id,
    documentId: event.subjectType === 'document' ? event.subjectId : null,
  };
}

/** Writes one event. For a change, `executor` must be the transaction that makes it. */
export async function recordAuditEvent(
  executor: QueryExecutor,
  event: AuditEventInput,
): Promise<void> {
  await getInsertQuery(executor).execute(buildEventRow(event));
}

/** Writes `events` in order. For a change, `executor` must be the transaction that makes it. */
export async function recordAuditEvents(
  executor: QueryExecutor,
  events: AuditEventInput[],
): Promise<void> {
  if (events.length === 0) return;
  // One JSON parameter holds any number of rows, and is much cheaper to build than a VALUES list.
  await executor.execute(sql`
    insert into ${auditEvents}
      (business_id, document_id, subject_type, subject_id, actor_id, action, before, after, at)
    select * from json_to_recordset(${JSON.stringify(events.map(buildEventRow))}) as event (
      "businessId" uuid, "documentId" uuid, "subjectType" text, "subjectId" uuid, "actorId" uuid,
      action text, before jsonb, after jsonb, at timestamptz)`);
}
