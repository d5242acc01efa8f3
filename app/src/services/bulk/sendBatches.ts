import type { BulkAction, DocumentSummary, ErrorResponse } from '@drawerful/contract';
import { getErrorMessage } from '../../api/errors';
import type { BulkApi } from '../../api/services/bulkApi';

/** Small enough for a busy server to answer within the request timeout. */
export const BATCH_SIZE = 25;

export type BulkDocument = Pick<DocumentSummary, 'id' | 'name'>;

export interface BulkRequest {
  action: BulkAction;
  documents: readonly BulkDocument[];
  /** Completes "3 papers …" in messages, such as "moved to AP". */
  outcomeText: string;
}

export interface BulkFailure {
  document: BulkDocument;
  error: ErrorResponse;
}

/** Returns the failures. If a request fails, its documents and all later ones get its error. */
export async function sendBatches(
  api: BulkApi,
  { action, documents }: Pick<BulkRequest, 'action' | 'documents'>,
  onProgress: (successCount: number) => void,
): Promise<BulkFailure[]> {
  const failures: BulkFailure[] = [];
  for (let offset = 0; offset < documents.length; offset += BATCH_SIZE) {
    if (offset > 0) onProgress(offset - failures.length);
    const batch = documents.slice(offset, offset + BATCH_SIZE);
    try {
      const { errors } = await api.applyAction({ action, documentIds: batch.map(({ id }) => id) });
      batch.forEach((document, index) => {
        const error = errors[index];
        if (error) failures.push({ document, error });
      });
    } catch (requestError) {
      const error: ErrorResponse = {
        code: 'service_unavailable',
        message: getErrorMessage(requestError),
      };
      return [...failures, ...documents.slice(offset).map((document) => ({ document, error }))];
    }
  }
  return failures;
}
