import { useCallback, type ReactElement } from 'react';
import { DocumentViewer } from '../components/viewer/DocumentViewer';
import { useDocument } from '../hooks/useDocument';
import { useScreenTitle } from '../hooks/useScreenTitle';
import type { RootScreenProps } from '../navigation/types';

export function DocumentViewerScreen({
  navigation,
  route,
}: RootScreenProps<'DocumentViewer'>): ReactElement {
  const { documentId, page } = route.params;
  // This query mounts together with the viewer's, so they share one request and one "view" event.
  const { data: document } = useDocument(documentId);
  useScreenTitle(document?.name ?? 'Paper');
  const closeViewer = useCallback(() => navigation.goBack(), [navigation]);

  return <DocumentViewer documentId={documentId} initialPageNumber={page} onClose={closeViewer} />;
}
