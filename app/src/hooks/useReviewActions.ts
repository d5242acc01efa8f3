import type {
  CreateReviewItemBody,
  DocumentDetail,
  ListResponse,
  ReviewItem,
  UpdateReviewItemBody,
} from '@drawerful/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, UseMutationResult } from '@tanstack/react-query';
import { getErrorMessage, hasErrorCode } from '../api/errors';
import { useApi } from '../context/ApiContext';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { filterPages } from './pagination';
import { queryKeys } from './queryKeys';

interface ReviewItemCreation {
  documentId: string;
  body: CreateReviewItemBody;
}

interface ReviewItemUpdate {
  itemId: string;
  changes: UpdateReviewItemBody;
}

interface UndoableUpdate extends ReviewItemUpdate {
  undoChanges: UpdateReviewItemBody;
  /** Must not name the document: a toast can outlast the session on a shared computer. */
  message: string;
}

function cacheChangedItem(queryClient: QueryClient, { id, status, document }: ReviewItem): void {
  if (status === 'done') {
    queryClient.setQueryData<InfiniteData<ListResponse<ReviewItem>>>(
      queryKeys.reviewBasket,
      (data) => data && filterPages(data, (item) => item.id !== id),
    );
  }
  // Merged, not invalidated: a refetch would write another "view" event.
  queryClient.setQueryData<DocumentDetail>(
    queryKeys.document(document.id),
    (detail) => detail && { ...detail, paid: document.paid, assigneeId: document.assigneeId },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.history(document.id) });
  void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
}

export function useCreateReviewItem(): UseMutationResult<ReviewItem, Error, ReviewItemCreation> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ documentId, body }) => api.review.createReviewItem(documentId, body),
    onSuccess: (item) => cacheChangedItem(queryClient, item),
  });
}

export function useUpdateReviewItem(): UseMutationResult<ReviewItem, Error, ReviewItemUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ itemId, changes }) => api.review.updateReviewItem(itemId, changes),
    onSuccess: (item) => cacheChangedItem(queryClient, item),
    onError(error) {
      if (hasErrorCode(error, 'review_item_done')) {
        void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
      }
    },
  });
}

/** Returns a function that updates an item and then offers Undo. It rejects if the update fails. */
export function useUndoableReviewUpdate(): (update: UndoableUpdate) => Promise<void> {
  const { mutateAsync: updateItem } = useUpdateReviewItem();

  async function undoUpdate(update: UndoableUpdate): Promise<void> {
    try {
      await updateItem({ itemId: update.itemId, changes: update.undoChanges });
      showSuccessToast('Back in the Review Basket');
    } catch (error) {
      const retryAction = { label: 'Retry', onPress: () => void undoUpdate(update) };
      const isRetryable = !hasErrorCode(error, 'review_item_done');
      showErrorToast(getErrorMessage(error), isRetryable ? retryAction : undefined);
    }
  }

  return async (update) => {
    await updateItem(update);
    showSuccessToast(update.message, { label: 'Undo', onPress: () => void undoUpdate(update) });
  };
}
