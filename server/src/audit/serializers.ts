import type { AuditEvent } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import type { QueryExecutor } from '../db/types';
import { findReferencedNames, listReferencedIds, redactHiddenContainers } from './references';
import type { AuditEventRow } from './tables';

/** An event whose subject the reader may see. */
export interface NamedEventRow extends AuditEventRow {
  /** The current name of the document, folder or drawer; null for other subjects. */
  subjectName: string | null;
}

function buildNamesById(
  row: NamedEventRow,
  visibleNames: Map<string, string>,
): Record<string, string> {
  const namesById: Record<string, string> = {};
  if (row.subjectName !== null) namesById[row.subjectId] = row.subjectName;
  for (const id of listReferencedIds(row)) {
    const name = visibleNames.get(id);
    if (name !== undefined) namesById[id] = name;
  }
  return namesById;
}

/** Converts `rows` to API events, without the id or name of any hidden folder or drawer. */
export async function serializeAuditEvents(
  executor: QueryExecutor,
  actor: Actor,
  rows: NamedEventRow[],
): Promise<AuditEvent[]> {
  const visibleNames = await findReferencedNames(executor, actor, rows);
  return rows.map((row) => ({
    id: row.publicId,
    businessId: row.businessId,
    documentId: row.documentId,
    subjectType: row.subjectType,
    subjectId: row.subjectId,
    actorId: row.actorId,
    action: row.action,
    before: redactHiddenContainers(row.before, visibleNames),
    after: redactHiddenContainers(row.after, visibleNames),
    at: row.at.toISOString(),
    namesById: buildNamesById(row, visibleNames),
  }));
}
