import { endpoints, type AuditEvent, type ListResponse } from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

export interface HistoryApi {
  listDocumentHistory(
    documentId: string,
    query: RequestQuery<typeof endpoints.listDocumentHistory>,
    signal?: AbortSignal,
  ): Promise<ListResponse<AuditEvent>>;
  listActivity(
    query: RequestQuery<typeof endpoints.listActivity>,
    signal?: AbortSignal,
  ): Promise<ListResponse<AuditEvent>>;
}

export function createHistoryApi(client: ApiClient): HistoryApi {
  return {
    listDocumentHistory: (id, query, signal) =>
      client.request(endpoints.listDocumentHistory, { params: { id }, query, signal }),
    listActivity: (query, signal) => client.request(endpoints.listActivity, { query, signal }),
  };
}
