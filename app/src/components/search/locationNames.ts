import type { Cabinet, Folder } from '@drawerful/contract';

/** Returns undefined in a cabinet with one drawer, where the drawer's name adds nothing. */
export function getDrawerName(cabinet: Cabinet | undefined, folder: Folder): string | undefined {
  if (!cabinet || cabinet.drawers.length === 1) return undefined;
  return cabinet.drawers.find(({ id }) => id === folder.drawerId)?.name;
}

/** Returns "Filing Basket", "AP" or "Main › AP"; undefined if `cabinet` lacks the folder. */
export function getLocationName(
  cabinet: Cabinet | undefined,
  folderId: string | null,
): string | undefined {
  if (folderId === null) return 'Filing Basket';
  const folder = cabinet?.folders.find(({ id }) => id === folderId);
  if (!folder) return undefined;
  const drawerName = getDrawerName(cabinet, folder);
  return drawerName ? `${drawerName} › ${folder.name}` : folder.name;
}
