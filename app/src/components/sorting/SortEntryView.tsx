import type { DocumentSummary } from '@drawerful/contract';
import type { ReactElement, ReactNode } from 'react';
import { hasErrorCode } from '../../api/errors';
import { hasReadableFirstPage } from '../../hooks/useBasketSuggestion';
import { useDocument } from '../../hooks/useDocument';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import { useShortcut } from '../../hooks/useShortcut';
import { EmptyState, Notice } from '../common';
import type { FilingValues } from '../filing/filingForm';
import { ConsentPrompt } from '../suggestions/ConsentPrompt';
import { DocumentNotices } from '../viewer/DocumentNotices';
import { FoundDates } from '../viewer/FoundDates';
import { SortActions } from './SortActions';
import { SortFields } from './SortFields';
import { SortLayout } from './SortLayout';
import { SortPages } from './SortPages';
import { usePrefetchedDetail } from './usePrefetchedDetail';
import { useSortForm } from './useSortForm';
import type { SortEntry } from './useSortQueue';

interface SortEntryViewProps {
  entry: SortEntry;
  isRemoved: boolean;
  /** Shown unless the entry has an `errorMessage`. */
  status: ReactNode;
  onFile(document: DocumentSummary, values: FilingValues): void;
  onSkip(): void;
}

/** The form starts from the list's summary, so it accepts typing before the pages have loaded. */
export function SortEntryView({
  entry: { document: summary, unsavedValues, errorMessage },
  isRemoved,
  status,
  onFile,
  onSkip,
}: SortEntryViewProps): ReactElement {
  const documentQuery = useDocument(summary.id);
  const prefetchedDetail = usePrefetchedDetail(summary.id);
  const detail = documentQuery.data ?? prefetchedDetail;
  // The list is polled, so its summary is fresher than the prefetched detail.
  const document = documentQuery.data ?? summary;
  const hasSensitiveAccess = useHasSensitiveAccess();
  const sortForm = useSortForm(document, unsavedValues, (values) => onFile(document, values));
  const isUnavailable =
    isRemoved || document.folderId !== null || hasErrorCode(documentQuery.error, 'forbidden');
  useShortcut('Shift+Enter', onSkip, { firesInTextFields: true });

  if (isUnavailable) {
    return (
      <EmptyState
        icon="inbox-outline"
        title="This paper has left the basket"
        hint="Someone may have filed, locked or deleted it."
        action={{ label: 'Next paper', onPress: onSkip }}
      />
    );
  }

  return (
    <SortLayout
      notices={detail && <DocumentNotices document={detail} />}
      pages={
        <SortPages
          document={detail}
          error={documentQuery.error}
          onRetry={() => void documentQuery.refetch()}
        />
      }
      status={errorMessage ? <Notice tone="error" message={errorMessage} /> : status}
      actions={
        <SortActions
          folderName={sortForm.typeAhead.selectedFolder?.name}
          onFile={sortForm.submitForm}
          onSkip={onSkip}
        />
      }
    >
      <SortFields
        sortForm={sortForm}
        isSensitiveLocked={document.sensitive && !hasSensitiveAccess}
      />
      {detail && <FoundDates document={detail} />}
      {hasReadableFirstPage(document) && <ConsentPrompt />}
    </SortLayout>
  );
}
