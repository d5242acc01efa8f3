import { DEFAULT_DOCUMENT_SORT, DEFAULT_LIST_LIMIT, MAX_LIST_LIMIT } from '@drawerful/contract';
import type { DocumentSort, DocumentSummary, DocumentTypeFilter } from '@drawerful/contract';
import {
  matchQuery,
  useInfiniteQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useDeferredValue } from 'react';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';
import { READING_POLL_INTERVAL_MS } from './useReadingPoll';

/** Lists a folder's documents, or the Filing Basket's when `folderId` is null. */
export function useDocumentList(
  folderId: string | null,
  type: DocumentTypeFilter = 'all',
  { sort, order }: DocumentSort = DEFAULT_DOCUMENT_SORT,
): UseInfiniteQueryResult<DocumentSummary[]> {
  const api = useApi();
  const listKey = queryKeys.documentList(folderId, type);
  const isDefaultSort =
    sort === DEFAULT_DOCUMENT_SORT.sort && order === DEFAULT_DOCUMENT_SORT.order;
  const queryKey = isDefaultSort ? listKey : [...listKey, sort, order];
  const isCached = useQueryClient().getQueryData(queryKey) !== undefined;
  // Subscribing sends the refetch, which would delay the first frame of the cached rows.
  const isSubscribed = useDeferredValue(true, !isCached);
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey,
    subscribed: isSubscribed,
    queryFn: ({ pageParam: cursor, signal }) => {
      // A small first page renders sooner; large later pages keep ahead of fast scrolling.
      const limit = cursor === undefined ? DEFAULT_LIST_LIMIT : MAX_LIST_LIMIT;
      return api.documents.listDocuments(folderId, { type, sort, order, cursor, limit }, signal);
    },
    // Keeps the rows and their headings on screen while the same list loads in another order.
    placeholderData: (previousData, previousQuery) =>
      previousQuery && matchQuery({ queryKey: listKey }, previousQuery) ? previousData : undefined,
    // The lazy list may first read `data` after it has arrived, which property tracking would miss.
    notifyOnChangeProps: 'all',
    select: flattenPages<DocumentSummary>,
    refetchInterval: ({ state }) => {
      // A refetch reloads every page, so a longer list is left to `useLiveChanges`.
      if (state.status !== 'success' || state.data?.pages.length !== 1) return false;
      const hasUnreadEntry = flattenPages(state.data).some(
        ({ holdReason }) => holdReason === 'unread',
      );
      return hasUnreadEntry ? READING_POLL_INTERVAL_MS : false;
    },
  });
}
