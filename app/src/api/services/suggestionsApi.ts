import {
  endpoints,
  SUGGESTION_TIMEOUT_MS,
  suggestionSchema,
  type Suggestion,
} from '@drawerful/contract';
import type { FileStorage, StoredFile } from '../../device/files';
import type { ApiClient } from '../client';

const EMPTY_SUGGESTION: Suggestion = { name: null, folderName: null, folderId: null };

/** Neither request rejects: an error or a timeout resolves with null fields. */
export interface SuggestionsApi {
  /** Sends a file from the device. `documentId` need not exist yet. */
  suggestForFile(documentId: string, file: StoredFile, files: FileStorage): Promise<Suggestion>;
  suggestForDocument(documentId: string): Promise<Suggestion>;
}

async function requestSuggestion(
  sendRequest: (signal: AbortSignal) => Promise<unknown>,
): Promise<Suggestion> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SUGGESTION_TIMEOUT_MS);
  try {
    return suggestionSchema.parse(await sendRequest(controller.signal));
  } catch {
    return EMPTY_SUGGESTION;
  } finally {
    clearTimeout(timer);
  }
}

export function createSuggestionsApi(client: ApiClient): SuggestionsApi {
  return {
    suggestForFile: (id, { key, rotation }, files) =>
      requestSuggestion(async (signal) => {
        const response = await files.sendFile(key, {
          method: 'POST',
          url: client.buildUrl(endpoints.suggestFiling, { params: { id }, query: { rotation } }),
          headers: { ...client.getAuthHeaders(), 'Content-Type': 'application/octet-stream' },
          signal,
        });
        return JSON.parse(response.body) as unknown;
      }),
    suggestForDocument: (id) =>
      requestSuggestion((signal) =>
        client.request(endpoints.suggestFiling, { params: { id }, signal }),
      ),
  };
}
