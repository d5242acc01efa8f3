import type { DocumentDetail } from '@drawerful/contract';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { DeleteDocumentButton } from '../trash/DeleteDocumentButton';
import { DocumentDetails } from './DocumentDetails';
import { PageActionButtons } from './PageActionButtons';

interface DetailsPanelProps {
  document: DocumentDetail;
  onCloseViewer(): void;
}

/** The cards and buttons below or beside the pages. They render after the pages. */
export const DetailsPanel = memo(function DetailsPanel({
  document,
  onCloseViewer,
}: DetailsPanelProps): ReactElement | null {
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return null;

  return (
    <>
      {/* A basket entry's toolbar has room for these actions. */}
      {document.folderId !== null && <PageActionButtons document={document} />}
      <DocumentDetails document={document} onCloseViewer={onCloseViewer} />
      <DeleteDocumentButton document={document} onDeleted={onCloseViewer} />
    </>
  );
});
