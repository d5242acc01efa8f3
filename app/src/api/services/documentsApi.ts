import type {
  CreateDocumentBody,
  DocumentDetail,
  DocumentSummary,
  FoundDate,
  ListResponse,
  ReadingStatus,
  UpdateDocumentBody,
} from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

type DocumentListQuery = RequestQuery<'listFolderDocuments'>;
type DocumentList = ListResponse<DocumentSummary>;

export interface DocumentsApi {
  createDocument(body: CreateDocumentBody): Promise<DocumentDetail>;
  finishUpload(documentId: string): Promise<{ id: string }>;
  /** Each call writes a "view" audit event. */
  getDocument(documentId: string, signal?: AbortSignal): Promise<DocumentDetail>;
  getDocumentMetadata(documentId: string): Promise<DocumentDetail>;
  listRecentDocuments(signal?: AbortSignal): Promise<DocumentList>;
  getReadingStatus(documentId: string, signal?: AbortSignal): Promise<ReadingStatus>;
  updateDocument(documentId: string, body: UpdateDocumentBody): Promise<DocumentDetail>;
  listFoundDates(documentId: string, signal?: AbortSignal): Promise<ListResponse<FoundDate>>;
  /** A null `folderId` lists the Filing Basket. */
  listDocuments(
    folderId: string | null,
    query: DocumentListQuery,
    signal?: AbortSignal,
  ): Promise<DocumentList>;
}

export function createDocumentsApi(client: ApiClient): DocumentsApi {
  return {
    createDocument: (body) => client.request('createDocument', { body }),
    finishUpload: (id) => client.request('finishUpload', { params: { id } }),
    getDocument: (id, signal) => client.request('getDocument', { params: { id }, signal }),
    getDocumentMetadata: (id) => client.request('getDocumentMetadata', { params: { id } }),
    listRecentDocuments: (signal) => client.request('listRecentDocuments', { signal }),
    getReadingStatus: (id, signal) =>
      client.request('getReadingStatus', { params: { id }, signal }),
    updateDocument: (id, body) => client.request('updateDocument', { params: { id }, body }),
    listFoundDates: (id, signal) => client.request('listFoundDates', { params: { id }, signal }),
    listDocuments: (id, query, signal) =>
      id === null
        ? client.request('listBasketDocuments', { query, signal })
        : client.request('listFolderDocuments', { params: { id }, query, signal }),
  };
}
