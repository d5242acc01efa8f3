import type { Cabinet, DocumentSummary, LockableType } from '@drawerful/contract';

export interface LockableItem {
  type: LockableType;
  id: string;
  name: string;
  lockedTo: string[] | null;
  isInBasket?: boolean;
}

export function toLockableDocument({
  id,
  name,
  lockedTo,
  folderId,
}: DocumentSummary): LockableItem {
  return { type: 'document', id, name, lockedTo, isInBasket: folderId === null };
}

/** Returns the innermost container whose lock applies to the documents in `folderId`, if any. */
export function findLockedContainer(
  cabinet: Cabinet | undefined,
  folderId: string | null,
): 'folder' | 'drawer' | undefined {
  const folder = cabinet?.folders.find(({ id }) => id === folderId);
  if (folder?.lockedTo) return 'folder';
  const drawer = cabinet?.drawers.find(({ id }) => id === folder?.drawerId);
  return drawer?.lockedTo ? 'drawer' : undefined;
}
