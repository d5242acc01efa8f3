import type { ActivityQuery, AuditEvent } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

export type ActivityFilter = Pick<ActivityQuery, 'actorId' | 'actions' | 'from' | 'to'>;

export function useActivity(filter: ActivityFilter): UseInfiniteQueryResult<AuditEvent[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.activity(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.history.listActivity({ ...filter, actions: filter.actions?.join(','), cursor }, signal),
    select: flattenPages<AuditEvent>,
  });
}
