import { and, eq, inArray } from 'drizzle-orm';
import { type DrawerRow, drawers, type FolderRow, folders } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import { ApiError } from '../http/apiError';
import type { Actor } from './actor';
import {
  buildDocumentVisibility,
  buildDrawerVisibility,
  buildFolderVisibility,
} from './visibility';

interface LoadOptions {
  /** Locks the row against other writers until the transaction ends. */
  forUpdate?: boolean;
}

interface LoadFolderOptions extends LoadOptions {
  /** Blocks changes to the folder, but not other `forShare` readers, until the transaction ends. */
  forShare?: boolean;
}

/** Unlike FOR UPDATE, this lock strength does not block other transactions' foreign key checks. */
const WRITE_LOCK = 'no key update';

/** Hidden, deleted, foreign and unknown ids all produce this one error. */
function requireRow<Row>([row]: Row[]): Row {
  if (!row) throw new ApiError('forbidden');
  return row;
}

export async function loadVisibleDrawer(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
): Promise<DrawerRow> {
  return requireRow(
    await executor
      .select()
      .from(drawers)
      .where(and(eq(drawers.id, id), buildDrawerVisibility(actor))),
  );
}

export async function loadVisibleFolder(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
  { forUpdate = false, forShare = false }: LoadFolderOptions = {},
): Promise<FolderRow> {
  const query = executor
    .select()
    .from(folders)
    .where(and(eq(folders.id, id), buildFolderVisibility(actor)));
  if (forUpdate) return requireRow(await query.for(WRITE_LOCK));
  if (forShare) return requireRow(await query.for('share'));
  return requireRow(await query);
}

export async function loadVisibleDocument(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
  { forUpdate = false }: LoadOptions = {},
): Promise<DocumentRow> {
  const query = executor
    .select()
    .from(documents)
    .where(and(eq(documents.id, id), buildDocumentVisibility(actor)));
  return requireRow(await (forUpdate ? query.for(WRITE_LOCK) : query));
}

/** Returns the document, or undefined where `loadVisibleDocument` would throw. */
export async function findVisibleDocument(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
): Promise<DocumentRow | undefined> {
  const [document] = await executor
    .select()
    .from(documents)
    .where(and(eq(documents.id, id), buildDocumentVisibility(actor)));
  return document;
}

/** Returns the folders among `ids` that `actor` may see, by id. */
export async function findVisibleFolders(
  executor: QueryExecutor,
  actor: Actor,
  ids: string[],
): Promise<Map<string, FolderRow>> {
  if (ids.length === 0) return new Map();
  const rows = await executor
    .select()
    .from(folders)
    .where(and(inArray(folders.id, [...new Set(ids)]), buildFolderVisibility(actor)));
  return new Map(rows.map((folder) => [folder.id, folder]));
}
