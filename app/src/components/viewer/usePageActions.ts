import type { DocumentDetail } from '@drawerful/contract';
import { useNavigation } from '@react-navigation/native';
import { useDocumentPdf } from '../../hooks/useDocumentPdf';
import type { ViewerAction } from './ViewerActionButton';

export type PageActionName = 'editPages' | 'print';

export function usePageActions(document: DocumentDetail): Record<PageActionName, ViewerAction> {
  const navigation = useNavigation();
  const { printPdf, isPrinting } = useDocumentPdf(document);
  const hasReadablePages = !document.needsPassword && document.pages.length > 0;
  const isComplete = document.status === 'basket' || document.status === 'filed';

  return {
    editPages: {
      label: 'Edit pages',
      icon: 'file-document-edit',
      isHidden: !hasReadablePages || !isComplete,
      onPress: () => navigation.navigate('EditPages', { documentId: document.id }),
    },
    print: {
      label: 'Print',
      icon: 'printer',
      isHidden: !hasReadablePages,
      isBusy: isPrinting,
      onPress: printPdf,
    },
  };
}
