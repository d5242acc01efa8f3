import { DEFAULT_LIST_LIMIT, MAX_LIST_LIMIT } from '@drawerful/contract';
import type { DocumentSummary, DocumentTypeFilter } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';
import { READING_POLL_INTERVAL_MS } from './useReadingPoll';

/** Lists a folder's documents, or the Filing Basket's when `folderId` is null. */
export function useDocumentList(
  folderId: string | null,
  type: DocumentTypeFilter = 'all',
): UseInfiniteQueryResult<DocumentSummary[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.documentList(folderId, type),
    queryFn: ({ pageParam: cursor, signal }) => {
      // A small first page renders sooner; large later pages keep ahead of fast scrolling.
      const limit = cursor === undefined ? DEFAULT_LIST_LIMIT : MAX_LIST_LIMIT;
      return api.documents.listDocuments(folderId, { type, cursor, limit }, signal);
    },
    select: flattenPages<DocumentSummary>,
    refetchInterval: ({ state }) => {
      const hasUnreadEntry = state.data?.pages.some(({ items }) =>
        items.some((document) => document.holdReason === 'unread'),
      );
      return hasUnreadEntry && state.status === 'success' ? READING_POLL_INTERVAL_MS : false;
    },
  });
}
