import { LRUCache } from 'lru-cache';
import type { FolderRow } from '../cabinet/tables';
import { buildNameTerms, satisfiesCondition, type TermCondition } from './nameTerms';

const MAX_CACHED_TERM_COUNT = 100_000;

const termsByName = new LRUCache<string, Set<string>>({
  maxSize: MAX_CACHED_TERM_COUNT,
  // A size must be positive, and a name such as "---" has no terms.
  sizeCalculation: (terms) => terms.size + 1,
  memoMethod: buildNameTerms,
});

/** Returns the folders whose name satisfies every condition. Folders are few and need no index. */
export function filterFolders(folders: FolderRow[], conditions: TermCondition[]): FolderRow[] {
  return folders.filter((folder) => {
    const terms = termsByName.memo(folder.name);
    return conditions.every((condition) => satisfiesCondition(terms, condition));
  });
}
