import type { AuditEvent } from '@drawerful/contract';
import { and, eq, getTableColumns, inArray } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDocumentVisibility } from '../access/visibility';
import { serializeAuditEvents } from '../audit/serializers';
import { auditEvents } from '../audit/tables';
import type { QueryExecutor } from '../db/types';
import { documents } from '../documents/tables';
import { type CsvRow, formatCsvHeader, formatCsvRows, formatCsvTime } from './csv';
import { formatAction, formatChangedFields } from './eventText';
import { reloadActor } from './reloadActor';

const DOCUMENT_BATCH_SIZE = 100;

/** Returns the events of the visible documents among `documentIds`, by document, oldest first. */
async function listEvents(
  executor: QueryExecutor,
  actor: Actor,
  documentIds: string[],
): Promise<AuditEvent[]> {
  const rows = await executor
    .select({ ...getTableColumns(auditEvents), subjectName: documents.name })
    .from(auditEvents)
    .innerJoin(documents, eq(documents.id, auditEvents.documentId))
    .where(and(inArray(documents.id, documentIds), buildDocumentVisibility(actor)))
    .orderBy(documents.paperDate, documents.arrivalNumber, auditEvents.id);
  return serializeAuditEvents(executor, actor, rows);
}

function buildRow(event: AuditEvent, path: string | undefined, timeZone: string): CsvRow {
  const { namesById } = event;
  return [
    namesById[event.subjectId],
    path,
    formatCsvTime(new Date(event.at), timeZone),
    event.actorId === null ? 'Drawerful' : namesById[event.actorId],
    formatAction(event.action),
    formatChangedFields(event.before, namesById),
    formatChangedFields(event.after, namesById),
  ];
}

/** Yields history.csv for the documents in `pathsByDocumentId`, one batch of documents at a time. */
export async function* generateHistoryCsv(
  executor: QueryExecutor,
  requester: Actor,
  pathsByDocumentId: Map<string, string | undefined>,
): AsyncGenerator<Buffer> {
  const { timeZone } = requester;
  yield Buffer.from(
    formatCsvHeader(['Name', 'File', `When (${timeZone})`, 'Who', 'Action', 'Before', 'After']),
  );
  const documentIds = [...pathsByDocumentId.keys()];
  for (let offset = 0; offset < documentIds.length; offset += DOCUMENT_BATCH_SIZE) {
    const actor = await reloadActor(executor, requester);
    const batchIds = documentIds.slice(offset, offset + DOCUMENT_BATCH_SIZE);
    const events = await listEvents(executor, actor, batchIds);
    const rows = events.map((event) =>
      buildRow(event, pathsByDocumentId.get(event.subjectId), timeZone),
    );
    yield Buffer.from(formatCsvRows(rows));
  }
}
