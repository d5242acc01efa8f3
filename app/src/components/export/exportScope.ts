import type { Cabinet, ExportFilter } from '@drawerful/contract';
import { getFolderAppearance } from '../../constants/folderAppearance';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { getLocationName } from '../search/locationNames';

/** `{}` is the whole cabinet. */
export type ExportScope = Pick<ExportFilter, 'drawerId' | 'folderId'>;

interface ScopeAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function getScopeAppearance(
  cabinet: Cabinet | undefined,
  { drawerId, folderId }: ExportScope,
): ScopeAppearance {
  if (folderId) {
    const folder = cabinet?.folders.find(({ id }) => id === folderId);
    const label = getLocationName(cabinet, folderId) ?? 'One folder';
    return folder
      ? { label, ...getFolderAppearance(folder) }
      : { label, icon: 'folder', tone: 'neutral' };
  }
  if (drawerId) {
    const drawer = cabinet?.drawers.find(({ id }) => id === drawerId);
    return {
      label: drawer ? `All of ${drawer.name}` : 'One drawer',
      icon: 'archive',
      tone: 'info',
    };
  }
  return { label: 'Whole cabinet', icon: 'file-cabinet', tone: 'primary' };
}
