import { SENSITIVE_FOLDER_NAMES, type Cabinet } from '@drawerful/contract';
import type { Destination } from '../../services/import/importPlan';
import { findByName } from '../../services/import/pathRules';

export interface DestinationDescription {
  label: string;
  /** Null for the Filing Basket and for a folder that is no longer visible. */
  names: { drawerName: string; folderName: string } | null;
  creationLabel: 'New drawer' | 'New folder' | null;
  /** True if the folder makes its papers sensitive, whatever the plan says. */
  isSensitiveFolder: boolean;
}

export function describeDestination(
  destination: Destination,
  cabinet: Cabinet,
): DestinationDescription {
  if (destination.type === 'new') {
    const { folderName } = destination;
    const drawer = findByName(cabinet.drawers, destination.drawerName);
    const drawerName = drawer?.name ?? destination.drawerName;
    const isSensitiveDefault = SENSITIVE_FOLDER_NAMES.some(
      (name) => name.toLowerCase() === folderName.toLowerCase(),
    );
    return {
      label: `${drawerName} › ${folderName}`,
      names: { drawerName, folderName },
      creationLabel: drawer ? 'New folder' : 'New drawer',
      isSensitiveFolder: !drawer && isSensitiveDefault,
    };
  }

  const folder = cabinet.folders.find(({ id }) => id === destination.folderId);
  const drawer = cabinet.drawers.find(({ id }) => id === folder?.drawerId);
  if (!folder || !drawer) {
    const label = destination.folderId === null ? 'Filing Basket' : 'Folder no longer available';
    return { label, names: null, creationLabel: null, isSensitiveFolder: false };
  }
  return {
    label: `${drawer.name} › ${folder.name}`,
    names: { drawerName: drawer.name, folderName: folder.name },
    creationLabel: null,
    isSensitiveFolder: folder.sensitive,
  };
}
