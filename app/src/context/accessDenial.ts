import type { Cabinet, DocumentSummary, Folder, ListResponse } from '@drawerful/contract';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import type { AccessDenial } from '../api/client';
import { filterPages } from '../hooks/pagination';
import { queryKeys } from '../hooks/queryKeys';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

/** The pages of a document list, or of a search, which also has folders. */
type DocumentPages = InfiniteData<ListResponse<DocumentSummary> & { folders?: Folder[] }>;

function omitFromFolders(folders: Folder[], itemId: string): Folder[] {
  return folders.filter(({ id, drawerId }) => id !== itemId && drawerId !== itemId);
}

function omitFromCabinet(cabinet: Cabinet, itemId: string): Cabinet {
  return {
    ...cabinet,
    drawers: cabinet.drawers.filter(({ id }) => id !== itemId),
    folders: omitFromFolders(cabinet.folders, itemId),
  };
}

function omitFromPages(data: DocumentPages, itemId: string): DocumentPages {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter(({ id, folderId }) => id !== itemId && folderId !== itemId),
    folders: page.folders && omitFromFolders(page.folders, itemId),
  }));
  return { ...data, pages };
}

function hasIdInKey(query: Query, itemId: string): boolean {
  return query.queryHash.includes(itemId);
}

/** Removes `itemId` from the cache synchronously, so that it is gone even if a refetch fails. */
function evictItem(queryClient: QueryClient, itemId: string, error: Error): void {
  for (const query of queryClient.getQueryCache().getAll()) {
    if (hasIdInKey(query, itemId)) query.setState({ data: undefined, status: 'error', error });
  }
  queryClient.setQueryData<Cabinet>(
    queryKeys.cabinet,
    (cabinet) => cabinet && omitFromCabinet(cabinet, itemId),
  );
  queryClient.setQueryData<DocumentSummary[]>(queryKeys.recentDocuments, (documents) =>
    documents?.filter(({ id, folderId }) => id !== itemId && folderId !== itemId),
  );
  for (const queryKey of [queryKeys.documentLists, queryKeys.searches]) {
    queryClient.setQueriesData<DocumentPages>(
      { queryKey },
      (data) => data && omitFromPages(data, itemId),
    );
  }
  queryClient.setQueriesData<InfiniteData<ListResponse<{ document: DocumentSummary }>>>(
    { queryKey: queryKeys.reviewLists },
    (data) =>
      data &&
      filterPages(data, ({ document }) => document.id !== itemId && document.folderId !== itemId),
  );
}

/** Updates the query cache after a `forbidden` response. */
export function applyAccessDenial(
  queryClient: QueryClient,
  { method, itemId, error }: AccessDenial,
): void {
  const isRead = method === 'get';
  const hasValidId = itemId !== undefined && UUID_PATTERN.test(itemId);
  if (isRead && !hasValidId) return;

  // The cause of the 403, such as a new lock, may hide other items too.
  queryClient.removeQueries({ type: 'inactive' });

  if (isRead && hasValidId) {
    evictItem(queryClient, itemId, error);
  } else if (hasValidId) {
    // A write can also be refused for an id in its body, so a read of `itemId` has to decide.
    void queryClient.invalidateQueries({ predicate: (query) => hasIdInKey(query, itemId) });
  }
  // Failed lists are skipped, because refetching a forbidden one would loop.
  void queryClient.invalidateQueries({
    queryKey: queryKeys.lists,
    predicate: (query) => query.state.status === 'success',
  });
}
