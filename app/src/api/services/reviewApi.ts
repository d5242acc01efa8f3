import { endpoints } from '@drawerful/contract';
import type {
  CreateReviewItemBody,
  Deadline,
  ListResponse,
  ReviewForecast,
  ReviewItem,
  UpdateReviewItemBody,
} from '@drawerful/contract';
import type { ApiClient, RequestQuery } from '../client';

export interface ReviewApi {
  listReviewItems(
    query: RequestQuery<typeof endpoints.listReviewItems>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listTeamReviewItems(
    query: RequestQuery<typeof endpoints.listTeamReviewItems>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listDocumentReviewItems(
    documentId: string,
    query: RequestQuery<typeof endpoints.listDocumentReviewItems>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listDeadlines(
    query: RequestQuery<typeof endpoints.listDeadlines>,
    signal?: AbortSignal,
  ): Promise<ListResponse<Deadline>>;
  getReviewForecast(signal?: AbortSignal): Promise<ReviewForecast>;
  createReviewItem(documentId: string, body: CreateReviewItemBody): Promise<ReviewItem>;
  updateReviewItem(itemId: string, body: UpdateReviewItemBody): Promise<ReviewItem>;
}

export function createReviewApi(client: ApiClient): ReviewApi {
  return {
    listReviewItems: (query, signal) =>
      client.request(endpoints.listReviewItems, { query, signal }),
    listTeamReviewItems: (query, signal) =>
      client.request(endpoints.listTeamReviewItems, { query, signal }),
    listDocumentReviewItems: (id, query, signal) =>
      client.request(endpoints.listDocumentReviewItems, { params: { id }, query, signal }),
    listDeadlines: (query, signal) => client.request(endpoints.listDeadlines, { query, signal }),
    getReviewForecast: (signal) => client.request(endpoints.getReviewForecast, { signal }),
    createReviewItem: (id, body) =>
      client.request(endpoints.createReviewItem, { params: { id }, body }),
    updateReviewItem: (id, body) =>
      client.request(endpoints.updateReviewItem, { params: { id }, body }),
  };
}
