import { buildDirectoryName, buildFileName } from '@drawerful/contract';
import type { Container, LocatedDocument } from './queries';

export const INDEX_FILE_NAME = 'index.csv';
export const HISTORY_FILE_NAME = 'history.csv';
export const PROBLEMS_FILE_NAME = 'PROBLEMS.csv';
export const BASKET_NAME = 'Filing Basket';

const RESERVED_PATHS = [INDEX_FILE_NAME, HISTORY_FILE_NAME, PROBLEMS_FILE_NAME, BASKET_NAME];
const PDF_EXTENSION = '.pdf';

type Location = Pick<LocatedDocument, 'drawer' | 'folder'>;

export interface PathAllocator {
  /** Returns an unused "Drawer/Folder/Name.pdf". A repeated name gets " (2)", " (3)" and so on. */
  allocatePath(location: Location, documentName: string): string;
}

/** Windows and macOS ignore letter case in names, and macOS also ignores Unicode normalization. */
function getComparisonKey(path: string): string {
  return path.toLowerCase().toUpperCase().normalize('NFD');
}

export function createPathAllocator(): PathAllocator {
  /** For each allocated path, the highest copy number that has been tried. */
  const copyNumbersByKey = new Map(RESERVED_PATHS.map((path) => [getComparisonKey(path), 1]));
  const directoryPathsById = new Map<string, string>();

  function reservePath(stem: string, extension = ''): string {
    let path = stem + extension;
    const requestedKey = getComparisonKey(path);
    let copyNumber = copyNumbersByKey.get(requestedKey) ?? 1;
    while (copyNumbersByKey.has(getComparisonKey(path))) {
      copyNumber += 1;
      path = `${stem} (${copyNumber})${extension}`;
    }
    copyNumbersByKey.set(getComparisonKey(path), 1);
    copyNumbersByKey.set(requestedKey, copyNumber);
    return path;
  }

  function getDirectoryPath({ id, name }: Container, prefix = ''): string {
    const path = directoryPathsById.get(id) ?? reservePath(prefix + buildDirectoryName(name));
    directoryPathsById.set(id, path);
    return path;
  }

  return {
    allocatePath({ drawer, folder }, documentName) {
      const directoryPath =
        drawer && folder ? getDirectoryPath(folder, `${getDirectoryPath(drawer)}/`) : BASKET_NAME;
      const baseName = buildFileName(documentName, 'pdf').slice(0, -PDF_EXTENSION.length);
      return reservePath(`${directoryPath}/${baseName}`, PDF_EXTENSION);
    },
  };
}
