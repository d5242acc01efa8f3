import { and, eq, inArray, sql } from 'drizzle-orm';
import { type DrawerRow, drawers, type FolderRow, folders } from '../cabinet/tables';
import { memoizePreparedQuery } from '../db/queryCache';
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

const getFolderQuery = memoizePreparedQuery(
  (executor, actor: Actor, options: LoadFolderOptions) => {
    const query = executor
      .select()
      .from(folders)
      .where(and(eq(folders.id, sql.placeholder('id')), buildFolderVisibility(actor)));
    if (options.forUpdate) return query.for(WRITE_LOCK);
    return options.forShare ? query.for('share') : query;
  },
);

const getDocumentQuery = memoizePreparedQuery((executor, actor: Actor, options: LoadOptions) => {
  const query = executor
    .select()
    .from(documents)
    .where(and(eq(documents.id, sql.placeholder('id')), buildDocumentVisibility(actor)));
  return options.forUpdate ? query.for(WRITE_LOCK) : query;
});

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
  options: LoadFolderOptions = {},
): Promise<FolderRow> {
  return requireRow(await getFolderQuery(executor, actor, options).execute({ id }));
}

export async function loadVisibleDocument(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
  options: LoadOptions = {},
): Promise<DocumentRow> {
  return requireRow(await getDocumentQuery(executor, actor, options).execute({ id }));
}

/** Returns the document, or undefined where `loadVisibleDocument` would throw. */
export async function findVisibleDocument(
  executor: QueryExecutor,
  actor: Actor,
  id: string,
): Promise<DocumentRow | undefined> {
  const [document] = await getDocumentQuery(executor, actor, {}).execute({ id });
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
