import { MAX_LIST_LIMIT, type ListResponse, type ReviewItem } from '@drawerful/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { cursorPagination } from './pagination';
import { queryKeys } from './queryKeys';

/** Lists the member's open items that count today, earliest date first. */
export function useReviewItems(): UseInfiniteQueryResult<InfiniteData<ListResponse<ReviewItem>>> {
  const api = useApi();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: queryKeys.reviewBasket,
    queryFn: ({ pageParam: cursor, signal }) =>
      api.review.listReviewItems({ cursor, limit: MAX_LIST_LIMIT }, signal),
  });
}
