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
  sharePdf(): void;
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
  const { mutate, isPending } = useMutation({
    mutationFn: () => share.shareRemoteFile(file),
    onError(error) {
      showErrorToast(getErrorMessage(error));
      checkAccess();
    },
  });
  return { file, isSharing: isPending, sharePdf: () => mutate() };
}
