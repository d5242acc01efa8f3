import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';
import type { RootScreenProps } from '../navigation/types';
import { useLayout } from './useLayout';

type ListScreenProps = RootScreenProps<'Folder' | 'Search'>;

interface DocumentSelection {
  selectedDocumentId: string | undefined;
  selectedPageNumber: number | undefined;
  /** Opens the document beside the list in the wide layout, and on its own screen otherwise. */
  openDocument(documentId: string, pageNumber?: number): void;
  closeDocument(): void;
}

/** Keeps a list screen's open document in its `documentId` route parameter. */
export function useDocumentSelection(): DocumentSelection {
  const navigation = useNavigation<ListScreenProps['navigation']>();
  const { params } = useRoute<ListScreenProps['route']>();
  const { isWide } = useLayout();

  const openDocument = useCallback(
    (documentId: string, page?: number) => {
      if (isWide) navigation.setParams({ documentId, page });
      else navigation.navigate('DocumentViewer', { documentId, page });
    },
    [isWide, navigation],
  );
  const closeDocument = useCallback(
    () => navigation.setParams({ documentId: undefined, page: undefined }),
    [navigation],
  );

  return {
    selectedDocumentId: params?.documentId,
    selectedPageNumber: params?.page,
    openDocument,
    closeDocument,
  };
}
