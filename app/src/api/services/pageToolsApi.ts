import type {
  DocumentDetail,
  MergeDocumentsBody,
  PageLayout,
  UpdatePageLayoutBody,
} from '@drawerful/contract';
import type { RemoteImageSource } from '../../device/components';
import type { ApiClient } from '../client';

export interface PageToolsApi {
  getPageLayout(documentId: string, signal?: AbortSignal): Promise<PageLayout>;
  getThumbnailSource(documentId: string, index: number): RemoteImageSource;
  updatePageLayout(documentId: string, body: UpdatePageLayoutBody): Promise<DocumentDetail>;
  mergeDocuments(body: MergeDocumentsBody): Promise<DocumentDetail>;
}

export function createPageToolsApi(client: ApiClient): PageToolsApi {
  return {
    getPageLayout: (id, signal) => client.request('getPageLayout', { params: { id }, signal }),
    getThumbnailSource: (id, index) => ({
      uri: client.buildUrl('getLayoutThumbnail', { params: { id, index } }),
      headers: client.getAuthHeaders(),
    }),
    updatePageLayout: (id, body) => client.request('updatePageLayout', { params: { id }, body }),
    mergeDocuments: (body) => client.request('mergeDocuments', { body }),
  };
}
