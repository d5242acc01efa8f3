import { normalizeText, type Cabinet, type Folder } from '@drawerful/contract';

export interface FolderMatch extends Folder {
  /** Null if the cabinet has one drawer. */
  drawerName: string | null;
}

function toComparableText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.-]/g, '')
    .toLowerCase();
}

/** Returns the index of the strictest rule that `folder` satisfies, or -1. */
function getMatchRank(folder: FolderMatch, query: string): number {
  const name = toComparableText(folder.name);
  const path = `${toComparableText(folder.drawerName ?? '')} ${name}`;
  return [
    name === query,
    name.startsWith(query),
    name.includes(` ${query}`),
    query.split(/[ /]/).every((word) => path.includes(word)),
  ].indexOf(true);
}

/** Returns the folders that match `queryText`, best first, ignoring case, accents and hyphens. */
export function findFolderMatches(
  { drawers, folders }: Pick<Cabinet, 'drawers' | 'folders'>,
  queryText: string,
): FolderMatch[] {
  const query = toComparableText(queryText);
  return drawers
    .flatMap((drawer) =>
      folders
        .filter(({ drawerId }) => drawerId === drawer.id)
        .map((folder) => ({ ...folder, drawerName: drawers.length > 1 ? drawer.name : null })),
    )
    .map((folder) => ({ folder, rank: getMatchRank(folder, query) }))
    .filter(({ rank }) => rank >= 0)
    .sort((left, right) => left.rank - right.rank)
    .map(({ folder }) => folder);
}
