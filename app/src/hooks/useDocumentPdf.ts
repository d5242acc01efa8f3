import { buildFileName, type DocumentSummary } from '@drawerful/contract';
import { useMutation } from '@tanstack/react-query';
import { getErrorMessage } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import type { RemoteFile } from '../device/share';
import { showErrorToast } from '../utils/toast';
import { useAccessCheck } from './useAccessCheck';

interface DocumentPdf {
  file: RemoteFile;
  isSharing: boolean;
  isPrinting: boolean;
  sharePdf(): void;
  printPdf(): void;
}

export function useDocumentPdf(document: Pick<DocumentSummary, 'id' | 'name'>): DocumentPdf {
  const api = useApi();
  const { share } = useDevice();
  const checkAccess = useAccessCheck(document.id);
  const file: RemoteFile = {
    url: api.pages.getPdfUrl(document.id),
    headers: api.client.getAuthHeaders(),
    fileName: buildFileName(document.name, 'pdf'),
    mediaType: 'application/pdf',
  };

  function handleError(error: Error): void {
    showErrorToast(getErrorMessage(error));
    checkAccess();
  }

  const sharing = useMutation({
    mutationFn: () => share.shareRemoteFile(file),
    onError: handleError,
  });
  const printing = useMutation({
    mutationFn: () => share.printRemoteFile(file),
    onError: handleError,
  });
  return {
    file,
    isSharing: sharing.isPending,
    isPrinting: printing.isPending,
    sharePdf: () => sharing.mutate(),
    printPdf: () => printing.mutate(),
  };
}
