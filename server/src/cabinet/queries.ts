import { type Cabinet, DEFAULT_FOLDER_NAMES, type Drawer, type Folder } from '@drawerful/contract';
import { and, eq } from 'drizzle-orm';
import type { Actor } from '../access/actor';
import { buildDrawerVisibility, buildFolderVisibility } from '../access/visibility';
import { memoizePreparedQuery } from '../db/queryCache';
import type { Database, QueryExecutor } from '../db/types';
import { countVisibleDocuments } from '../documents/counts';
import { countReviewItems } from '../review/queries';
import { type DrawerRow, drawers, type FolderRow, folders } from './tables';

const nameCollator = new Intl.Collator('en', { numeric: true });

const getDrawersQuery = memoizePreparedQuery((executor, actor: Actor) =>
  executor
    .select()
    .from(drawers)
    .where(buildDrawerVisibility(actor))
    .orderBy(drawers.sortOrder, drawers.id),
);

const getFoldersQuery = memoizePreparedQuery(
  (executor, actor: Actor, drawerId: string | undefined) => {
    const drawerFilter = drawerId === undefined ? undefined : eq(folders.drawerId, drawerId);
    return executor
      .select()
      .from(folders)
      .where(and(drawerFilter, buildFolderVisibility(actor)));
  },
);

function getFolderRank({ defaultName }: FolderRow): number {
  return defaultName ? DEFAULT_FOLDER_NAMES.indexOf(defaultName) : DEFAULT_FOLDER_NAMES.length;
}

/** Orders default folders as `DEFAULT_FOLDER_NAMES` does, then custom folders by name. */
function compareFolders(left: FolderRow, right: FolderRow): number {
  return (
    getFolderRank(left) - getFolderRank(right) ||
    nameCollator.compare(left.name, right.name) ||
    left.id.localeCompare(right.id)
  );
}

export function serializeFolder(row: FolderRow, documentCount = 0): Folder {
  const { deletedAt, ...folder } = row;
  return { ...folder, isDefault: row.defaultName !== null, documentCount };
}

/** `visibleFolders` may include folders of other drawers, which are not counted. */
export function serializeDrawer(row: DrawerRow, visibleFolders: Folder[]): Drawer {
  const { deletedAt, ...drawer } = row;
  const documentCount = visibleFolders
    .filter((folder) => folder.drawerId === row.id)
    .reduce((total, folder) => total + folder.documentCount, 0);
  return { ...drawer, documentCount };
}

export function listVisibleDrawerRows(executor: QueryExecutor, actor: Actor): Promise<DrawerRow[]> {
  return getDrawersQuery(executor, actor).execute();
}

/** Lists the visible folders of one drawer, or of all drawers, in display order. */
export async function listVisibleFolderRows(
  executor: QueryExecutor,
  actor: Actor,
  drawerId?: string,
): Promise<FolderRow[]> {
  const rows = await getFoldersQuery(executor, actor, drawerId).execute();
  return rows.sort(compareFolders);
}

/** As `listVisibleFolderRows`, with the number of documents that `actor` may see in each. */
export async function listVisibleFolders(
  executor: QueryExecutor,
  actor: Actor,
  drawerId?: string,
): Promise<Folder[]> {
  const rows = await listVisibleFolderRows(executor, actor, drawerId);
  const counts = await countVisibleDocuments(executor, actor);
  return rows.map((row) => serializeFolder(row, counts.get(row.id)));
}

export async function getCabinet(database: Database, actor: Actor, now: Date): Promise<Cabinet> {
  // The slowest query starts first.
  const [reviewCount, drawerRows, folderRows, counts] = await Promise.all([
    countReviewItems(database, actor, now),
    listVisibleDrawerRows(database, actor),
    listVisibleFolderRows(database, actor),
    countVisibleDocuments(database, actor),
  ]);
  const visibleFolders = folderRows.map((row) => serializeFolder(row, counts.get(row.id)));
  return {
    drawers: drawerRows.map((row) => serializeDrawer(row, visibleFolders)),
    folders: visibleFolders,
    basketCount: counts.get(null) ?? 0,
    reviewCount,
  };
}
