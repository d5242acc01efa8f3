import type { Cabinet, Folder } from '@drawerful/contract';
import type { Destination, ImportPlan } from './importPlan';
import { findByName, joinLevels } from './pathRules';

export const BASKET_DESTINATION: Destination = { type: 'existing', folderId: null };

export interface PlanContext {
  cabinet: Cabinet;
  canCreateFolders: boolean;
}

export type Mapping = Pick<ImportPlan, 'location' | 'rootLevel'>;

export function findFolder(
  cabinet: Cabinet,
  drawerName: string,
  folderName: string,
): Folder | undefined {
  const drawer = findByName(cabinet.drawers, drawerName);
  const folders = cabinet.folders.filter(({ drawerId }) => drawerId === drawer?.id);
  return findByName(folders, folderName);
}

/** Returns the existing folder with these names, or a new one. */
export function resolveNames(
  cabinet: Cabinet,
  drawerName: string,
  folderName: string,
): Destination {
  const folder = findFolder(cabinet, drawerName, folderName);
  return folder
    ? { type: 'existing', folderId: folder.id }
    : { type: 'new', drawerName, folderName };
}

function splitPath(
  directoryNames: string[],
  { location, rootLevel }: Mapping,
  { drawers }: Cabinet,
): { drawerName: string; folderLevels: string[] } {
  if (rootLevel === 'folder') {
    const drawer = drawers.find(({ id }) => id === location.drawerId) ?? drawers[0];
    return { drawerName: drawer?.name ?? 'Main', folderLevels: directoryNames };
  }
  const levels = rootLevel === 'cabinet' ? directoryNames.slice(1) : directoryNames;
  return { drawerName: joinLevels(levels.slice(0, 1)), folderLevels: levels.slice(1) };
}

/** Returns the existing folder of the nearest enclosing directory, or of the directory itself. */
export function findNearestFolder(
  directoryNames: string[],
  mapping: Mapping,
  cabinet: Cabinet,
): Folder | undefined {
  const { drawerName, folderLevels } = splitPath(directoryNames, mapping, cabinet);
  for (let levelCount = folderLevels.length; levelCount > 0; levelCount--) {
    const folder = findFolder(cabinet, drawerName, joinLevels(folderLevels.slice(0, levelCount)));
    if (folder) return folder;
  }
  return undefined;
}

/** Returns a folder of any drawer that is named like a level of the path, the deepest first. */
function findSimilarFolder(directoryNames: string[], { folders }: Cabinet): Folder | undefined {
  return [...directoryNames]
    .reverse()
    .map((name) => findByName(folders, name))
    .find((folder) => folder !== undefined);
}

export function proposeDestination(
  directoryNames: string[],
  mapping: Mapping,
  { cabinet, canCreateFolders }: PlanContext,
): Destination {
  const { folderId } = mapping.location;
  if (folderId !== undefined) return { type: 'existing', folderId };

  const nearestFolder = findNearestFolder(directoryNames, mapping, cabinet);
  if (!canCreateFolders) {
    const folder = nearestFolder ?? findSimilarFolder(directoryNames, cabinet);
    return { type: 'existing', folderId: folder?.id ?? null };
  }
  // A new folder for a subdirectory would not have the lock.
  if (nearestFolder?.lockedTo) return { type: 'existing', folderId: nearestFolder.id };

  const { drawerName, folderLevels } = splitPath(directoryNames, mapping, cabinet);
  // The Filing Basket would not have the drawer's lock, so its own files get a folder in it.
  const isLockedDrawerDirectory =
    directoryNames.length > 0 &&
    folderLevels.length === 0 &&
    Boolean(findByName(cabinet.drawers, drawerName)?.lockedTo);
  const folderName = isLockedDrawerDirectory ? drawerName : joinLevels(folderLevels);
  if (drawerName === '' || folderName === '') return BASKET_DESTINATION;
  return resolveNames(cabinet, drawerName, folderName);
}
