import { MAX_LIST_LIMIT, type DocumentSummary, type ReviewItem } from '@drawerful/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../context/ApiContext';
import { queryKeys } from './queryKeys';

/** Returns a document's items that have `status`, earliest date first. */
export function useDocumentReviewItems(
  documentId: string,
  status: ReviewItem['status'] = 'open',
): UseQueryResult<ReviewItem[]> {
  const api = useApi();
  return useQuery({
    queryKey: [...queryKeys.review, 'document', documentId, status],
    queryFn: ({ signal }) =>
      api.review.listDocumentReviewItems(documentId, { status, limit: MAX_LIST_LIMIT }, signal),
    select: ({ items }) => items,
  });
}

/** Returns the id of the member who has, or would get, the document's due and expiry items. */
export function useDeadlineAssigneeId(document: DocumentSummary): string {
  const { data: items = [] } = useDocumentReviewItems(document.id);
  const deadlineItem = items.find(({ reason }) => reason !== 'review');
  const lastReviewItem = items.filter(({ reason }) => reason === 'review').pop();
  return (
    deadlineItem?.assigneeId ??
    document.assigneeId ??
    lastReviewItem?.assigneeId ??
    document.createdBy
  );
}
