import type { Folder, SearchHit, SearchQuery, SearchResponse } from '@drawerful/contract';
import { hashKey, keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

export type SearchFilter = Partial<Pick<SearchQuery, 'folderId' | 'type' | 'from' | 'to'>>;

interface SearchResults {
  /** Identifies the search behind these results: the previous one while a new one is loading. */
  searchKey: string;
  folders: Folder[];
  documents: SearchHit[];
}

function selectResults(data: InfiniteData<SearchResponse & { searchKey: string }>): SearchResults {
  const { searchKey = '', folders = [] } = data.pages[0] ?? {};
  return { searchKey, folders, documents: flattenPages(data) };
}

/** Searches for `query`. The previous results stay in place until the new ones arrive. */
export function useSearchResults(
  query: string,
  filter: SearchFilter,
): UseInfiniteQueryResult<SearchResults> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.search(query), filter],
    async queryFn({ pageParam: cursor, queryKey, signal }) {
      const response = await api.search.searchDocuments({ ...filter, q: query, cursor }, signal);
      return { ...response, searchKey: hashKey(queryKey) };
    },
    select: selectResults,
    placeholderData: keepPreviousData,
  });
}
