import type { DocumentSummary, ListResponse } from '@drawerful/contract';
import type { InfiniteData } from '@tanstack/react-query';

type VersionedItem = Pick<DocumentSummary, 'id' | 'updatedAt'>;
type Cursor = string | undefined;
export type ListPages<Item> = InfiniteData<ListResponse<Item>, Cursor>;

/** Puts `page` at `pageIndex`, and removes its items from the other pages. */
function replacePage<Item extends VersionedItem>(
  { pages, pageParams }: ListPages<Item>,
  pageIndex: number,
  page: ListResponse<Item>,
): ListPages<Item> {
  const ids = new Set(page.items.map(({ id }) => id));
  return {
    pageParams,
    pages: pages.map((cachedPage, index) =>
      index === pageIndex
        ? page
        : { ...cachedPage, items: cachedPage.items.filter(({ id }) => !ids.has(id)) },
    ),
  };
}

/**
 * Reloads one page of a keyset list, in at most two requests. The page grows or shrinks to meet the
 * later pages. If it cannot reach them, they are dropped, so the list never has a gap.
 */
export async function refreshPage<Item extends VersionedItem>(
  data: ListPages<Item>,
  pageIndex: number,
  fetchPage: (cursor: Cursor) => Promise<ListResponse<Item>>,
): Promise<ListPages<Item>> {
  const nextPageIndex = pageIndex + 1;
  const nextCursor = data.pageParams[nextPageIndex] ?? null;
  const laterItems = data.pages.slice(nextPageIndex).flatMap(({ items }) => items);
  const laterVersions = new Map(laterItems.map(({ id, updatedAt }) => [id, updatedAt]));
  // An edited item may have a new sort position, so only an unchanged one marks the boundary.
  const isOnLaterPage = ({ id, updatedAt }: Item): boolean => laterVersions.get(id) === updatedAt;

  let page = await fetchPage(data.pageParams[pageIndex]);
  if (nextCursor === null || page.nextCursor === nextCursor) {
    return replacePage(data, pageIndex, page);
  }

  if (page.nextCursor !== null && !page.items.some(isOnLaterPage)) {
    const overflow = await fetchPage(page.nextCursor);
    page = { items: [...page.items, ...overflow.items], nextCursor: overflow.nextCursor };
  }
  const boundaryIndex = page.items.findIndex(isOnLaterPage);
  if (boundaryIndex !== -1) {
    return replacePage(data, pageIndex, { items: page.items.slice(0, boundaryIndex), nextCursor });
  }

  const truncatedData = {
    pages: data.pages.slice(0, nextPageIndex),
    pageParams: data.pageParams.slice(0, nextPageIndex),
  };
  return replacePage(truncatedData, pageIndex, page);
}
