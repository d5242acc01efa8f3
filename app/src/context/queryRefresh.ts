import type { DocumentDetail, DocumentSummary, ListResponse } from '@drawerful/contract';
import type { Query, QueryClient, QueryFunction, QueryKey } from '@tanstack/react-query';
import type { DocumentsApi } from '../api/services/documentsApi';
import { queryKeys } from '../hooks/queryKeys';
import { refreshPage, type ListPages } from './refreshPage';

type PageQueryFunction = QueryFunction<ListResponse<DocumentSummary>>;

const REFETCHED_QUERY_KEYS = [
  queryKeys.cabinet,
  queryKeys.recentDocuments,
  queryKeys.review,
  queryKeys.trash,
];

/**
 * Replaces the data of each mounted, idle query under `queryKey` with the result of `loadData`.
 * A failed load keeps the cached data; the API client reports a 401 or 403 by itself.
 */
async function replaceQueryData<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  loadData: (cachedData: Data, query: Query) => Promise<Data>,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({
    queryKey,
    type: 'active',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.data !== undefined,
  });
  await Promise.allSettled(
    queries.map(async (query) => {
      const initialState = query.state;
      const data = await loadData(initialState.data as Data, query);
      // A save or fetch that happened meanwhile has newer data.
      if (query.state === initialState) queryClient.setQueryData(query.queryKey, data);
    }),
  );
}

/** Reloads the documents that a viewer shows, without writing a "view" event. */
export function refreshOpenDocuments(queryClient: QueryClient, api: DocumentsApi): Promise<void> {
  return replaceQueryData<DocumentDetail>(queryClient, queryKeys.documents, ({ id }) =>
    api.getDocumentMetadata(id),
  );
}

/** Reloads each mounted list's first page, and one later page that rotates with `pollIndex`. */
function refreshDocumentLists(
  client: QueryClient,
  pollIndex: number,
  signal: AbortSignal,
): Promise<void> {
  return replaceQueryData<ListPages<DocumentSummary>>(
    client,
    queryKeys.documentLists,
    async (cachedData, { options, queryKey, meta }) => {
      const queryFn = options.queryFn as PageQueryFunction;
      const fetchPage = async (pageParam?: string): Promise<ListResponse<DocumentSummary>> =>
        queryFn({ client, queryKey, meta, pageParam, signal });

      const data = await refreshPage(cachedData, 0, fetchPage);
      const laterPageCount = data.pages.length - 1;
      if (laterPageCount === 0) return data;
      return refreshPage(data, 1 + (pollIndex % laterPageCount), fetchPage);
    },
  );
}

function needsOneRequest({ state }: Query): boolean {
  const { pages = [] } = (state.data ?? {}) as Partial<ListPages<unknown>>;
  return state.data !== undefined && pages.length <= 1;
}

/** Runs one poll. Its request count does not grow with the number of loaded pages. */
export async function refreshMountedQueries(
  queryClient: QueryClient,
  api: DocumentsApi,
  pollIndex: number,
  signal: AbortSignal,
): Promise<void> {
  await Promise.all([
    refreshOpenDocuments(queryClient, api),
    refreshDocumentLists(queryClient, pollIndex, signal),
    ...REFETCHED_QUERY_KEYS.map((queryKey) =>
      queryClient.refetchQueries(
        { queryKey, type: 'active', predicate: needsOneRequest },
        { cancelRefetch: false },
      ),
    ),
  ]);
}
