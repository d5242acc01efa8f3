import type { LockableType } from '@drawerful/contract';
import { type DrawerRow, drawers, type FolderRow, folders } from '../cabinet/tables';
import type { QueryExecutor } from '../db/types';
import { type DocumentRow, documents } from '../documents/tables';
import type { Actor } from './actor';
import { loadVisibleDocument, loadVisibleDrawer, loadVisibleFolder } from './loaders';

/** Identifies a drawer, a folder or a document. */
export interface ItemReference {
  type: LockableType;
  id: string;
}

export const LOCKABLE_TABLES = { drawer: drawers, folder: folders, document: documents };

const LOADERS = {
  drawer: loadVisibleDrawer,
  folder: loadVisibleFolder,
  document: loadVisibleDocument,
};

export function loadVisibleItem(
  executor: QueryExecutor,
  actor: Actor,
  { type, id }: ItemReference,
): Promise<DrawerRow | FolderRow | DocumentRow> {
  return LOADERS[type](executor, actor, id);
}
