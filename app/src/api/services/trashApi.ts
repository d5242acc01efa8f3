import type { DocumentDetail, ListResponse, TrashItem } from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

export interface TrashApi {
  deleteDocument(documentId: string): Promise<void>;
  restoreDocument(documentId: string): Promise<DocumentDetail>;
  listTrash(
    query: RequestQuery<'listTrash'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<TrashItem>>;
}

export function createTrashApi(client: ApiClient): TrashApi {
  return {
    deleteDocument: (id) => client.request('deleteDocument', { params: { id } }),
    restoreDocument: (id) => client.request('restoreDocument', { params: { id } }),
    listTrash: (query, signal) => client.request('listTrash', { query, signal }),
  };
}
