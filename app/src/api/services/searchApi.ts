import type { ListResponse, SearchEntry, SearchResponse } from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

type SearchQuery = RequestQuery<'searchDocuments'>;

export interface SearchApi {
  searchDocuments(query: SearchQuery, signal?: AbortSignal): Promise<SearchResponse>;
  listRecentSearches(signal?: AbortSignal): Promise<ListResponse<SearchEntry>>;
  addRecentSearch(query: string): Promise<void>;
  clearRecentSearches(): Promise<void>;
}

export function createSearchApi(client: ApiClient): SearchApi {
  return {
    searchDocuments: (query, signal) => client.request('searchDocuments', { query, signal }),
    listRecentSearches: (signal) => client.request('listRecentSearches', { signal }),
    addRecentSearch: (query) => client.request('addRecentSearch', { body: { query } }),
    clearRecentSearches: () => client.request('clearRecentSearches'),
  };
}
