import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/errors';
import { useDocument } from '../../hooks/useDocument';
import { useLayout } from '../../hooks/useLayout';
import { EmptyState, ErrorState, Header, LoadingState, Screen } from '../common';
import { DocumentContent } from './DocumentContent';

interface DocumentViewerProps {
  documentId: string;
  onClose(): void;
}

export function DocumentViewer({ documentId, onClose }: DocumentViewerProps): ReactElement {
  const { isWide } = useLayout();
  const { data, error, refetch } = useDocument(documentId);
  const isForbidden = hasErrorCode(error, 'forbidden');
  const document = isForbidden ? undefined : data;

  function renderBody(): ReactElement {
    if (document)
      return <DocumentContent key={document.id} document={document} onFiled={onClose} />;
    if (isForbidden) {
      return (
        <EmptyState
          icon="lock-outline"
          title="This paper isn't available"
          hint="It may have been moved or deleted, or you may not have access. An owner can help."
          action={{ label: 'Go back', onPress: onClose }}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={() => void refetch()} />;
    return <LoadingState />;
  }

  const header = (
    <Header
      title={document?.name ?? 'Paper'}
      onBack={onClose}
      backLabel={isWide ? 'Close paper' : 'Back'}
      backIcon={isWide ? 'close' : 'arrow-left'}
    />
  );
  return <Screen header={header}>{renderBody()}</Screen>;
}
