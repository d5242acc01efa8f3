import { useState } from 'react';
import { useCabinet } from '../../hooks/useCabinet';
import { findFolderMatches, type FolderMatch } from './folderMatches';

export interface FolderTypeAhead {
  query: string;
  matches: FolderMatch[];
  /** Always one of `matches`, so a late suggestion cannot override the typed query. */
  selectedFolder: FolderMatch | undefined;
  /** Also selects the best match. */
  changeQuery(query: string): void;
  selectFolder(folderId: string): void;
  moveSelection(offset: 1 | -1): void;
}

export function useFolderTypeAhead(
  folderId: string | null,
  onChange: (folderId: string | null) => void,
): FolderTypeAhead {
  const { data: cabinet = { drawers: [], folders: [] } } = useCabinet();
  const [query, setQuery] = useState('');
  const matches = findFolderMatches(cabinet, query);
  const selectedIndex = matches.findIndex(({ id }) => id === folderId);

  return {
    query,
    matches,
    selectedFolder: matches[selectedIndex],
    selectFolder: onChange,
    changeQuery(nextQuery) {
      const [bestMatch] = nextQuery.trim() === '' ? [] : findFolderMatches(cabinet, nextQuery);
      setQuery(nextQuery);
      onChange(bestMatch?.id ?? null);
    },
    moveSelection(offset) {
      const folder = matches[selectedIndex + offset];
      if (folder) onChange(folder.id);
    },
  };
}
