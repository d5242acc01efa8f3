import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { NameSheet, Sheet } from '../common';
import { toLockableDocument } from '../locks/lockableItem';
import { LockEditor } from '../locks/LockEditor';
import { AssignSheet } from '../review/AssignSheet';
import { AddPagesSheet } from '../scan/AddPagesSheet';
import { BottomToolbar } from './BottomToolbar';
import { DocumentDetails } from './DocumentDetails';
import { MoveSheet } from './MoveSheet';
import { SideToolbar } from './SideToolbar';
import { useToolbarActions, type ViewerSheetName } from './useToolbarActions';
import { hasSideToolbar, type ViewerLayout } from './viewerLayout';

interface DocumentActionsProps {
  document: DocumentDetail;
  layout: ViewerLayout;
  onCloseViewer(): void;
}

export function DocumentActions({
  document,
  layout,
  onCloseViewer,
}: DocumentActionsProps): ReactElement {
  const { mutateAsync: updateDocument } = useUpdateDocument();
  const [openSheet, setOpenSheet] = useState<ViewerSheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const actions = useToolbarActions({
    document,
    layout,
    onOpenSheet: setOpenSheet,
    onDeleted: onCloseViewer,
  });

  return (
    <>
      {hasSideToolbar(layout) ? (
        <SideToolbar actions={actions} />
      ) : (
        <BottomToolbar actions={actions} isFiled={document.folderId !== null} />
      )}
      <Sheet visible={openSheet === 'details'} title="Details" onClose={closeSheet}>
        <DocumentDetails document={document} onCloseViewer={onCloseViewer} />
      </Sheet>
      <NameSheet
        visible={openSheet === 'rename'}
        title="Rename paper"
        initialName={document.name}
        submitLabel="Save"
        onSubmit={(name) => updateDocument({ documentId: document.id, changes: { name } })}
        onClose={closeSheet}
      />
      <MoveSheet document={document} isVisible={openSheet === 'move'} onClose={closeSheet} />
      <AddPagesSheet document={document} isVisible={openSheet === 'addPage'} onClose={closeSheet} />
      <AssignSheet
        documentId={document.id}
        isVisible={openSheet === 'assign'}
        onClose={closeSheet}
      />
      <LockEditor
        item={toLockableDocument(document)}
        isVisible={openSheet === 'lock'}
        onClose={closeSheet}
      />
    </>
  );
}
