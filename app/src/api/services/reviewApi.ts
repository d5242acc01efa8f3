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
    query: RequestQuery<'listReviewItems'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listTeamReviewItems(
    query: RequestQuery<'listTeamReviewItems'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listDocumentReviewItems(
    documentId: string,
    query: RequestQuery<'listDocumentReviewItems'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<ReviewItem>>;
  listDeadlines(
    query: RequestQuery<'listDeadlines'>,
    signal?: AbortSignal,
  ): Promise<ListResponse<Deadline>>;
  getReviewForecast(signal?: AbortSignal): Promise<ReviewForecast>;
  createReviewItem(documentId: string, body: CreateReviewItemBody): Promise<ReviewItem>;
  updateReviewItem(itemId: string, body: UpdateReviewItemBody): Promise<ReviewItem>;
}

export function createReviewApi(client: ApiClient): ReviewApi {
  return {
    listReviewItems: (query, signal) => client.request('listReviewItems', { query, signal }),
    listTeamReviewItems: (query, signal) =>
      client.request('listTeamReviewItems', { query, signal }),
    listDocumentReviewItems: (id, query, signal) =>
      client.request('listDocumentReviewItems', { params: { id }, query, signal }),
    listDeadlines: (query, signal) => client.request('listDeadlines', { query, signal }),
    getReviewForecast: (signal) => client.request('getReviewForecast', { signal }),
    createReviewItem: (id, body) => client.request('createReviewItem', { params: { id }, body }),
    updateReviewItem: (id, body) => client.request('updateReviewItem', { params: { id }, body }),
  };
}
