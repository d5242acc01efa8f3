import type { CreateReviewItemBody, ReviewItem, UpdateReviewItemBody } from '@drawerful/contract';
import type { ApiClient } from './apiClient';
import { type MemberClient, requireSuccess } from './cabinet';

/** Returns the first page of the item list at `path`. */
export async function listReviewItems(
  client: ApiClient,
  path = '/review-items',
): Promise<ReviewItem[]> {
  const { items } = await requireSuccess(client.get(path));
  return items;
}

export async function getFirstReviewItem(client: ApiClient): Promise<ReviewItem> {
  const [item] = await listReviewItems(client);
  if (!item) throw new Error('GET /review-items returned no item');
  return item;
}

export function assignReview(
  client: ApiClient,
  documentId: string,
  assignee: MemberClient,
  fields: Partial<CreateReviewItemBody> = {},
): Promise<ReviewItem> {
  const body = { assigneeId: assignee.memberId, ...fields };
  return requireSuccess(client.post(`/documents/${documentId}/review-items`, body));
}

export function updateReviewItem(
  client: ApiClient,
  id: string,
  body: UpdateReviewItemBody,
): Promise<ReviewItem> {
  return requireSuccess(client.patch(`/review-items/${id}`, body));
}
