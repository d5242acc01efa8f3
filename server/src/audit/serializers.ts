import { type AuditEvent, HIDDEN_FOLDER_ID } from '@drawerful/contract';
import type { Actor } from '../access/actor';
import { findVisibleFolders } from '../access/loaders';
import type { FolderRow } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import type { AuditEventRow, ChangedFields } from './tables';

/** An event whose subject the reader may see, with the current names of its actor and subject. */
export interface NamedEventRow extends AuditEventRow {
  actorName: string | null;
  subjectName: string;
}

function getFolderId(fields: ChangedFields | null): string | undefined {
  return typeof fields?.folderId === 'string' ? fields.folderId : undefined;
}

function listFolderIds({ before, after }: AuditEventRow): string[] {
  return [getFolderId(before), getFolderId(after)].filter((id) => id !== undefined);
}

function redactHiddenFolder(
  fields: ChangedFields | null,
  visibleFolders: Map<string, FolderRow>,
): ChangedFields | null {
  const folderId = getFolderId(fields);
  const isHidden = folderId !== undefined && !visibleFolders.has(folderId);
  return isHidden ? { ...fields, folderId: HIDDEN_FOLDER_ID } : fields;
}

function buildNamesById(
  row: NamedEventRow,
  visibleFolders: Map<string, FolderRow>,
): Record<string, string> {
  const namesById = { [row.subjectId]: row.subjectName };
  if (row.actorId !== null && row.actorName !== null) namesById[row.actorId] = row.actorName;
  for (const folderId of listFolderIds(row)) {
    const folder = visibleFolders.get(folderId);
    if (folder) namesById[folderId] = folder.name;
  }
  return namesById;
}

/** Converts `rows` to API events. Neither the id nor the name of a hidden folder is included. */
export async function serializeAuditEvents(
  executor: QueryExecutor,
  actor: Actor,
  rows: NamedEventRow[],
): Promise<AuditEvent[]> {
  const visibleFolders = await findVisibleFolders(executor, actor, rows.flatMap(listFolderIds));
  return rows.map((row) => ({
    id: String(row.id),
    businessId: row.businessId,
    documentId: row.documentId,
    subjectType: row.subjectType,
    subjectId: row.subjectId,
    actorId: row.actorId,
    action: row.action,
    before: redactHiddenFolder(row.before, visibleFolders),
    after: redactHiddenFolder(row.after, visibleFolders),
    at: row.at.toISOString(),
    namesById: buildNamesById(row, visibleFolders),
  }));
}
