import type { DocumentDetail, DocumentSummary } from '@drawerful/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../api/errors';
import { queryKeys } from '../../hooks/queryKeys';
import { useDocumentList } from '../../hooks/useDocumentList';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { pickChangedFields } from '../../utils/changedFields';
import { showErrorToast } from '../../utils/toast';
import type { FilingValues } from '../filing/filingForm';
import { usePrefetchedDetail } from './usePrefetchedDetail';

interface FilingFailure {
  message: string;
  values: FilingValues;
}

export interface SortEntry {
  document: DocumentSummary;
  failure?: FilingFailure;
}

type EntryStatus = 'saving' | 'filed' | 'skipped';

export interface SortQueue {
  /** Changes only through `fileEntry` and `skipEntry`, never because the list was refetched. */
  entry: SortEntry | null;
  /** True if the server no longer lists `entry` in the basket. */
  isEntryRemoved: boolean;
  isLoading: boolean;
  error: Error | null;
  filedDocuments: DocumentDetail[];
  skippedCount: number;
  /** Advances before the server answers. After a failure, the entry returns with `values`. */
  fileEntry(document: DocumentSummary, values: FilingValues): Promise<void>;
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
  const [statuses, setStatuses] = useState<Record<string, EntryStatus>>({});
  const [failedEntries, setFailedEntries] = useState<SortEntry[]>([]);
  const [filedDocuments, setFiledDocuments] = useState<DocumentDetail[]>([]);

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

  function setStatus(documentId: string, status: EntryStatus): void {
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
      setFiledDocuments((previous) => [...previous, filedDocument]);
    } catch (saveError) {
      const message = `“${values.name || document.name}” wasn't filed. ${getErrorMessage(saveError)}`;
      setFailedEntries((previous) => [...previous, { document, failure: { message, values } }]);
      showErrorToast(message);
    }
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
    filedDocuments,
    skippedCount: documents.filter(({ id }) => statuses[id] === 'skipped').length,
    fileEntry,
    skipEntry: (documentId) => closeEntry(documentId, 'skipped'),
    requeueSkipped,
    refetch: () => void listQuery.refetch(),
  };
}
