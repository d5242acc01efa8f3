import { DELETE_UNDO_WINDOW_MS } from '@drawerful/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useApi } from '../context/ApiContext';
import { refreshOpenDocuments } from '../context/queryRefresh';
import { sendBatches, type BulkFailure, type BulkRequest } from '../services/bulk/sendBatches';
import { formatCount, formatNumber } from '../utils/format';
import { showInfoToast, showSuccessToast, showUndoToast } from '../utils/toast';
import { queryKeys } from './queryKeys';

export interface BulkResult extends BulkRequest {
  failures: BulkFailure[];
}

/** Never rejects: every error is among the result's `failures`. */
export type RunBulkAction = (request: BulkRequest) => Promise<BulkResult>;

/** Confirms the documents that succeeded, with Undo while the server would accept it for all. */
function announceResult(
  { action, documents, failures, outcomeText }: BulkResult,
  elapsedMs: number,
  runBulkAction: RunBulkAction,
): void {
  const failedIds = new Set(failures.map(({ document }) => document.id));
  const changedDocuments = documents.filter(({ id }) => !failedIds.has(id));
  if (changedDocuments.length === 0) return;

  const message = `${formatCount(changedDocuments.length, 'paper')} ${outcomeText}`;
  const undoDurationMs = DELETE_UNDO_WINDOW_MS - elapsedMs;
  if (action.type === 'delete' && undoDurationMs > 0) {
    const undoRequest: BulkRequest = {
      action: { type: 'restore' },
      documents: changedDocuments,
      outcomeText: 'restored',
    };
    showUndoToast(message, () => void runBulkAction(undoRequest), undoDurationMs);
  } else if (failures.length === 0) {
    showSuccessToast(message);
  }
}

/** Returns a function that runs a bulk action, updates the cache and calls `onResult`. */
export function useBulkRunner(onResult: (result: BulkResult) => void): RunBulkAction {
  const api = useApi();
  const queryClient = useQueryClient();

  return useCallback(
    async function runBulkAction(request: BulkRequest): Promise<BulkResult> {
      const startedAt = Date.now();
      const total = formatCount(request.documents.length, 'paper');
      const failures = await sendBatches(api.bulk, request, (successCount) =>
        showInfoToast(`${formatNumber(successCount)} of ${total} ${request.outcomeText}…`),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.lists });
      void refreshOpenDocuments(queryClient, api.documents);

      const result = { ...request, failures };
      announceResult(result, Date.now() - startedAt, runBulkAction);
      onResult(result);
      return result;
    },
    [api, onResult, queryClient],
  );
}
