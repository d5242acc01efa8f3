import type { DocumentDetail } from '@drawerful/contract';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { DeleteDocumentButton } from '../trash/DeleteDocumentButton';
import { DocumentDetails } from './DocumentDetails';
import { PageActionButtons } from './PageActionButtons';
import { hasSideToolbar, type ViewerLayout } from './viewerLayout';

interface DetailsPanelProps {
  document: DocumentDetail;
  layout: ViewerLayout;
  onCloseViewer(): void;
}

/** The cards and buttons below or beside the pages. They render after the pages. */
export const DetailsPanel = memo(function DetailsPanel({
  document,
  layout,
  onCloseViewer,
}: DetailsPanelProps): ReactElement | null {
  const isFirstRender = useDeferredValue(false, true);
  if (isFirstRender) return null;

  return (
    <>
      <DocumentDetails document={document} onCloseViewer={onCloseViewer} />
      {!hasSideToolbar(layout) && (
        <>
          {/* A basket entry's toolbar has room for these actions. */}
          {document.folderId !== null && <PageActionButtons document={document} />}
          <DeleteDocumentButton document={document} onDeleted={onCloseViewer} />
        </>
      )}
    </>
  );
});
