import type { DocumentDetail, Folder } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import { useUpdateDocument } from '../../hooks/useUpdateDocument';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { NameSheet } from '../common';
import { FolderPickerSheet } from '../filing/FolderPickerSheet';
import { AddPagesSheet } from '../scan/AddPagesSheet';
import { ActionToolbar, type ToolbarAction } from './ActionToolbar';

export function DocumentActions({ document }: { document: DocumentDetail }): ReactElement {
  const navigation = useNavigation();
  const { mutateAsync: updateDocument } = useUpdateDocument();
  const { sharePdf, isSharing } = useDocumentPdf(document);
  const [openSheet, setOpenSheet] = useState<'rename' | 'move' | 'addPage' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const documentId = document.id;
  // A basket entry's filing form has the name and folder fields instead.
  const isInBasket = document.folderId === null;

  async function moveDocument(folder: Folder): Promise<void> {
    closeSheet();
    if (folder.id === document.folderId) return;
    try {
      await updateDocument({ documentId, changes: { folderId: folder.id } });
      showSuccessToast(`Moved to ${folder.name}`);
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    }
  }

  const actions: ToolbarAction[] = [
    {
      label: 'Rename',
      icon: 'pencil',
      isHidden: isInBasket,
      onPress: () => setOpenSheet('rename'),
    },
    {
      label: 'Move',
      icon: 'folder-move',
      isHidden: isInBasket,
      onPress: () => setOpenSheet('move'),
    },
    {
      label: 'Add page',
      icon: 'file-plus',
      isHidden: document.needsPassword,
      onPress: () => setOpenSheet('addPage'),
    },
    {
      label: 'Share',
      icon: 'share-variant',
      isBusy: isSharing,
      isHidden: document.pages.length === 0,
      onPress: sharePdf,
    },
    {
      label: 'History',
      icon: 'history',
      onPress: () => navigation.navigate('History', { documentId }),
    },
  ];

  return (
    <>
      <ActionToolbar actions={actions} />
      <NameSheet
        visible={openSheet === 'rename'}
        title="Rename paper"
        initialName={document.name}
        submitLabel="Save"
        onSubmit={(name) => updateDocument({ documentId, changes: { name } })}
        onClose={closeSheet}
      />
      <FolderPickerSheet
        isVisible={openSheet === 'move'}
        title="Move to"
        selectedFolderId={document.folderId}
        onSelect={(folder) => void moveDocument(folder)}
        onClose={closeSheet}
      />
      <AddPagesSheet document={document} isVisible={openSheet === 'addPage'} onClose={closeSheet} />
    </>
  );
}
