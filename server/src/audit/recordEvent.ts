import type { AuditAction, AuditEvent } from '@drawerful/contract';
import type { QueryExecutor } from '../db/types';
import { auditEvents, type ChangedFields } from './tables';

/** Keeps one INSERT below PostgreSQL's limit of 65,535 bind parameters. */
const INSERT_BATCH_SIZE = 1_000;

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

/** Writes `events` in order. For a change, `executor` must be the transaction that makes it. */
export async function recordAuditEvents(
  executor: QueryExecutor,
  events: AuditEventInput[],
): Promise<void> {
  const rows = events.map(({ actor, ...event }) => ({
    ...event,
    businessId: actor.businessId,
    actorId: actor.id,
    documentId: event.subjectType === 'document' ? event.subjectId : null,
  }));
  for (let offset = 0; offset < rows.length; offset += INSERT_BATCH_SIZE) {
    await executor.insert(auditEvents).values(rows.slice(offset, offset + INSERT_BATCH_SIZE));
  }
}

/** Writes one event. For a change, `executor` must be the transaction that makes it. */
export async function recordAuditEvent(
  executor: QueryExecutor,
  event: AuditEventInput,
): Promise<void> {
  await recordAuditEvents(executor, [event]);
}
