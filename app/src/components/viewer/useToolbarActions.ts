import type { DocumentDetail } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../context/AuthContext';
import { useCanFile } from '../../hooks/useCanFile';
import { useDeleteDocument } from '../../hooks/useDeleteDocument';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import { usePageActions, type PageActionName } from './usePageActions';
import type { ViewerAction } from './ViewerActionButton';
import type { ViewerLayout } from './viewerLayout';

export type ViewerSheetName = 'details' | 'rename' | 'move' | 'addPage' | 'assign' | 'lock';
export type ToolbarActionName = ViewerSheetName | PageActionName | 'share' | 'history' | 'delete';
export type ToolbarActions = Record<ToolbarActionName, ViewerAction>;

interface ToolbarOptions {
  document: DocumentDetail;
  layout: ViewerLayout;
  onOpenSheet(name: ViewerSheetName): void;
  onDeleted(): void;
}

export function useToolbarActions({
  document,
  layout,
  onOpenSheet,
  onDeleted,
}: ToolbarOptions): ToolbarActions {
  const navigation = useNavigation();
  const member = useMember();
  const canFile = useCanFile();
  const hasSensitiveAccess = useHasSensitiveAccess();
  const { sharePdf, isSharing } = useDocumentPdf(document);
  const pageActions = usePageActions(document);
  const deletion = useDeleteDocument();
  // A basket entry's filing form replaces Rename and Move.
  const isInBasket = document.folderId === null;
  // A new page puts a basket entry on hold, which would hide it before the next page is uploaded.
  const losesAccessOnHold = isInBasket && !hasSensitiveAccess && document.createdBy !== member.id;

  return {
    ...pageActions,
    details: {
      label: 'Details',
      icon: 'information',
      isHidden: layout !== 'sideToolbar',
      onPress: () => onOpenSheet('details'),
    },
    rename: {
      label: 'Rename',
      icon: 'pencil',
      isHidden: isInBasket,
      onPress: () => onOpenSheet('rename'),
    },
    move: {
      label: 'Move',
      icon: 'folder-move',
      isHidden: isInBasket || !canFile,
      onPress: () => onOpenSheet('move'),
    },
    addPage: {
      label: 'Add page',
      icon: 'file-plus',
      isHidden: document.needsPassword || losesAccessOnHold,
      onPress: () => onOpenSheet('addPage'),
    },
    share: {
      label: 'Share',
      icon: 'share-variant',
      isBusy: isSharing,
      isHidden: document.pages.length === 0,
      onPress: sharePdf,
    },
    assign: { label: 'Assign', icon: 'account-arrow-right', onPress: () => onOpenSheet('assign') },
    lock: {
      label: 'Lock',
      icon: 'lock',
      isHidden: member.role !== 'owner',
      onPress: () => onOpenSheet('lock'),
    },
    history: {
      label: 'History',
      icon: 'history',
      onPress: () => navigation.navigate('History', { documentId: document.id }),
    },
    delete: {
      label: 'Delete paper',
      icon: 'delete-outline',
      isBusy: deletion.isPending,
      onPress: () => deletion.mutate(document.id, { onSuccess: () => onDeleted() }),
    },
  };
}
