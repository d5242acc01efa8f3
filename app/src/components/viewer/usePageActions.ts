import type { DocumentDetail } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import type { ToolbarAction } from './ActionToolbar';

/** Returns those of Edit pages and Print that apply to `document`. */
export function usePageActions(document: DocumentDetail): ToolbarAction[] {
  const navigation = useNavigation();
  const { printPdf, isPrinting } = useDocumentPdf(document);
  if (document.needsPassword || document.pages.length === 0) return [];

  const editAction: ToolbarAction = {
    label: 'Edit pages',
    icon: 'file-document-edit',
    onPress: () => navigation.navigate('EditPages', { documentId: document.id }),
  };
  const printAction: ToolbarAction = {
    label: 'Print',
    icon: 'printer',
    isBusy: isPrinting,
    onPress: printPdf,
  };
  const isComplete = document.status === 'basket' || document.status === 'filed';
  return isComplete ? [editAction, printAction] : [printAction];
}
