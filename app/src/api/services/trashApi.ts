import { endpoints } from '@drawerful/contract';
import type { DocumentDetail, ListResponse, TrashItem } from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

export interface TrashApi {
  deleteDocument(documentId: string): Promise<void>;
  restoreDocument(documentId: string): Promise<DocumentDetail>;
  listTrash(
    query: RequestQuery<typeof endpoints.listTrash>,
    signal?: AbortSignal,
  ): Promise<ListResponse<TrashItem>>;
}

export function createTrashApi(client: ApiClient): TrashApi {
  return {
    deleteDocument: (id) => client.request(endpoints.deleteDocument, { params: { id } }),
    restoreDocument: (id) => client.request(endpoints.restoreDocument, { params: { id } }),
    listTrash: (query, signal) => client.request(endpoints.listTrash, { query, signal }),
  };
}
