import type { Page, PageImageSize, Rotation } from '@drawerful/contract';
import type { RemoteImageSource } from '../../device/components';
import type { ApiClient } from '../client';

/** URLs of page bytes. The device transfers them, so that no file passes through JavaScript. */
export interface PagesApi {
  getImageSource(
    documentId: string,
    page: Pick<Page, 'index' | 'rotation'>,
    size: PageImageSize,
  ): RemoteImageSource;
  getPdfUrl(documentId: string): string;
  getUploadUrl(documentId: string, index: number, rotation?: Rotation): string;
}

export function createPagesApi(client: ApiClient): PagesApi {
  return {
    getImageSource: (id, { index, rotation }, size) => ({
      uri: client.buildUrl('getPageImage', {
        params: { id, index },
        query: { size, rotation },
      }),
      headers: client.getAuthHeaders(),
    }),
    getPdfUrl: (id) => client.buildUrl('getDocumentPdf', { params: { id } }),
    getUploadUrl: (id, index, rotation) =>
      client.buildUrl('uploadPage', { params: { id, index }, query: { rotation } }),
  };
}
