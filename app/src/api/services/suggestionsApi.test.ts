import { SUGGESTION_TIMEOUT_MS } from '@drawerful/contract';
import { createMemoryDevice } from '@drawerful/test/helpers/memoryDevice';
import { afterEach, expect, it, vi } from 'vitest';
import type { FileStorage, StoredFile } from '../../device/files';
import { createApiClient } from '../client';
import { createSuggestionsApi } from './suggestionsApi';

const FILE: StoredFile = { key: 'page', name: null, mediaType: 'image/jpeg', bytes: 1, sha256: '' };
const EMPTY_SUGGESTION = { name: null, folderName: null, folderId: null };

function requestSuggestion(sendFile: FileStorage['sendFile']) {
  const api = createSuggestionsApi(createApiClient('http://127.0.0.1'));
  return api.suggestForFile('document', FILE, { ...createMemoryDevice().files, sendFile });
}

afterEach(() => vi.useRealTimers());

it('aborts an unanswered request after the timeout', async () => {
  vi.useFakeTimers();
  const suggestion = requestSuggestion(
    (_key, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );

  vi.advanceTimersByTime(SUGGESTION_TIMEOUT_MS);

  expect(await suggestion).toEqual(EMPTY_SUGGESTION);
});

it.each([
  { status: 429, body: '{"code":"rate_limited","message":"Try again later."}' },
  { status: 200, body: '<html>Sign in to the hotel network</html>' },
])('resolves with null fields for the body $body', async (response) => {
  expect(await requestSuggestion(() => Promise.resolve(response))).toEqual(EMPTY_SUGGESTION);
});
