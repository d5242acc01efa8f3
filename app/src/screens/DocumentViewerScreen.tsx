import type { ReactElement } from 'react';
import { DocumentViewer } from '../components/viewer/DocumentViewer';
import type { RootScreenProps } from '../navigation/types';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentViewer'>): ReactElement {
  return (
    <DocumentViewer documentId={route.params.documentId} onClose={() => navigation.goBack()} />
  );
}
