import { HIDDEN_FOLDER_ID } from '@drawerful/contract';
import { and, inArray } from 'drizzle-orm';
import { type Actor, isOwner } from '../access/actor';
import { buildDrawerVisibility, buildFolderVisibility } from '../access/visibility';
import { accounts } from '../accounts/tables';
import { drawers, folders } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import type { AuditEventRow, ChangedFields } from './tables';

/** The fields of `before` and `after` that hold one or several folder or drawer ids. */
const CONTAINER_FIELD_NAMES = ['folderId', 'allowedFolderIds', 'allowedDrawerIds'];
/** The fields of `before` and `after` that hold one or several account ids. */
const ACCOUNT_FIELD_NAMES = ['lockedTo', 'assigneeId', 'passToId'];

function listFieldIds({ before, after }: AuditEventRow, fieldName: string): string[] {
  return [before?.[fieldName], after?.[fieldName]].flat().filter((id) => typeof id === 'string');
}

function listContainerIds(row: AuditEventRow): string[] {
  return CONTAINER_FIELD_NAMES.flatMap((fieldName) => listFieldIds(row, fieldName));
}

function listAccountIds(row: AuditEventRow): string[] {
  const accountIds = ACCOUNT_FIELD_NAMES.flatMap((fieldName) => listFieldIds(row, fieldName));
  if (row.actorId !== null) accountIds.push(row.actorId);
  if (row.subjectType === 'member') accountIds.push(row.subjectId);
  return accountIds;
}

/** Lists the ids of the people, folders and drawers that `row` refers to. */
export function listReferencedIds(row: AuditEventRow): string[] {
  return [...listAccountIds(row), ...listContainerIds(row)];
}

/** Returns the current names of the referenced ids, except those hidden from `actor`. */
export async function findReferencedNames(
  executor: QueryExecutor,
  actor: Actor,
  rows: AuditEventRow[],
): Promise<Map<string, string>> {
  const accountIds = [...new Set(rows.flatMap(listAccountIds))];
  const containerIds = [...new Set(rows.flatMap(listContainerIds))];
  const options = { includeDeleted: isOwner(actor) };
  const folderNames = executor
    .select({ id: folders.id, name: folders.name })
    .from(folders)
    .where(and(inArray(folders.id, containerIds), buildFolderVisibility(actor, options)));
  const drawerNames = executor
    .select({ id: drawers.id, name: drawers.name })
    .from(drawers)
    .where(and(inArray(drawers.id, containerIds), buildDrawerVisibility(actor, options)));
  const namedRows = await executor
    .select({ id: accounts.id, name: accounts.displayName })
    .from(accounts)
    .where(inArray(accounts.id, accountIds))
    .unionAll(folderNames)
    .unionAll(drawerNames);
  return new Map(namedRows.map(({ id, name }) => [id, name]));
}

/** Replaces each folder or drawer id in `fields` that has no entry in `visibleNames`. */
export function redactHiddenContainers(
  fields: ChangedFields | null,
  visibleNames: Map<string, string>,
): ChangedFields | null {
  if (fields === null) return null;
  const redactId = (id: string): string => (visibleNames.has(id) ? id : HIDDEN_FOLDER_ID);
  const redactedFields = { ...fields };
  for (const fieldName of CONTAINER_FIELD_NAMES) {
    const value = fields[fieldName];
    if (typeof value === 'string') redactedFields[fieldName] = redactId(value);
    if (Array.isArray(value)) redactedFields[fieldName] = [...new Set(value.map(redactId))];
  }
  return redactedFields;
}
