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

export function keepFirstPage<Page>({ pages, pageParams }: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

export function filterPages<Item>(
  data: InfiniteData<ListResponse<Item>>,
  predicate: (item: Item) => boolean,
): InfiniteData<ListResponse<Item>> {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.filter(predicate) }));
  return { ...data, pages };
}
