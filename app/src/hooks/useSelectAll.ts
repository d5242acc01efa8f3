import type { DocumentSummary } from '@drawerful/contract';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { formatNumber } from '../utils/format';
import { showErrorToast, showInfoToast } from '../utils/toast';

const SELECT_ALL_LIMIT = 1_000;

async function fetchDocumentsUpToLimit<Data>(
  query: UseInfiniteQueryResult<Data>,
  getDocuments: (data: Data) => DocumentSummary[],
): Promise<{ documents: DocumentSummary[]; hasNextPage: boolean }> {
  const { data, hasNextPage } = query;
  const documents = data ? getDocuments(data) : [];
  if (!hasNextPage || documents.length >= SELECT_ALL_LIMIT) return { documents, hasNextPage };
  const nextResult = await query.fetchNextPage({ cancelRefetch: false, throwOnError: true });
  return fetchDocumentsUpToLimit(nextResult, getDocuments);
}

/** Fetches the remaining pages of `query` first, so that "all" includes rows not yet scrolled to. */
export function useSelectAll<Data>(
  query: UseInfiniteQueryResult<Data>,
  getDocuments: (data: Data) => DocumentSummary[],
  onSelect: (documents: DocumentSummary[]) => void,
): { isPending: boolean; selectAll(): void } {
  const { isPending, mutate } = useMutation({
    mutationFn: () => fetchDocumentsUpToLimit(query, getDocuments),
    onSuccess({ documents, hasNextPage }) {
      onSelect(documents.slice(0, SELECT_ALL_LIMIT));
      if (hasNextPage || documents.length > SELECT_ALL_LIMIT) {
        showInfoToast(`Only the first ${formatNumber(SELECT_ALL_LIMIT)} papers are selected.`);
      }
    },
    onError: () => showErrorToast("The rest of this list didn't load. Try Select all again."),
  });
  return { isPending, selectAll: () => mutate() };
}
