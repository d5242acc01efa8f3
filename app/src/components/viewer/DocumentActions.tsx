import type { DocumentDetail } from '@drawerful/contract';
import { useState, type ReactElement } from 'react';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { NameSheet, Sheet } from '../common';
import { toLockableDocument } from '../locks/lockableItem';
import { LockEditor } from '../locks/LockEditor';
import { VisibilitySheet } from '../locks/VisibilitySheet';
import { AssignSheet } from '../review/AssignSheet';
import { AddPagesSheet } from '../scan/AddPagesSheet';
import { ActionToolbar } from './ActionToolbar';
import { DocumentDetails } from './DocumentDetails';
import { MoveSheet } from './MoveSheet';
import { useToolbarActions, type ViewerSheetName } from './useToolbarActions';
import type { ViewerLayout } from './viewerLayout';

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
  const item = toLockableDocument(document);

  return (
    <>
      <ActionToolbar actions={actions} position={layout === 'sideToolbar' ? 'side' : 'bottom'} />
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
      <LockEditor item={item} isVisible={openSheet === 'lock'} onClose={closeSheet} />
      <VisibilitySheet item={item} isVisible={openSheet === 'visibility'} onClose={closeSheet} />
    </>
  );
}
