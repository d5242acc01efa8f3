import type { Cabinet } from '@drawerful/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { hashKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import { queryKeys } from '../hooks/queryKeys';
import { keepFirstPage } from '../hooks/pagination';
import type { RecordCache } from '../services/recordCache';

export const MAX_PERSISTED_FOLDER_COUNT = 20;
const WRITE_THROTTLE_MS = 250;

type DehydratedQuery = DehydratedState['queries'][number];

/**
 * Returns the cabinet, the recent searches, and the first page of both baskets and of the most
 * recently loaded folders that the cabinet still lists.
 */
export function selectPersistedQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const queriesByHash = new Map(queries.map((query) => [query.queryHash, query]));
  const findQueries = (keys: (readonly unknown[])[]): DehydratedQuery[] =>
    keys.flatMap((key) => queriesByHash.get(hashKey(key)) ?? []);

  const cabinet = queriesByHash.get(hashKey(queryKeys.cabinet))?.state.data as Cabinet | undefined;
  const folderKeys = cabinet?.folders.map(({ id }) => queryKeys.documentList(id, 'all')) ?? [];
  const folderLists = findQueries(folderKeys)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_PERSISTED_FOLDER_COUNT);
  const baskets = findQueries([queryKeys.documentList(null, 'all'), queryKeys.reviewBasket]);
  const lists = [...baskets, ...folderLists];

  return [
    ...findQueries([queryKeys.cabinet, queryKeys.recentSearches]),
    ...lists.map(truncateList),
  ].map(resetFetchState);
}

function truncateList(query: DehydratedQuery): DehydratedQuery {
  const data = keepFirstPage(query.state.data as InfiniteData<unknown>);
  return { ...query, state: { ...query.state, data } };
}

/** Marks `query` for a refetch after the restore, and drops its error, which is not serializable. */
function resetFetchState(query: DehydratedQuery): DehydratedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Aborting `signal` discards a pending read or throttled write, so neither outlives the session. */
export function createQueryPersister(recordCache: RecordCache, signal: AbortSignal): Persister {
  return createAsyncStoragePersister({
    key: 'queries',
    throttleTime: WRITE_THROTTLE_MS,
    storage: {
      async getItem(key) {
        const value = await recordCache.readValue<string>(key);
        return signal.aborted ? null : value;
      },
      async setItem(key, value) {
        if (!signal.aborted) await recordCache.writeValue(key, value);
      },
      removeItem: (key) => recordCache.writeValue(key, null),
    },
    serialize({ clientState, ...metadata }) {
      const queries = selectPersistedQueries(clientState.queries);
      return JSON.stringify({ ...metadata, clientState: { queries, mutations: [] } });
    },
  });
}
