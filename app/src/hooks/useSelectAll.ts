import type { DocumentSummary } from '@drawerful/contract';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { formatNumber } from '../utils/format';
import { showErrorToast, showInfoToast } from '../utils/toast';

const SELECT_ALL_LIMIT = 1_000;

type ListQuery = UseInfiniteQueryResult<DocumentSummary[]>;

async function fetchPagesUpToLimit(query: ListQuery): Promise<ListQuery> {
  let result = query;
  while (result.hasNextPage && (result.data?.length ?? 0) < SELECT_ALL_LIMIT) {
    result = await result.fetchNextPage({ cancelRefetch: false, throwOnError: true });
  }
  return result;
}

/** Fetches the remaining pages of `query` first, so that "all" includes rows not yet scrolled to. */
export function useSelectAll(
  query: ListQuery,
  onSelect: (documents: DocumentSummary[]) => void,
): { isPending: boolean; selectAll(): void } {
  const { isPending, mutate } = useMutation({
    mutationFn: () => fetchPagesUpToLimit(query),
    onSuccess({ data: documents = [], hasNextPage }) {
      onSelect(documents.slice(0, SELECT_ALL_LIMIT));
      if (hasNextPage || documents.length > SELECT_ALL_LIMIT) {
        showInfoToast(`Only the first ${formatNumber(SELECT_ALL_LIMIT)} papers are selected.`);
      }
    },
    onError: () => showErrorToast("The rest of this list didn't load. Try Select all again."),
  });
  return { isPending, selectAll: () => mutate() };
}
