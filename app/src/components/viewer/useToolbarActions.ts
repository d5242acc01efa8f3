import type { DocumentDetail } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useMember } from '../../context/AuthContext';
import { useCanFile } from '../../hooks/useCanFile';
import { useDeleteDocument } from '../../hooks/useDeleteDocument';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import { useHasSensitiveAccess } from '../../hooks/useHasSensitiveAccess';
import type { AccessSheetName } from '../locks/AccessSheets';
import type { ToolbarAction } from './ActionToolbar';
import { usePageActions } from './usePageActions';
import type { ViewerLayout } from './viewerLayout';

export type ViewerSheetName =
  'details' | 'rename' | 'move' | 'addPage' | 'assign' | AccessSheetName;

interface ToolbarOptions {
  document: DocumentDetail;
  layout: ViewerLayout;
  onOpenSheet(name: ViewerSheetName): void;
  onDeleted(): void;
}

/** A bottom toolbar has at most five actions. The details list has the others. */
export function useToolbarActions({
  document,
  layout,
  onOpenSheet,
  onDeleted,
}: ToolbarOptions): ToolbarAction[] {
  const navigation = useNavigation();
  const member = useMember();
  const canFile = useCanFile();
  const hasSensitiveAccess = useHasSensitiveAccess();
  const { sharePdf, isSharing } = useDocumentPdf(document);
  const pageActions = usePageActions(document);
  const deletion = useDeleteDocument();
  const isAtBottom = layout !== 'sideToolbar';
  const hasAccessActions = member.role === 'owner' && !isAtBottom;
  // A basket entry's filing form replaces Rename and Move.
  const isInBasket = document.folderId === null;
  // A new page puts a basket entry on hold, which would hide it before the next page is uploaded.
  const losesAccessOnHold = isInBasket && !hasSensitiveAccess && document.createdBy !== member.id;

  return [
    {
      label: 'Details',
      icon: 'information',
      isHidden: isAtBottom,
      onPress: () => onOpenSheet('details'),
    },
    { label: 'Rename', icon: 'pencil', isHidden: isInBasket, onPress: () => onOpenSheet('rename') },
    {
      label: 'Move',
      icon: 'folder-move',
      isHidden: isInBasket || !canFile,
      onPress: () => onOpenSheet('move'),
    },
    {
      label: 'Add page',
      icon: 'file-plus',
      isHidden: document.needsPassword || losesAccessOnHold,
      onPress: () => onOpenSheet('addPage'),
    },
    ...(isAtBottom && !isInBasket ? [] : pageActions),
    {
      label: 'Share',
      icon: 'share-variant',
      isBusy: isSharing,
      isHidden: document.pages.length === 0,
      onPress: sharePdf,
    },
    {
      label: 'Assign for review',
      icon: 'account-arrow-right',
      isHidden: isAtBottom,
      onPress: () => onOpenSheet('assign'),
    },
    {
      label: 'Lock',
      icon: 'lock',
      isHidden: !hasAccessActions,
      onPress: () => onOpenSheet('lock'),
    },
    {
      label: 'Who can see this?',
      icon: 'eye',
      isHidden: !hasAccessActions,
      onPress: () => onOpenSheet('visibility'),
    },
    {
      label: 'History',
      icon: 'history',
      onPress: () => navigation.navigate('History', { documentId: document.id }),
    },
    {
      label: 'Delete paper',
      icon: 'delete-outline',
      isDestructive: true,
      isBusy: deletion.isPending,
      isHidden: isAtBottom,
      onPress: () => deletion.mutate(document.id, { onSuccess: () => onDeleted() }),
    },
  ];
}
