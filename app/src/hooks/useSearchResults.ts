import type { DocumentSummary, Folder, SearchResponse } from '@drawerful/contract';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

interface SearchResults {
  /** The query that produced these results. It is the previous one while a new one is loading. */
  query: string;
  folders: Folder[];
  documents: DocumentSummary[];
}

function selectResults(data: InfiniteData<SearchResponse & { query: string }>): SearchResults {
  const { query = '', folders = [] } = data.pages[0] ?? {};
  return { query, folders, documents: flattenPages(data) };
}

/** Searches for `query`. The previous results stay in place until the new ones arrive. */
export function useSearchResults(query: string): UseInfiniteQueryResult<SearchResults> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.search(query),
    async queryFn({ pageParam: cursor, signal }) {
      const response = await api.search.searchDocuments({ q: query, cursor }, signal);
      return { ...response, query };
    },
    select: selectResults,
    placeholderData: keepPreviousData,
  });
}
