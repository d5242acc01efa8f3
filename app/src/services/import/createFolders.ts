import type { Cabinet } from '@drawerful/contract';
import type { CabinetApi } from '../../api/services/cabinetApi';
import { findFolder } from './destinations';
import { listIncludedFiles, type ImportGroup } from './importPlan';
import { findByName } from './pathRules';

/** Creates the missing drawers and folders, so a repeat is safe. Returns folder ids by group path. */
export async function createFolders(
  api: CabinetApi,
  groups: ImportGroup[],
): Promise<Map<string, string | null>> {
  const folderIdsByPath = new Map<string, string | null>();
  let cabinet: Cabinet | undefined;

  const includedGroups = groups.filter((group) => listIncludedFiles(group).length > 0);
  for (const { path, destination, sensitive } of includedGroups) {
    if (destination.type === 'existing') {
      folderIdsByPath.set(path, destination.folderId);
      continue;
    }
    const { drawerName, folderName } = destination;
    cabinet ??= await api.getCabinet();
    let drawer = findByName(cabinet.drawers, drawerName);
    if (!drawer) {
      drawer = await api.createDrawer(drawerName);
      // A new drawer comes with the default folders.
      cabinet = await api.getCabinet();
    }
    let folder = findFolder(cabinet, drawerName, folderName);
    if (!folder) {
      folder = await api.createFolder(drawer.id, { name: folderName, sensitive });
      cabinet.folders.push(folder);
    }
    folderIdsByPath.set(path, folder.id);
  }
  return folderIdsByPath;
}
