import type { TrashItem } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

export function useTrash(): UseInfiniteQueryResult<TrashItem[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.trash,
    queryFn: ({ pageParam: cursor, signal }) => api.trash.listTrash({ cursor }, signal),
    select: flattenPages<TrashItem>,
  });
}
