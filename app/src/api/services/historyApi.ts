import type { AuditEvent, ListResponse } from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

export interface HistoryApi {
  listDocumentHistory(
    documentId: string,
    query: RequestQuery<'listDocumentHistory'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<AuditEvent>>;
  listActivity(
    query: RequestQuery<'listActivity'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<AuditEvent>>;
}

export function createHistoryApi(client: ApiClient): HistoryApi {
  return {
    listDocumentHistory: (id, query, signal) =>
      client.request('listDocumentHistory', { params: { id }, query, signal }),
    listActivity: (query, signal) => client.request('listActivity', { query, signal }),
  };
}
