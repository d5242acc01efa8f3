import { dehydrate, QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';
import { queryKeys } from '../hooks/queryKeys';
import { MAX_PERSISTED_FOLDER_COUNT, selectPersistedQueries } from './queryPersistence';

const TWO_PAGES = { pages: ['first', 'second'], pageParams: [undefined, 'cursor'] };

/** Caches a cabinet and a list for each folder. Later `folderIds` were loaded more recently. */
function createQueryClient(folderIds: string[]) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(queryKeys.cabinet, { folders: folderIds.map((id) => ({ id })) });
  folderIds.forEach((id, index) =>
    queryClient.setQueryData(queryKeys.documentList(id, 'all'), TWO_PAGES, { updatedAt: index }),
  );
  return queryClient;
}

function getPersistedData(queryClient: QueryClient, queryKey: readonly unknown[]) {
  const queries = selectPersistedQueries(dehydrate(queryClient).queries);
  return queries.find(({ queryHash }) => queryHash === JSON.stringify(queryKey))?.state.data;
}

test('only the first page of a list is persisted', () => {
  const queryClient = createQueryClient(['fleet']);

  const data = getPersistedData(queryClient, queryKeys.documentList('fleet', 'all'));

  expect(data).toMatchObject({ pages: ['first'] });
});

test('the least recently loaded folder is dropped past the limit', () => {
  const newerIds = Array.from({ length: MAX_PERSISTED_FOLDER_COUNT }, (_, index) => `${index}`);
  const queryClient = createQueryClient(['oldest', ...newerIds]);

  expect(getPersistedData(queryClient, queryKeys.documentList('oldest', 'all'))).toBeUndefined();
});

test('the list of a folder that has left the cabinet is dropped', () => {
  const queryClient = createQueryClient(['fleet']);

  queryClient.setQueryData(queryKeys.cabinet, { folders: [] });

  expect(getPersistedData(queryClient, queryKeys.documentList('fleet', 'all'))).toBeUndefined();
});

test('invite codes are not persisted', () => {
  const queryClient = createQueryClient([]);

  queryClient.setQueryData(queryKeys.invites, [{ code: 'ABCD2345' }]);

  expect(getPersistedData(queryClient, queryKeys.invites)).toBeUndefined();
});
