import { SUGGESTION_TIMEOUT_MS, type Suggestion } from '@drawerful/contract';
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
  sendRequest: (signal: AbortSignal) => Promise<Partial<Suggestion>>,
): Promise<Suggestion> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), SUGGESTION_TIMEOUT_MS);
  try {
    // An error response has none of these fields.
    const {
      name = null,
      folderName = null,
      folderId = null,
    } = await sendRequest(controller.signal);
    return { name, folderName, folderId };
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
          url: client.buildUrl('suggestFiling', { params: { id }, query: { rotation } }),
          headers: { ...client.getAuthHeaders(), 'Content-Type': 'application/octet-stream' },
          signal,
        });
        return JSON.parse(response.body) as Partial<Suggestion>;
      }),
    suggestForDocument: (id) =>
      requestSuggestion((signal) => client.request('suggestFiling', { params: { id }, signal })),
  };
}
