import type { AuditEvent } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

export function useDocumentHistory(documentId: string): UseInfiniteQueryResult<AuditEvent[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.history(documentId),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.history.listDocumentHistory(documentId, { cursor }, signal),
    select: flattenPages<AuditEvent>,
  });
}
