import type { DocumentDetail, DocumentSummary } from '@drawerful/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { queryKeys } from '../../hooks/queryKeys';
import { useDocumentList } from '../../hooks/useDocumentList';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { pickChangedFields } from '../../utils/changedFields';
import { showErrorToast, showInfoToast } from '../../utils/toast';
import type { FilingValues } from '../filing/filingForm';
import { usePrefetchedDetail } from './usePrefetchedDetail';

export interface SortEntry {
  document: DocumentSummary;
  /** The form's values when the entry returns after a failed or undone filing. */
  unsavedValues?: FilingValues;
  errorMessage?: string;
}

export interface Filing {
  basketDocument: DocumentSummary;
  filedDocument: DocumentDetail;
}

type EntryStatus = 'saving' | 'filed' | 'skipped';

export interface SortQueue {
  /** Changes only through this queue's methods, never because the list was refetched. */
  entry: SortEntry | null;
  /** True if the server no longer lists `entry` in the basket. */
  isEntryRemoved: boolean;
  isLoading: boolean;
  error: Error | null;
  lastFiling: Filing | null;
  filedCount: number;
  skippedCount: number;
  /** Advances before the server answers. After a failure, the entry returns with `values`. */
  fileEntry(document: DocumentSummary, values: FilingValues): Promise<void>;
  /** Returns the document to the basket and makes it the current entry. */
  undoFiling(filing: Filing): Promise<void>;
  skipEntry(documentId: string): void;
  requeueSkipped(): void;
  refetch(): void;
}

/** Steps through the Filing Basket in list order. */
export function useSortQueue(): SortQueue {
  const queryClient = useQueryClient();
  const listQuery = useDocumentList(null);
  const { data: documents = [], error, hasNextPage, isFetching, fetchNextPage } = listQuery;
  const { mutateAsync: updateDocument } = useUpdateDocument();
  const [entry, setEntry] = useState<SortEntry | null>(null);
  const [statuses, setStatuses] = useState<Record<string, EntryStatus | undefined>>({});
  const [failedEntries, setFailedEntries] = useState<SortEntry[]>([]);
  const [lastFiling, setLastFiling] = useState<Filing | null>(null);

  const nextDocument = documents.find(({ id }) => statuses[id] === undefined);
  const nextEntry = failedEntries[0] ?? (nextDocument && { document: nextDocument });
  if (!entry && nextEntry && listQuery.isFetchedAfterMount) setEntry(nextEntry);

  const upcomingDocument = documents.find(
    ({ id }) => statuses[id] === undefined && id !== entry?.document.id,
  );
  usePrefetchedDetail(upcomingDocument?.id);
  const needsNextPage = hasNextPage && !upcomingDocument && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  function setStatus(documentId: string, status: EntryStatus | undefined): void {
    setStatuses((previous) => ({ ...previous, [documentId]: status }));
  }

  function closeEntry(documentId: string, status: EntryStatus): void {
    setStatus(documentId, status);
    setFailedEntries((previous) => previous.filter(({ document }) => document.id !== documentId));
    setEntry(null);
  }

  async function fileEntry(document: DocumentSummary, values: FilingValues): Promise<void> {
    closeEntry(document.id, 'saving');
    try {
      const changes = pickChangedFields(values, document);
      const filedDocument = await updateDocument({ documentId: document.id, changes });
      // The sensitive mark can hide the document from the member who set it.
      queryClient.removeQueries({ queryKey: queryKeys.document(document.id), type: 'inactive' });
      setStatus(document.id, 'filed');
      setLastFiling({ basketDocument: document, filedDocument });
    } catch (saveError) {
      const message = `“${values.name || document.name}” wasn't filed. ${getErrorMessage(saveError)}`;
      setFailedEntries((previous) => [
        ...previous,
        { document, unsavedValues: values, errorMessage: message },
      ]);
      showErrorToast(message);
    }
  }

  async function undoFiling({ basketDocument, filedDocument }: Filing): Promise<void> {
    const { id, name, sensitive } = basketDocument;
    setLastFiling(null);
    try {
      const changes = pickChangedFields<FilingValues>(
        { folderId: null, name, sensitive },
        filedDocument,
      );
      await updateDocument({ documentId: id, changes });
    } catch (saveError) {
      showErrorToast(`“${filedDocument.name}” is still filed. ${getErrorMessage(saveError)}`);
      setLastFiling((newerFiling) => newerFiling ?? { basketDocument, filedDocument });
      return;
    }

    const { data: basketDocuments } = await listQuery.refetch();
    setStatus(id, undefined);
    // The server holds a returned document until it is screened, which can hide it from this member.
    const document = basketDocuments?.find((candidate) => candidate.id === id);
    if (!document) return showInfoToast(`“${name}” is back in the Filing Basket.`);
    const unsavedValues = {
      name: filedDocument.name,
      folderId: null,
      // Until it is screened again, a personal document's hold would not turn the switch on.
      sensitive: filedDocument.sensitive || document.sensitive,
    };
    setEntry({ document, unsavedValues });
  }

  function requeueSkipped(): void {
    setStatuses((previous) =>
      Object.fromEntries(Object.entries(previous).filter(([, status]) => status !== 'skipped')),
    );
  }

  return {
    entry,
    isEntryRemoved: !hasNextPage && !documents.some(({ id }) => id === entry?.document.id),
    isLoading:
      !listQuery.isFetchedAfterMount || hasNextPage || Object.values(statuses).includes('saving'),
    error,
    lastFiling,
    filedCount: Object.values(statuses).filter((status) => status === 'filed').length,
    skippedCount: documents.filter(({ id }) => statuses[id] === 'skipped').length,
    fileEntry,
    undoFiling,
    skipEntry: (documentId) => closeEntry(documentId, 'skipped'),
    requeueSkipped,
    refetch: () => void listQuery.refetch(),
  };
}
