import type { ListResponse } from '@drawerful/contract';
import type { InfiniteData } from '@tanstack/react-query';

/** `useInfiniteQuery` options for an endpoint that answers `{ items, nextCursor }`. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }): string | null => lastPage.nextCursor,
};

export function flattenPages<Item>({ pages }: InfiniteData<ListResponse<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}
