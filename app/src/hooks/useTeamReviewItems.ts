import type { ReviewItem } from '@drawerful/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination, flattenPages } from './pagination';
import { queryKeys } from './queryKeys';

/** Returns the open items of `assigneeId`, or of every member. For owners only. */
export function useTeamReviewItems(assigneeId?: string): UseInfiniteQueryResult<ReviewItem[]> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...queryKeys.reviewLists, 'team', assigneeId],
    queryFn: ({ pageParam: cursor, signal }) =>
      api.review.listTeamReviewItems({ assigneeId, cursor }, signal),
    select: flattenPages<ReviewItem>,
  });
}
