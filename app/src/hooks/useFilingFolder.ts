import type { Folder } from '@drawerful/contract';
import { useCabinet } from './useCabinet';

/** Returns a visible folder with a `label` that names its drawer if the cabinet has several. */
export function useFilingFolder(folderId: string | null): (Folder & { label: string }) | null {
  const { data: cabinet } = useCabinet();
  const folder = cabinet?.folders.find(({ id }) => id === folderId);
  const drawer = cabinet?.drawers.find(({ id }) => id === folder?.drawerId);
  if (!cabinet || !folder || !drawer) return null;
  return {
    ...folder,
    label: cabinet.drawers.length > 1 ? `${drawer.name} / ${folder.name}` : folder.name,
  };
}
