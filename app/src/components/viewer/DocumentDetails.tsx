import type { DocumentDetail } from '@drawerful/contract';
import type { ReactElement } from 'react';
import { DocumentAccessCard } from './DocumentAccessCard';
import { DocumentDetailCard } from './DocumentDetailCard';
import { DocumentReviewCard } from './DocumentReviewCard';
import { FilingCard } from './FilingCard';

interface DocumentDetailsProps {
  document: DocumentDetail;
  onCloseViewer(): void;
}

export function DocumentDetails({ document, onCloseViewer }: DocumentDetailsProps): ReactElement {
  return (
    <>
      {document.folderId === null && <FilingCard document={document} onFiled={onCloseViewer} />}
      <DocumentDetailCard document={document} />
      <DocumentReviewCard documentId={document.id} />
      <DocumentAccessCard document={document} onAccessLost={onCloseViewer} />
    </>
  );
}
